import {
  buildSale,
  buildSummary,
  buildWithdrawalState,
} from '../../../test/support/summaryFactory';
import { listUpcomingPayments } from './upcomingPayments';

const SEPTEMBER_CLOSED = { payroll: { oldestUnclosedMonth: '2027-10' } };
const SALARY_ONLY = { agreement: { benefits: ['salary'] } };

const listPayments = (overrides) =>
  listUpcomingPayments(buildSummary(overrides));
const listEstimates = (overrides) =>
  listPayments(overrides).map(({ kind, month, estimatedCents }) => [
    kind,
    month,
    estimatedCents,
  ]);

test('a paycheck itemizes absences, commissions, their taxes, a vale and deductions', () => {
  const [paycheck] = listPayments({
    workDays: { daysWorked: 8, absences: 2, prepaidCents: 120000 },
    sales: [buildSale(80000)],
    history: [
      buildWithdrawalState('salary', 15000),
      buildWithdrawalState('salary', 5000, { requestMonth: '2027-08' }),
    ],
  });

  expect(paycheck).toEqual({
    kind: 'monthly',
    month: '2027-09',
    earnings: [
      { kind: 'netSalary', amountCents: 300000 },
      { kind: 'daysNotWorked', amountCents: -20000 },
      { kind: 'commissions', amountCents: 80000 },
      { kind: 'commissionTaxes', amountCents: -9691 },
      { kind: 'prepaid', amountCents: -120000 },
    ],
    expectedCents: 230309,
    deductions: [
      { kind: 'salary', amountCents: 15000 },
      { kind: 'carriedOver', amountCents: 5000 },
    ],
    estimatedCents: 210309,
    shortfallCents: 0,
  });
});

test('R$ 3,000 drawn from R$ 6,000 of commissions on a minimum wage leave R$ 2,804.33', () => {
  const [paycheck] = listPayments({
    employment: {
      grossMonthlySalaryCents: 162100,
      netMonthlySalaryCents: 149942,
    },
    sales: [buildSale(600000)],
    history: [buildWithdrawalState('commission', 300000)],
  });
  expect(paycheck.estimatedCents).toBe(280433);
});

test('a late payroll report does not lower the paycheck', () => {
  const [paycheck] = listPayments({
    workDays: { daysWorked: 5, reportedOn: '2027-09-05' },
  });
  expect(paycheck.estimatedCents).toBe(300000);
});

test('only the final instalment bears the taxes on the 13th', () => {
  expect(
    listEstimates({ history: [buildWithdrawalState('thirteenth', 50000)] })
  ).toEqual([
    ['monthly', '2027-09', 300000],
    ['thirteenthFirst', '2027-11', 130000],
    ['thirteenthFinal', '2027-12', 120000],
  ]);
});

test('paychecks and instalments are ordered by due date', () => {
  expect(listEstimates({ sales: [buildSale(80000, '2027-11')] })).toEqual([
    ['monthly', '2027-09', 300000],
    ['monthly', '2027-10', 300000],
    ['thirteenthFirst', '2027-11', 180000],
    ['monthly', '2027-11', 370309],
    ['thirteenthFinal', '2027-12', 120000],
  ]);
});

test("a paycheck's shortfall is deducted from the next one", () => {
  const overrides = {
    ...SALARY_ONLY,
    history: [buildWithdrawalState('commission', 400000)],
  };
  expect(listPayments(overrides)).toMatchObject([
    { estimatedCents: 0, shortfallCents: 100000 },
    {
      estimatedCents: 200000,
      deductions: [{ kind: 'previousShortfall', amountCents: 100000 }],
    },
  ]);
});

test.each([
  [null, '2027-10-06', '2027-09'],
  [null, '2027-10-07', '2027-10'],
  [5, '2027-10-04', '2027-09'],
  [5, '2027-10-05', '2027-10'],
  [30, '2027-09-29', '2027-09'],
  [30, '2027-09-30', '2027-10'],
])(
  'with September closed and payDayOfMonth %s, the list on %s starts at %s',
  (payDayOfMonth, today, expectedMonth) => {
    const [paycheck] = listPayments({
      ...SEPTEMBER_CLOSED,
      today,
      agreement: { payDayOfMonth },
    });
    expect(paycheck.month).toBe(expectedMonth);
  }
);

test('a closed paycheck deducts what its run withheld, and the next one the rest', () => {
  const run = {
    kind: 'monthly',
    month: '2027-09',
    frozenCents: 50000,
    deductedCents: 30000,
  };
  const history = [
    buildWithdrawalState('salary', 50000, {
      ledgerTotalCents: 20000,
      runs: [run],
    }),
  ];
  expect(
    listEstimates({ ...SALARY_ONLY, ...SEPTEMBER_CLOSED, history })
  ).toEqual([
    ['monthly', '2027-09', 270000],
    ['monthly', '2027-10', 280000],
  ]);
});

test.each([
  [false, 120000],
  [true, 300000],
])(
  'in December with nothing reported as paid and hasThirteenthFirstRun %s, the final instalment is %i cents',
  (hasThirteenthFirstRun, expectedCents) => {
    const overrides = {
      today: '2027-12-22',
      workDays: { daysWorked: 22 },
      daysWorkedByMonth: Array(11).fill(30),
      payroll: { hasThirteenthFirstRun },
    };
    expect(listEstimates(overrides)[0]).toEqual([
      'thirteenthFinal',
      '2027-12',
      expectedCents,
    ]);
  }
);

describe('a disabled benefit', () => {
  test('hides the instalments', () => {
    expect(listEstimates(SALARY_ONLY)).toEqual([
      ['monthly', '2027-09', 300000],
    ]);
  });

  test('keeps the instalment that deducts a 13th advance', () => {
    expect(
      listEstimates({
        ...SALARY_ONLY,
        history: [buildWithdrawalState('thirteenth', 50000)],
      })
    ).toEqual([
      ['monthly', '2027-09', 300000],
      ['thirteenthFirst', '2027-11', 130000],
    ]);
  });

  test('lists net commissions as other earnings', () => {
    const [paycheck] = listPayments({
      ...SALARY_ONLY,
      sales: [buildSale(80000)],
    });
    expect(paycheck.earnings).toEqual([
      { kind: 'netSalary', amountCents: 300000 },
      { kind: 'otherEarnings', amountCents: 70309 },
    ]);
  });
});

test.each([
  { employment: { status: 'terminated' } },
  { isPayrollDataInvalid: true },
])('nothing is estimated given %j', (overrides) => {
  expect(listPayments(overrides)).toEqual([]);
});
