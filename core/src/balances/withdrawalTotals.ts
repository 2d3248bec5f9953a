import type { WithdrawalType } from '../agreement';
import { getMonth, getYear, shiftMonth } from '../dates';
import type { Debt, WithdrawalTotals } from '../employmentSummary';
import { sumAmounts, sumAmountsByMonth, sumCents } from '../money';
import { getPayrollMonth } from '../payroll/calendar';
import {
  getCommittedCents,
  itemizeDeduction,
  listPastDeductions,
  listUpcomingDeductions,
  type EmploymentCalendar,
  type WithdrawalState,
} from '../payroll/deductions';
import { mergeDeductions, type Deduction } from '../payroll/payrollReference';

/**
 * `withdrawals` must include those that count toward a limit of this month or year, those that are
 * unsettled, outstanding or in credit, and those in an open or recent run.
 */
export function summarizeWithdrawals(
  withdrawals: readonly WithdrawalState[],
  calendar: EmploymentCalendar
): WithdrawalTotals {
  const { today } = calendar;
  const thisMonth = withdrawals
    .filter(isCounted)
    .filter(({ requestMonth }) => requestMonth === getMonth(today));
  const advances = thisMonth.filter(({ type }) => type !== 'billPayment');
  const thirteenths = filterByType(withdrawals, 'thirteenth').filter(
    ({ requestMonth }) => getYear(requestMonth) === getYear(today)
  );
  const commissions = filterByType(withdrawals, 'commission');

  return {
    advanceCount: advances.length,
    advancedCents: sumAmounts(advances),
    salaryAdvancedCents: sumAmounts(filterByType(thisMonth, 'salary')),
    billsPaidCents: sumAmounts(filterByType(thisMonth, 'billPayment')),
    thirteenthAdvancedCents: sumAmounts(thirteenths.filter(isCounted)),
    thirteenthOutstandingCents: sumCents(thirteenths, getCommittedCents),
    commissionOutstandingCents: sumCents(commissions, getCommittedCents),
    commissionAdvancedCentsByMonth: sumAmountsByMonth(
      commissions
        .filter(isCounted)
        .flatMap(({ paycheckParts }) => paycheckParts)
    ),
    ...summarizeDeductions(withdrawals, calendar),
  };
}

export function summarizeDebt(
  withdrawals: readonly WithdrawalState[],
  calendar: EmploymentCalendar
): Debt {
  const debt = {
    outstandingCents: 0,
    unscheduledCents: 0,
    creditCents: 0,
    pendingCreditCents: 0,
  };
  for (const withdrawal of withdrawals) {
    const { ledgerTotalCents, writtenOffCents } = withdrawal;
    const scheduledCents = sumAmounts(
      listUpcomingDeductions(withdrawal, calendar)
    );
    const unrecoveredCents = getCommittedCents(withdrawal) + writtenOffCents;
    debt.outstandingCents += Math.max(0, ledgerTotalCents);
    debt.unscheduledCents += Math.max(0, ledgerTotalCents - scheduledCents);
    debt.creditCents += Math.max(0, -ledgerTotalCents);
    debt.pendingCreditCents += Math.max(0, scheduledCents - unrecoveredCents);
  }
  return debt;
}

function summarizeDeductions(
  withdrawals: readonly WithdrawalState[],
  calendar: EmploymentCalendar
) {
  const payrollMonth = getPayrollMonth(calendar);
  const previousMonth = shiftMonth(getMonth(calendar.today), -1);
  const itemizeAll = (
    listDeductions: (withdrawal: WithdrawalState) => Deduction[]
  ) =>
    mergeDeductions(
      withdrawals.flatMap((withdrawal) =>
        listDeductions(withdrawal).flatMap((deduction) =>
          itemizeDeduction(withdrawal, deduction, calendar.today)
        )
      )
    );

  const upcomingDeductions = itemizeAll((withdrawal) =>
    listUpcomingDeductions(withdrawal, calendar)
  );
  // An earlier paycheck that is still unclosed is expected to cover its own deductions.
  const currentDeductions = upcomingDeductions.filter(
    ({ kind, month }) => kind !== 'monthly' || month === payrollMonth
  );
  return {
    carriedOverCents: sumAmounts(
      currentDeductions.filter(({ source }) => source === 'carriedOver')
    ),
    paycheckDeductionCents: sumAmounts(
      currentDeductions.filter(({ kind }) => kind === 'monthly')
    ),
    upcomingDeductions,
    recentDeductions: itemizeAll(listPastDeductions).filter(
      ({ kind, month }) => kind === 'monthly' && month >= previousMonth
    ),
  };
}

/** A withdrawal counts toward the limits once accepted, and still counts once repaid. */
function isCounted({ status }: WithdrawalState): boolean {
  return status !== 'failed';
}

function filterByType(
  withdrawals: readonly WithdrawalState[],
  type: WithdrawalType
): WithdrawalState[] {
  return withdrawals.filter((withdrawal) => withdrawal.type === type);
}
