import {
  buildSale,
  buildSummary,
  buildWithdrawalState,
} from '../../../test/support/summaryFactory';
import { computeBalanceAmount } from './balanceAmount';
import { planDeductions } from './withdrawalPlan';

const TWO_SALES = [buildSale(80000), buildSale(200000, '2027-10')];

const computeBalance = (type, overrides) =>
  computeBalanceAmount(buildSummary(overrides), type);

/** `centsByMonth` gives the part that each paycheck is scheduled to deduct. */
function buildCommissionAdvance(amountCents, centsByMonth) {
  const paycheckParts = Object.entries(centsByMonth).map(([month, cents]) => ({
    month,
    amountCents: cents,
  }));
  return buildWithdrawalState('commission', amountCents, { paycheckParts });
}

test.each([
  [
    'R$ 800 confirmed for September',
    50000,
    40000,
    { sales: [buildSale(80000)] },
  ],
  ['R$ 2,000 more for October', 50000, 140000, { sales: TWO_SALES }],
  [
    'R$ 1,000 drawn from both',
    50000,
    40000,
    {
      sales: TWO_SALES,
      history: [
        buildCommissionAdvance(100000, { '2027-09': 40000, '2027-10': 60000 }),
      ],
    },
  ],
  [
    'R$ 200 drawn from R$ 1,000',
    50000,
    30000,
    {
      sales: [buildSale(100000)],
      history: [buildWithdrawalState('commission', 20000)],
    },
  ],
  [
    'R$ 400 drawn from a cancelled sale',
    10000,
    0,
    { history: [buildWithdrawalState('commission', 40000)] },
  ],
  [
    'R$ 1,000 drawn for October from a sale that moved to September',
    50000,
    0,
    {
      sales: [buildSale(200000)],
      history: [buildCommissionAdvance(100000, { '2027-10': 100000 })],
    },
  ],
  [
    '5 days, R$ 450 carried over and R$ 2,000 confirmed',
    0,
    80000,
    {
      today: '2027-09-05',
      workDays: { daysWorked: 5 },
      sales: [buildSale(200000)],
      history: [
        buildWithdrawalState('commission', 45000, { requestMonth: '2027-08' }),
      ],
    },
  ],
  [
    '10 days, R$ 450 carried over and R$ 2,000 confirmed',
    5000,
    100000,
    {
      sales: [buildSale(200000)],
      history: [
        buildWithdrawalState('commission', 45000, { requestMonth: '2027-08' }),
      ],
    },
  ],
  [
    'R$ 700 of debt in September and R$ 2,000 for October',
    0,
    80000,
    {
      sales: [buildSale(200000, '2027-10')],
      history: [buildWithdrawalState('commission', 70000)],
    },
  ],
  [
    '6 days, 18 absences and a vale of R$ 1,200',
    0,
    0,
    {
      today: '2027-09-24',
      workDays: { daysWorked: 6, absences: 18, prepaidCents: 120000 },
    },
  ],
  [
    'a pending sale',
    50000,
    0,
    { sales: [{ ...buildSale(80000), status: 'pending' }] },
  ],
  [
    'a sale three months ahead',
    50000,
    40000,
    { sales: [buildSale(80000, '2027-12')] },
  ],
  [
    'a sale four months ahead',
    50000,
    0,
    { sales: [buildSale(80000, '2028-01')] },
  ],
])(
  '%s gives %i cents of salary and %i of commissions',
  (_condition, salaryCents, commissionCents, overrides) => {
    expect([
      computeBalance('salary', overrides),
      computeBalance('commission', overrides),
    ]).toMatchObject([
      { availableCents: salaryCents },
      { availableCents: commissionCents },
    ]);
  }
);

test('without the salary balance, carried-over debt comes out of the commission limit', () => {
  const overrides = {
    agreement: { benefits: ['commission'] },
    sales: [buildSale(200000)],
    history: [
      buildWithdrawalState('commission', 45000, { requestMonth: '2027-08' }),
    ],
  };
  expect(computeBalance('commission', overrides).breakdown.lines).toEqual([
    { kind: 'limit', amountCents: 100000 },
    { kind: 'outstanding', amountCents: 0 },
    { kind: 'otherDebt', amountCents: -45000 },
  ]);
});

test('R$ 4,000 drawn from a cancelled sale gives the salary balance the reason COMMISSION_DEBT', () => {
  const history = [buildWithdrawalState('commission', 400000)];
  expect(computeBalance('salary', { history })).toMatchObject({
    availableCents: 0,
    zeroReason: 'COMMISSION_DEBT',
  });
});

test('an empty paycheck gives the salary balance the reason PAYCHECK_INSUFFICIENT', () => {
  const overrides = {
    today: '2027-09-24',
    workDays: { daysWorked: 6, absences: 18, prepaidCents: 120000 },
  };
  expect(computeBalance('salary', overrides).zeroReason).toBe(
    'PAYCHECK_INSUFFICIENT'
  );
});

test('a commission advance is split over the paychecks, earliest first', () => {
  expect(
    planDeductions(buildSummary({ sales: TWO_SALES }), 'commission', 100000)
  ).toEqual([
    { kind: 'monthly', month: '2027-09', amountCents: 40000 },
    { kind: 'monthly', month: '2027-10', amountCents: 60000 },
  ]);
});
