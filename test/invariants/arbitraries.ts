import fc from 'fast-check';

const BENEFITS = ['salary', 'thirteenth', 'commission', 'billPay'];

const createRange = (min, max) => fc.integer({ min, max });

/** Each entry is `[weight, arbitrary]`. */
function createWeightedChoice(...entries) {
  return fc.oneof(
    ...entries.map(([weight, arbitrary]) => ({ weight, arbitrary }))
  );
}

/** `action` names the function that plays the event. */
function createEvent(action, fields) {
  return fc.record({
    action: fc.constant(action),
    day: createRange(1, 31),
    employeeIndex: fc.constantFrom(0, 0, 0, 1),
    ...fields,
  });
}

export const agreementArbitrary = fc.record({
  benefits: createWeightedChoice(
    [4, fc.constant(BENEFITS)],
    [1, fc.subarray(BENEFITS, { minLength: 2 })]
  ),
  advanceCapPct: createRange(10, 50),
  feePerAdvanceCents: createRange(0, 990),
  monthlyAdvanceLimit: createRange(2, 8),
  payrollCutoffDay: createRange(20, 28),
});

export const salaryArbitrary = fc
  .tuple(createRange(150_000, 2_000_000), createRange(60, 92))
  .map(([grossCents, netPct]) => ({
    grossMonthlySalaryCents: grossCents,
    netMonthlySalaryCents: Math.floor((grossCents * netPct) / 100),
  }));

const withheldPctArbitrary = createWeightedChoice(
  [5, fc.constant(100)],
  [4, createRange(1, 99)],
  [1, fc.constant(0)]
);

export function createRunPlanArbitrary(minOpenDay, maxOpenDay) {
  return fc.record({
    openDay: createRange(minOpenDay, maxOpenDay),
    durationDays: fc.constantFrom(0, 0, 1, 2, 4, 8, 16),
    isCancelledOnce: fc.constantFrom(false, false, false, false, true),
    withheldPct: withheldPctArbitrary,
  });
}

const withdrawalArbitrary = createEvent('requestWithdrawals', {
  type: fc.constantFrom('salary', 'thirteenth', 'commission', 'billPayment'),
  balancePct: createWeightedChoice(
    [1, fc.constant(100)],
    [3, createRange(5, 70)]
  ),
  concurrentCount: fc.constantFrom(1, 1, 1, 3),
  isSentTwice: fc.constantFrom(false, false, false, true),
  paymentMode: fc.constantFrom(
    'accepting',
    'accepting',
    'accepting',
    'refusing'
  ),
  paymentDelayDays: createWeightedChoice(
    [3, fc.constant(0)],
    [1, createRange(1, 40)]
  ),
});

/** Selects among past items: 0 is the latest. */
const recencyIndex = createRange(0, 2);

export const eventArbitrary = createWeightedChoice(
  [110, withdrawalArbitrary],
  [8, createEvent('repeatRequest', { recencyIndex })],
  [
    24,
    createEvent('recordSale', {
      amountCents: createRange(20_000, 300_000),
      status: fc.constantFrom('confirmed', 'confirmed', 'pending'),
      payrollDelayMonths: createRange(0, 1),
    }),
  ],
  [
    6,
    createEvent('reviseSale', {
      recencyIndex,
      status: fc.constantFrom('confirmed', 'cancelled'),
    }),
  ],
  [10, createEvent('recordAbsence', { dayCount: createRange(1, 18) })],
  [10, createEvent('payVale', { netPct: createRange(20, 40) })],
  [
    4,
    createEvent('payVacation', {
      netPct: createRange(30, 100),
      runPlan: createRunPlanArbitrary(0, 0),
    }),
  ],
  [4, createEvent('changeSalary', { salary: salaryArbitrary })],
  [5, createEvent('changeAgreement', { agreement: agreementArbitrary })],
  [
    10,
    createEvent('correctRun', {
      recencyIndex,
      withheldPct: withheldPctArbitrary,
    }),
  ],
  [2, createEvent('suspendEmployee', { dayCount: createRange(3, 20) })],
  [
    2,
    createEvent('terminateEmployee', {
      // A monthly run is often open on these days.
      day: createRange(22, 31),
      runPlan: createRunPlanArbitrary(0, 10),
      salary: salaryArbitrary,
    }),
  ]
);
