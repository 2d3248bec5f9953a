import type { EmploymentSummary } from '../employmentSummary';
import { prorateCents } from '../money';
import { createSubtraction, type FormulaResult } from './breakdown';

export function applyCommissionFormula(
  summary: EmploymentSummary
): FormulaResult {
  const { dueCents } = summary.commissions;
  const limitCents = prorateCents(
    dueCents,
    summary.agreement.advanceCapPct,
    100
  );
  return {
    basis: [{ kind: 'commissionsDue', amountCents: dueCents }],
    lines: [
      { kind: 'limit', amountCents: limitCents },
      createSubtraction(
        'outstanding',
        summary.withdrawals.commissionOutstandingCents
      ),
    ],
    unavailableReason: null,
    exhaustedReason: limitCents > 0 ? 'FULLY_DRAWN' : 'NO_COMMISSION_DUE',
  };
}
