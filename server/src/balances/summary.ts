import {
  buildMonth,
  createUnreportedWorkDays,
  getLater,
  getMonth,
  getMonthNumber,
  getOldestUnclosedMonth,
  getSecurityHold,
  getYear,
  isThirteenthRun,
  listMonths,
  MAX_REPORT_AGE_DAYS,
  NOVEMBER,
  resolvePersonalLimit,
  shiftMonth,
  summarizeCommissions,
  summarizeDebt,
  summarizeWithdrawals,
  type EmploymentSummary,
  type MaskedDestination,
  type PayrollState,
} from '@folego/core';
import { findImplausiblePay } from '@folego/core/provider';
import type { PayrollContextRow, SnapshotRow, SnapshotRun } from './repository';

const MAX_REPORT_AGE_MS = MAX_REPORT_AGE_DAYS * 24 * 60 * 60 * 1000;
const NO_PERSONAL_LIMIT = { monthlyLimitCents: null, pendingIncrease: null };

/** The part of a summary that says which payroll deducts or pays an amount. */
export type PayrollContext = Pick<
  EmploymentSummary,
  'today' | 'employment' | 'agreement' | 'payroll'
>;

export function buildPayrollContext(row: PayrollContextRow): PayrollContext {
  const { today, employment, agreement } = row;
  return { today, employment, agreement, payroll: buildPayrollState(row) };
}

export function buildSummary(
  row: SnapshotRow,
  destinations: MaskedDestination[],
  now: Date
): EmploymentSummary {
  const { lastBatchAt } = row;
  const context = buildPayrollContext(row);
  return {
    destinations,
    securityHold: getSecurityHold(row, now),
    personalLimit: resolvePersonalLimit(
      row.personalLimit ?? NO_PERSONAL_LIMIT,
      now
    ),
    isPayrollDataStale:
      !lastBatchAt || now.getTime() - lastBatchAt.getTime() > MAX_REPORT_AGE_MS,
    isPayrollDataInvalid:
      findImplausiblePay(row.employment, row.maxMonthlyPayCents).length > 0,
    commissions: summarizeCommissions(row.commissions, context),
    withdrawals: summarizeWithdrawals(row.withdrawals, context),
    debt: summarizeDebt(row.withdrawals, context),
    ...summarizeWorkDays(row, context.payroll),
    ...context,
  };
}

function summarizeWorkDays(
  { today, workDays }: SnapshotRow,
  payroll: PayrollState
) {
  const currentMonth = getMonth(today);
  const previousMonth = shiftMonth(currentMonth, -1);
  const january = buildMonth(getYear(today), 1);
  const reports = new Map(
    workDays.map(({ month, ...report }) => [month, report])
  );
  const reportDates = workDays
    .filter(({ month }) => month >= january && month <= currentMonth)
    .map(({ reportedOn }) => reportedOn);
  const mayBeUnpaid = (month: string) =>
    month >= previousMonth || month >= payroll.oldestUnclosedMonth;

  return {
    workDays:
      reports.get(currentMonth) ?? createUnreportedWorkDays(currentMonth),
    otherWorkDaysByMonth: Object.fromEntries(
      [...reports].filter(
        ([month]) => month !== currentMonth && mayBeUnpaid(month)
      )
    ),
    daysWorkedByMonth: listMonths(january, previousMonth).map(
      (month) => reports.get(month)?.daysWorked ?? null
    ),
    lastReportedOn:
      reportDates.length > 0 ? reportDates.reduce(getLater) : null,
  };
}

function buildPayrollState({
  today,
  agreement,
  runs,
  thirteenthPaidCents,
}: PayrollContextRow): PayrollState {
  const monthlyRun = runs.find(({ kind }) => kind === 'monthly');
  const currentYearRuns = runs.filter(
    ({ month }) => getYear(month) === getYear(today)
  );
  const firstRuns = currentYearRuns.filter(
    ({ kind }) => kind === 'thirteenthFirst'
  );
  const finalRun = currentYearRuns.find(
    ({ kind }) => kind === 'thirteenthFinal'
  );
  return {
    oldestUnclosedMonth: getOldestUnclosedMonth(
      monthlyRun,
      agreement.firstPayrollMonth
    ),
    isMonthlyRunOpen: monthlyRun?.isOpen ?? false,
    isThirteenthRunOpen: runs.some((run) => isThirteenthRun(run) && run.isOpen),
    hasThirteenthFirstRun:
      thirteenthPaidCents > 0 || !firstRuns.every(isClosedVacationRun),
    isThirteenthFirstOpen: firstRuns.some(({ isOpen }) => isOpen),
    hasThirteenthFinalRun: finalRun !== undefined,
    isThirteenthFinalClosed: finalRun?.isOpen === false,
    thirteenthPaidCents,
    hasTerminationRun: runs.some(({ kind }) => kind === 'termination'),
  };
}

/** If such a run paid nothing, the first instalment is still due in November. */
function isClosedVacationRun({
  isOpen,
  coversAllEmployments,
  month,
}: SnapshotRun): boolean {
  return !isOpen && !coversAllEmployments && getMonthNumber(month) < NOVEMBER;
}
