import type { AdvanceType } from '../agreement';
import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { totalFormulaResult, type BalanceAmount } from './breakdown';
import { applyCommissionFormula } from './commission';
import { applySalaryFormula } from './salary';
import { applyThirteenthFormula } from './thirteenth';

const FORMULA_BY_TYPE = {
  salary: applySalaryFormula,
  thirteenth: applyThirteenthFormula,
  commission: applyCommissionFormula,
};

/** Computes a balance together with the lines that explain it. */
export function computeBalanceAmount(
  summary: EmploymentSummary,
  type: AdvanceType
): BalanceAmount {
  const result = FORMULA_BY_TYPE[type](summary);
  if (getMonth(summary.today) < summary.agreement.firstPayrollMonth) {
    result.unavailableReason = 'BEFORE_FIRST_PAYROLL';
  }
  return totalFormulaResult(result);
}
