import {
  buildSummary,
  buildWithdrawalState,
} from '../../test/support/summaryFactory';
import { checkEligibility, listBalances } from './eligibility';

function checkRequest(summaryOverrides, requestOverrides) {
  return checkEligibility(buildSummary(summaryOverrides), {
    employmentId: 'employment-1',
    type: 'salary',
    amountCents: 20000,
    destination: 'pix',
    expectedFeeCents: 500,
    ...requestOverrides,
  });
}

const THREE_ADVANCES = Array(3).fill(buildWithdrawalState('thirteenth', 2000));
const PAUSED_LIMIT = { personalLimit: { monthlyLimitCents: 0 } };

const VIOLATIONS = [
  { code: 'EMPLOYMENT_NOT_LINKED', request: { employmentId: 'employment-2' } },
  {
    code: 'BENEFIT_DISABLED',
    summary: { agreement: { benefits: ['billPay'] } },
  },
  { code: 'BENEFITS_PAUSED', summary: { employment: { status: 'suspended' } } },
  { code: 'SECURITY_HOLD', summary: { securityHold: { holdUntil: null } } },
  { code: 'PAYROLL_CUTOFF', summary: { today: '2027-09-25' } },
  { code: 'PAYROLL_DATA_STALE', summary: { isPayrollDataStale: true } },
  { code: 'PAYROLL_DATA_INVALID', summary: { isPayrollDataInvalid: true } },
  { code: 'LIMIT_REACHED', summary: { history: THREE_ADVANCES } },
  { code: 'AMOUNT_TOO_LOW', request: { amountCents: 1999 } },
  { code: 'INSUFFICIENT_BALANCE', summary: { workDays: { daysWorked: 0 } } },
  { code: 'PERSONAL_LIMIT_REACHED', summary: PAUSED_LIMIT },
  { code: 'DESTINATION_MISSING', request: { destination: 'bankAccount' } },
  {
    code: 'DESTINATION_CHANGED',
    request: {
      expectedDestination: {
        kind: 'pix',
        keyType: 'phone',
        maskedKey: '••••4321',
      },
    },
  },
  { code: 'FEE_CHANGED', request: { expectedFeeCents: 400 } },
];

test.each(VIOLATIONS.map(({ code }, index) => [code, index]))(
  '%s takes precedence over every later rule',
  (expectedCode, index) => {
    const violations = VIOLATIONS.slice(index);
    const summary = Object.assign(
      {},
      ...violations.map((violation) => violation.summary)
    );
    const request = Object.assign(
      {},
      ...violations.map((violation) => violation.request)
    );
    expect(checkRequest(summary, request)).toBe(expectedCode);
  }
);

test.each([
  [2000, null],
  [50000, null],
  [50001, 'INSUFFICIENT_BALANCE'],
])(
  'an advance of %i cents from a balance of 50000 gives %s',
  (amountCents, expectedCode) => {
    expect(checkRequest({}, { amountCents })).toBe(expectedCode);
  }
);

test('an amount equal to the fee is too low', () => {
  const summary = { agreement: { feePerAdvanceCents: 2500 } };
  expect(
    checkRequest(summary, { amountCents: 2500, expectedFeeCents: 2500 })
  ).toBe('AMOUNT_TOO_LOW');
});

test('a terminated employment is paused', () => {
  expect(checkRequest({ employment: { status: 'terminated' } })).toBe(
    'BENEFITS_PAUSED'
  );
});

test('the day before the cutoff is eligible', () => {
  expect(checkRequest({ today: '2027-09-24' })).toBeNull();
});

test('an open 13th run blocks only the 13th balance', () => {
  const balances = listBalances(
    buildSummary({ payroll: { isThirteenthRunOpen: true } })
  );
  expect(balances.map(({ blockedReason }) => blockedReason)).toEqual([
    null,
    'PAYROLL_CUTOFF',
    null,
  ]);
});

test.each([
  ['2027-11-30', false, null],
  ['2027-12-01', false, 'PAYROLL_CUTOFF'],
  ['2027-12-01', true, null],
])(
  'a 13th advance on %s with hasThirteenthFirstRun %s gives %s',
  (today, hasThirteenthFirstRun, expectedCode) => {
    expect(
      checkRequest(
        {
          today,
          payroll: { hasThirteenthFirstRun, oldestUnclosedMonth: '2027-12' },
        },
        { type: 'thirteenth' }
      )
    ).toBe(expectedCode);
  }
);

test('an employee admitted in December needs no first instalment', () => {
  const summary = {
    today: '2027-12-16',
    employment: { admissionDate: '2027-12-01' },
    daysWorkedByMonth: [],
    workDays: { daysWorked: 16 },
  };
  expect(
    checkRequest(summary, { type: 'thirteenth', amountCents: 15000 })
  ).toBeNull();
});

test('a blocked balance keeps its available amount', () => {
  expect(listBalances(buildSummary({ today: '2027-09-25' }))[0]).toMatchObject({
    availableCents: 50000,
    blockedReason: 'PAYROLL_CUTOFF',
  });
});

describe('a bill payment', () => {
  const request = { type: 'billPayment', amountCents: 1 };

  test('has no cutoff, monthly limit, personal limit, minimum or destination', () => {
    const summary = {
      ...PAUSED_LIMIT,
      today: '2027-09-25',
      history: THREE_ADVANCES,
      destinations: [],
    };
    expect(checkRequest(summary, request)).toBeNull();
  });

  test.each([
    ['BENEFIT_DISABLED', { agreement: { benefits: ['salary'] } }],
    ['BENEFITS_PAUSED', { employment: { status: 'suspended' } }],
    ['SECURITY_HOLD', { securityHold: { holdUntil: null } }],
    ['PAYROLL_DATA_STALE', { isPayrollDataStale: true }],
    ['PAYROLL_DATA_INVALID', { isPayrollDataInvalid: true }],
    ['INSUFFICIENT_BALANCE', { workDays: { daysWorked: 0 } }],
  ])('is refused with %s', (expectedCode, summary) => {
    expect(checkRequest(summary, request)).toBe(expectedCode);
  });

  test.each([
    ['2027-09-14', null],
    ['2027-09-15', 'PAYROLL_CUTOFF'],
    ['2027-10-10', 'PAYROLL_CUTOFF'],
  ])('with August unclosed, on %s gives %s', (today, expectedCode) => {
    expect(
      checkRequest(
        { today, payroll: { oldestUnclosedMonth: '2027-08' } },
        request
      )
    ).toBe(expectedCode);
  });

  test('leaves a bills-only salary balance unblocked after the cutoff', () => {
    const summary = buildSummary({
      today: '2027-09-25',
      agreement: { benefits: ['billPay'] },
    });
    expect(listBalances(summary)).toMatchObject([
      { type: 'salary', blockedReason: null },
    ]);
  });
});
