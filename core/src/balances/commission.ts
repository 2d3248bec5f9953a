import type { EmploymentSummary } from '../employmentSummary';
import { allocateCents, createSubtraction, sumCents } from '../money';
import type { Deduction } from '../payroll/payrollReference';
import type { FormulaResult } from './breakdown';
import { listCapacities, type PaycheckCapacity } from './capacity';

export function applyCommissionFormula(
  summary: EmploymentSummary
): FormulaResult {
  const paychecks = listCapacities(summary);
  const commissionCents = sumCents(
    paychecks,
    (paycheck) => paycheck.commissionCents
  );
  const limitCents = sumCents(
    paychecks,
    (paycheck) => paycheck.commissionLimitCents
  );
  const unusedCents = sumCents(
    paychecks,
    (paycheck) => paycheck.unusedCommissionLimitCents
  );
  const excessCents = Math.max(0, -paychecks.at(-1)!.capacityCents);

  return {
    basis: [{ kind: 'commissionsDue', amountCents: commissionCents }],
    lines: [
      { kind: 'limit', amountCents: limitCents },
      createSubtraction('outstanding', limitCents - unusedCents),
    ],
    bounds: [
      {
        kind: 'otherDebt',
        maxCents: sumCents(paychecks, getCentsWithinLimits) - excessCents,
      },
      {
        kind: 'paycheckCoverage',
        maxCents: sumCents(paychecks, getAvailableCents) - excessCents,
      },
    ],
    unavailableReason: null,
    exhaustedReason: limitCents > 0 ? 'FULLY_DRAWN' : 'NO_COMMISSION_DUE',
  };
}

/** Splits an advance within the commission balance over the paychecks, earliest first. */
export function splitCommissionAdvance(
  summary: EmploymentSummary,
  amountCents: number
): Deduction[] {
  return allocateCents(
    amountCents,
    listCapacities(summary),
    getAvailableCents
  ).map((part) => ({
    kind: 'monthly',
    month: part.item.month,
    amountCents: part.amountCents,
  }));
}

function getCentsWithinLimits(paycheck: PaycheckCapacity): number {
  return Math.max(
    0,
    Math.min(
      paycheck.unusedCommissionLimitCents,
      paycheck.unusedSharedLimitCents
    )
  );
}

function getAvailableCents(paycheck: PaycheckCapacity): number {
  return Math.max(
    0,
    Math.min(paycheck.unusedCommissionLimitCents, paycheck.capacityCents)
  );
}
