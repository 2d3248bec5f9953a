import { buildSummary } from '../../test/support/summaryFactory';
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

const VIOLATIONS = [
  { code: 'EMPLOYMENT_NOT_LINKED', request: { employmentId: 'employment-2' } },
  {
    code: 'BENEFIT_DISABLED',
    summary: { agreement: { benefits: ['billPay'] } },
  },
  { code: 'BENEFITS_PAUSED', summary: { employment: { status: 'suspended' } } },
  { code: 'PAYROLL_CUTOFF', summary: { today: '2027-09-25' } },
  { code: 'LIMIT_REACHED', summary: { withdrawals: { advanceCount: 3 } } },
  { code: 'AMOUNT_TOO_LOW', request: { amountCents: 1999 } },
  { code: 'INSUFFICIENT_BALANCE', summary: { workDays: { daysWorked: 0 } } },
  { code: 'DESTINATION_MISSING', request: { destination: 'bankAccount' } },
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

test('a blocked balance keeps its available amount', () => {
  expect(listBalances(buildSummary({ today: '2027-09-25' }))[0]).toMatchObject({
    availableCents: 50000,
    blockedReason: 'PAYROLL_CUTOFF',
  });
});

describe('a bill payment', () => {
  const request = { type: 'billPayment', amountCents: 1 };

  test('has no cutoff, monthly limit, minimum or destination', () => {
    const summary = {
      today: '2027-09-25',
      withdrawals: { advanceCount: 3 },
      destinations: [],
    };
    expect(checkRequest(summary, request)).toBeNull();
  });

  test.each([
    ['BENEFIT_DISABLED', { agreement: { benefits: ['salary'] } }],
    ['BENEFITS_PAUSED', { employment: { status: 'suspended' } }],
    ['INSUFFICIENT_BALANCE', { workDays: { daysWorked: 0 } }],
  ])('is refused with %s', (expectedCode, summary) => {
    expect(checkRequest(summary, request)).toBe(expectedCode);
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
