import {
  buildDate,
  countDaysInMonth,
  countMonthDaysInRange,
  getLastDate,
  getLater,
  getMonth,
  listMonths,
  shiftDate,
  shiftMonth,
} from '../dates';
import type {
  EmploymentSummary,
  ItemizedDeduction,
  WorkDays,
} from '../employmentSummary';
import { createOptionalSubtraction, prorateCents, sumAmounts } from '../money';
import {
  estimateDueDate,
  getLastCommissionMonth,
  getPayrollMonth,
} from '../payroll/calendar';
import {
  buildPayment,
  listDeductionLines,
  type EarningLine,
  type UpcomingPayment,
} from './payment';
import { estimateNet } from './withholding';

/** Lists the paychecks whose run has closed and whose payday is still ahead. */
export function listClosedPaychecks(
  summary: EmploymentSummary
): UpcomingPayment[] {
  const { today, agreement, payroll, withdrawals } = summary;
  const firstMonth = getLater(
    shiftMonth(getMonth(today), -1),
    agreement.firstPayrollMonth
  );
  return listMonths(firstMonth, shiftMonth(payroll.oldestUnclosedMonth, -1))
    .filter(
      (month) => today < estimateDueDate({ kind: 'monthly', month }, agreement)
    )
    .map((month) =>
      buildPaycheck(summary, month, withdrawals.recentDeductions)
    );
}

/** Lists the paychecks from the oldest unclosed one to today's, or to the last with a commission, a deduction or a shortfall to cover. */
export function listUnclosedPaychecks(
  summary: EmploymentSummary
): UpcomingPayment[] {
  const deductions = summary.withdrawals.upcomingDeductions.filter(
    ({ kind }) => kind === 'monthly'
  );
  const lastMonth = [
    ...Object.keys(summary.commissions.confirmedCentsByMonth),
    ...deductions.map(({ month }) => month),
  ].reduce(getLater, getPayrollMonth(summary));

  const paychecks: UpcomingPayment[] = [];
  const horizon = getLater(lastMonth, getLastCommissionMonth(summary.today));
  for (const month of listMonths(
    summary.payroll.oldestUnclosedMonth,
    horizon
  )) {
    const previousPaycheck = paychecks.at(-1);
    if (month > lastMonth && !previousPaycheck?.shortfallCents) break;
    paychecks.push(buildPaycheck(summary, month, deductions, previousPaycheck));
  }
  return paychecks;
}

export function createUnreportedWorkDays(month: string): WorkDays {
  return {
    daysWorked: 0,
    daysInMonth: countDaysInMonth(month),
    absences: 0,
    prepaidCents: 0,
    reportedOn: null,
  };
}

/** Counts the days that `month` pays if the employee works every day from payroll's report onward. */
export function countExpectedDays(
  month: string,
  { daysWorked, daysInMonth, absences, reportedOn }: WorkDays,
  admissionDate: string
): number {
  const payableDays =
    admissionDate > buildDate(month, 1)
      ? countMonthDaysInRange(month, admissionDate, getLastDate(month))
      : daysInMonth;
  // A report need not include its own day.
  const reportedDays = reportedOn
    ? countMonthDaysInRange(month, admissionDate, shiftDate(reportedOn, -1))
    : 0;
  const unpaidDays = Math.max(
    absences,
    Math.min(reportedDays, payableDays) - daysWorked
  );
  return Math.max(0, payableDays - unpaidDays);
}

function buildPaycheck(
  summary: EmploymentSummary,
  month: string,
  monthlyDeductions: ItemizedDeduction[],
  previousPaycheck?: UpcomingPayment
): UpcomingPayment {
  return buildPayment(
    { kind: 'monthly', month },
    listEarnings(summary, month),
    listDeductionLines(
      monthlyDeductions.filter((deduction) => deduction.month === month),
      previousPaycheck
    )
  );
}

function listEarnings(
  summary: EmploymentSummary,
  month: string
): EarningLine[] {
  const { netMonthlySalaryCents: netCents, admissionDate } = summary.employment;
  const workDays = getWorkDays(summary, month);
  const salaryCents = prorateCents(
    netCents,
    countExpectedDays(month, workDays, admissionDate),
    workDays.daysInMonth
  );
  const lines: EarningLine[] = [
    { kind: 'netSalary', amountCents: netCents },
    ...createOptionalSubtraction('daysNotWorked', netCents - salaryCents),
    ...listCommissionLines(summary, month),
  ];
  const prepaidCents = Math.min(workDays.prepaidCents, sumAmounts(lines));
  return [...lines, ...createOptionalSubtraction('prepaid', prepaidCents)];
}

function getWorkDays(summary: EmploymentSummary, month: string): WorkDays {
  if (month === getMonth(summary.today)) return summary.workDays;
  return summary.otherWorkDaysByMonth[month] ?? createUnreportedWorkDays(month);
}

function listCommissionLines(
  summary: EmploymentSummary,
  month: string
): EarningLine[] {
  const commissionCents = summary.commissions.confirmedCentsByMonth[month];
  if (!commissionCents) return [];

  const grossCents = summary.employment.grossMonthlySalaryCents;
  const netCents =
    estimateNet(summary, grossCents + commissionCents) -
    estimateNet(summary, grossCents);
  if (!summary.agreement.benefits.includes('commission'))
    return [{ kind: 'otherEarnings', amountCents: netCents }];
  return [
    { kind: 'commissions', amountCents: commissionCents },
    ...createOptionalSubtraction('commissionTaxes', commissionCents - netCents),
  ];
}
