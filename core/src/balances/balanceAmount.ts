import type { WithdrawalType } from '../agreement';
import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { sumAmounts } from '../money';
import { sumFormulaResult, type BalanceAmount } from './breakdown';
import { applyCommissionFormula } from './commission';
import { applySalaryFormula } from './salary';
import { applyThirteenthFormula } from './thirteenth';

const FORMULA_BY_TYPE = {
  salary: applySalaryFormula,
  thirteenth: applyThirteenthFormula,
  commission: applyCommissionFormula,
  billPayment: applySalaryFormula,
};

/** Computes the balance for a withdrawal of `type`, together with the lines that explain it. */
export function computeBalanceAmount(
  summary: EmploymentSummary,
  type: WithdrawalType
): BalanceAmount {
  const result = FORMULA_BY_TYPE[type](summary);
  if (getMonth(summary.today) < summary.agreement.firstPayrollMonth)
    result.unavailableReason = 'BEFORE_FIRST_PAYROLL';
  if (summary.isPayrollDataInvalid)
    result.unavailableReason = 'PAYROLL_DATA_INVALID';

  const { monthlyLimitCents } = summary.personalLimit;
  if (monthlyLimitCents !== null && type !== 'billPayment') {
    result.bounds.push({
      kind: 'personalLimit',
      maxCents: monthlyLimitCents - summary.withdrawals.advancedCents,
    });
  }
  return sumFormulaResult(result);
}

/** Returns what `balance` would offer without the employee's own limit. */
export function getEmployerAllowance(balance: BalanceAmount): number {
  return sumAmounts(
    balance.breakdown.lines.filter(({ kind }) => kind !== 'personalLimit')
  );
}
