import fc from 'fast-check';
import {
  agreementArbitrary,
  createRange,
  createRunPlanArbitrary,
  createWeightedChoice,
  salaryArbitrary,
  withheldPctArbitrary,
} from './arbitraries';

/** Selects among past items: 0 is the latest. */
const recencyIndex = fc.constantFrom(0, 0, 0, 1, 2);
/** A sale 4 months ahead does not count yet. */
const payrollDelayMonths = fc.constantFrom(0, 0, 0, 1, 1, 2, 4);

/** `action` names the function that plays the event. */
function createEvent(action, fields) {
  return fc.record({ action: fc.constant(action), ...fields });
}

/** Generates events that follow one another for one employee, on a day from `firstDay` to `lastDay`. */
function createSequence(events, [firstDay, lastDay] = [1, 31]) {
  return fc
    .tuple(
      createRange(firstDay, lastDay),
      fc.constantFrom(0, 0, 0, 1),
      ...events
    )
    .map(([day, employeeIndex, ...values]) =>
      values.map((event) => ({ ...event, day, employeeIndex }))
    );
}

function createWithdrawal(types, overrides) {
  return createEvent('requestWithdrawals', {
    type: fc.constantFrom(...types),
    balancePct: createWeightedChoice(
      [1, fc.constant(100)],
      [2, createRange(5, 70)]
    ),
    concurrentCount: fc.constantFrom(1, 1, 1, 3),
    isSentTwice: fc.constantFrom(false, false, false, true),
    // The gateway's mode before and after `paymentDelayDays`.
    initialMode: fc.constantFrom('slow', 'slow', 'unreachable'),
    finalMode: createWeightedChoice(
      [3, fc.constant('accepting')],
      [1, fc.constant('refusing')]
    ),
    paymentDelayDays: createWeightedChoice(
      [8, fc.constant(0)],
      [2, createRange(1, 4)],
      [1, createRange(5, 40)]
    ),
    ...overrides,
  });
}

function createAdjustment(kind) {
  return createEvent('recordAdjustment', {
    kind: fc.constant(kind),
    amountPct: createWeightedChoice(
      [3, createRange(1, 99)],
      [3, fc.constant(100)],
      [1, fc.constant(101)]
    ),
    isNamed: fc.constantFrom(true, true, false),
    recencyIndex,
  });
}

function createResolution(status, currentStatuses) {
  return createEvent('resolveWithdrawal', {
    status: fc.constant(status),
    currentStatus: fc.constantFrom(...currentStatuses),
  });
}

const withdrawal = createWithdrawal([
  'salary',
  'thirteenth',
  'commission',
  'billPayment',
]);
const thirteenthAdvance = createWithdrawal(['thirteenth']);
const commissionAdvance = createWithdrawal(['commission']);
const slowBillPayment = createWithdrawal(['billPayment'], {
  paymentDelayDays: createRange(0, 6),
});

const sale = createEvent('recordSale', {
  amountCents: createRange(20_000, 900_000),
  status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'pending'),
  payrollDelayMonths,
});
const saleForNextPayroll = fc.constant({
  action: 'recordSale',
  amountCents: 80_000,
  status: 'confirmed',
  payrollDelayMonths: 0,
});
const saleRevision = fc.oneof(
  createEvent('changeSaleStatus', {
    recencyIndex,
    status: fc.constantFrom('confirmed', 'cancelled', 'cancelled'),
  }),
  createEvent('moveSale', { recencyIndex, payrollDelayMonths })
);
const absence = createEvent('recordAbsence', { dayCount: createRange(1, 18) });
const longAbsence = createEvent('recordAbsence', {
  dayCount: createRange(13, 18),
});
const vale = createEvent('payVale', { netPct: createRange(35, 50) });
const vacation = createEvent('payVacation', {
  netPct: createRange(30, 100),
  runPlan: createRunPlanArbitrary(0, 0),
});
const suspension = createEvent('suspendEmployee', {
  dayCount: createRange(3, 20),
});
const termination = createEvent('terminateEmployee', {
  runPlan: createRunPlanArbitrary(0, 6),
  salary: salaryArbitrary,
});
const termsChange = fc.oneof(
  createEvent('changeSalary', { salary: salaryArbitrary }),
  createEvent('changeAgreement', { agreement: agreementArbitrary })
);
const runCorrection = createEvent('correctRun', {
  recencyIndex,
  withheldPct: withheldPctArbitrary,
});

const writeOff = createAdjustment('writeOff');
const repayment = createAdjustment('repayment');
const reversal = createEvent('reverseWithdrawal', { recencyIndex });
const voiding = createEvent('voidAdjustment', { recencyIndex });
const recovery = fc.oneof(repayment, repayment, reversal, runCorrection);

export const providerEventArbitrary = fc.oneof(
  writeOff,
  repayment,
  reversal,
  voiding,
  createAdjustment('refund'),
  createResolution('paid', ['processing', 'failed', 'returned']),
  createResolution('failed', ['processing', 'paid'])
);

export const sequenceArbitrary = createWeightedChoice(
  [90, createSequence([withdrawal])],
  [10, createSequence([createEvent('repeatRequest', { recencyIndex })])],
  [14, createSequence([sale])],
  [6, createSequence([saleRevision])],
  [
    12,
    createSequence(
      [sale, sale, commissionAdvance, saleRevision, saleForNextPayroll],
      [8, 22]
    ),
  ],
  [8, createSequence([vale])],
  [6, createSequence([absence])],
  [6, createSequence([vale, longAbsence, withdrawal], [17, 21])],
  [7, createSequence([thirteenthAdvance, vacation], [8, 22])],
  [10, createSequence([termsChange])],
  [2, createSequence([suspension])],
  // A monthly run is often open on these days.
  [
    4,
    createSequence([thirteenthAdvance, slowBillPayment, termination], [20, 31]),
  ],
  [10, createSequence([runCorrection])],
  [6, createSequence([createEvent('openFutureRun')], [28, 28])],
  [30, createSequence([providerEventArbitrary])],
  [8, createSequence([writeOff, recovery, recovery, voiding])],
  [
    4,
    createSequence([
      reversal,
      createAdjustment('refund'),
      providerEventArbitrary,
      voiding,
    ]),
  ]
);
