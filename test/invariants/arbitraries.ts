import fc from 'fast-check';
import { calculateTax } from './taxes';

const BENEFITS = ['salary', 'thirteenth', 'commission', 'billPay'];

export const createRange = (min, max) => fc.integer({ min, max });

/** Each entry is `[weight, arbitrary]`. */
export function createWeightedChoice(...entries) {
  return fc.oneof(
    ...entries.map(([weight, arbitrary]) => ({ weight, arbitrary }))
  );
}

export const agreementArbitrary = fc.record({
  benefits: createWeightedChoice(
    [2, fc.constant(BENEFITS)],
    [1, fc.subarray(BENEFITS, { minLength: 2, maxLength: 3 })]
  ),
  advanceCapPct: fc.oneof(fc.constant(50), createRange(10, 50)),
  feePerAdvanceCents: createRange(0, 990),
  monthlyAdvanceLimit: createRange(1, 6),
  payrollCutoffDay: createRange(20, 28),
});

export const salaryArbitrary = fc
  .record({
    grossCents: fc.oneof(
      createRange(162_100, 500_000),
      createRange(500_000, 2_000_000)
    ),
    alimonyPct: fc.oneof(fc.constant(0), createRange(10, 40)),
    variablePayCents: fc.option(createRange(10_000, 600_000), { freq: 2 }),
  })
  .map(({ grossCents, alimonyPct, variablePayCents }) => ({
    grossMonthlySalaryCents: grossCents,
    netMonthlySalaryCents: Math.floor(
      ((grossCents - calculateTax(grossCents)) * (100 - alimonyPct)) / 100
    ),
    thirteenthBaseCents: variablePayCents && grossCents + variablePayCents,
  }));

export const withheldPctArbitrary = createWeightedChoice(
  [5, fc.constant(100)],
  [4, createRange(1, 99)],
  [1, fc.constant(0)]
);

export function createRunPlanArbitrary(minOpenDay, maxOpenDay) {
  return fc.record({
    openDay: createRange(minOpenDay, maxOpenDay),
    durationDays: fc.constantFrom(0, 0, 1, 2, 4, 8, 16),
    // The status that a first attempt reaches before it is cancelled.
    cancelledStatus: fc.constantFrom(null, null, null, null, 'open', 'closed'),
    withheldPct: withheldPctArbitrary,
  });
}
