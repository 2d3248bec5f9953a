import {
  buildSummary,
  buildWithdrawalState,
} from '../../../test/support/summaryFactory';
import { computeBalanceAmount } from './balanceAmount';

const AUGUST = { requestMonth: '2027-08' };

const computeBalance = (overrides) =>
  computeBalanceAmount(buildSummary(overrides), 'salary');

test.each([
  ['10 of 30 days at cap 50', 50000, {}],
  [
    'a case where floating point loses a cent',
    20020,
    {
      employment: { netMonthlySalaryCents: 154000 },
      workDays: { daysWorked: 13 },
      agreement: { advanceCapPct: 30 },
    },
  ],
  ['a fraction of a cent', 48387, { workDays: { daysInMonth: 31 } }],
  [
    'absences, which daysWorked already excludes',
    50000,
    { workDays: { absences: 2 } },
  ],
  ['a prepaid R$ 1,200', 30000, { workDays: { prepaidCents: 120000 } }],
  [
    'an advance of R$ 200',
    30000,
    { history: [buildWithdrawalState('salary', 20000)] },
  ],
  [
    'a bill payment of R$ 143.27',
    35673,
    { history: [buildWithdrawalState('billPayment', 14327)] },
  ],
  [
    'R$ 380 carried over',
    12000,
    { history: [buildWithdrawalState('salary', 38000, AUGUST)] },
  ],
  [
    "last month's run still open",
    50000,
    { payroll: { oldestUnclosedMonth: '2027-08', isMonthlyRunOpen: true } },
  ],
])('with %s is %i cents', (_condition, expectedCents, overrides) => {
  expect(computeBalance(overrides).availableCents).toBe(expectedCents);
});

test.each([
  ['BEFORE_FIRST_PAYROLL', { agreement: { firstPayrollMonth: '2027-10' } }],
  ['PAYCHECK_FIXED', { payroll: { isMonthlyRunOpen: true } }],
  ['PAYCHECK_FIXED', { payroll: { oldestUnclosedMonth: '2027-10' } }],
  ['DAYS_NOT_REPORTED', { workDays: { daysWorked: 0, reportedOn: null } }],
  ['NO_SALARY_ACCRUED', { workDays: { daysWorked: 0 } }],
  ['SALARY_PREPAID', { workDays: { prepaidCents: 400000 } }],
  ['FULLY_DRAWN', { history: [buildWithdrawalState('salary', 70000)] }],
  [
    'DEBT_CARRIED_OVER',
    { history: [buildWithdrawalState('salary', 70000, AUGUST)] },
  ],
  ['NO_FIXED_PAY', { employment: { netMonthlySalaryCents: 0 } }],
  ['PAYROLL_DATA_INVALID', { isPayrollDataInvalid: true }],
])('is 0 with reason %s given %j', (zeroReason, overrides) => {
  expect(computeBalance(overrides)).toMatchObject({
    availableCents: 0,
    zeroReason,
  });
});

test('shows a prepaid amount as its own line', () => {
  expect(
    computeBalance({ workDays: { prepaidCents: 120000 } }).breakdown
  ).toEqual({
    basis: [
      { kind: 'netSalary', amountCents: 300000 },
      { kind: 'prepaid', amountCents: -120000 },
      { kind: 'accruedSalary', amountCents: 60000 },
    ],
    lines: [
      { kind: 'limit', amountCents: 30000 },
      { kind: 'advanced', amountCents: 0 },
    ],
  });
});

test('a credit does not raise the balance', () => {
  const history = [
    buildWithdrawalState('salary', 20000, {
      ...AUGUST,
      ledgerTotalCents: -20000,
    }),
  ];
  expect(computeBalance({ history }).availableCents).toBe(50000);
});

test.each([
  [300000, 50000],
  [312000, 38000],
])(
  '%i cents that an unclosed August paycheck of R$ 3,000 will deduct leave %i cents',
  (debtCents, expectedCents) => {
    const overrides = {
      payroll: { oldestUnclosedMonth: '2027-08' },
      history: [
        buildWithdrawalState('commission', debtCents, {
          requestMonth: '2027-07',
        }),
      ],
    };
    expect(computeBalance(overrides).availableCents).toBe(expectedCents);
  }
);

test('the part of the limit that the paycheck cannot cover has its own line', () => {
  const overrides = {
    today: '2027-09-24',
    workDays: { daysWorked: 7, absences: 17, prepaidCents: 120000 },
  };
  expect(computeBalance(overrides).breakdown.lines).toEqual([
    { kind: 'limit', amountCents: 21000 },
    { kind: 'advanced', amountCents: 0 },
    { kind: 'paycheckCoverage', amountCents: -11000 },
  ]);
});
