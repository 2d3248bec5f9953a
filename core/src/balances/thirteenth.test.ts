import {
  buildSummary,
  buildWithdrawalState,
} from '../../../test/support/summaryFactory';
import { computeBalanceAmount } from './balanceAmount';
import { previewPayments } from './withdrawalPlan';

const DECEMBER = {
  today: '2027-12-16',
  daysWorkedByMonth: Array(11).fill(30),
  workDays: { daysWorked: 16 },
};

const computeBalance = (overrides) =>
  computeBalanceAmount(buildSummary(overrides), 'thirteenth');
const buildRepaidAdvance = (amountCents) =>
  buildWithdrawalState('thirteenth', amountCents, {
    status: 'repaid',
    ledgerTotalCents: 0,
  });

test.each([
  ['8 months at cap 50', 120000, {}],
  ['14 days in the current month', 120000, { workDays: { daysWorked: 14 } }],
  ['15 days in the current month', 135000, { workDays: { daysWorked: 15 } }],
  [
    'a 14-day month and an unreported month',
    90000,
    { daysWorkedByMonth: [31, 14, null, 30, 31, 30, 31, 15] },
  ],
  [
    'a fraction of a cent',
    33333,
    { employment: { grossMonthlySalaryCents: 100001 } },
  ],
  [
    'a repaid advance of R$ 500',
    70000,
    { history: [buildRepaidAdvance(50000)] },
  ],
  [
    'an instalment of R$ 1,200',
    60000,
    { payroll: { thirteenthPaidCents: 120000 } },
  ],
  [
    'an instalment of R$ 1,200 and R$ 100 outstanding',
    50000,
    {
      payroll: { thirteenthPaidCents: 120000 },
      history: [buildWithdrawalState('thirteenth', 10000)],
    },
  ],
  [
    'an instalment that repaid R$ 1,100',
    10000,
    {
      payroll: { thirteenthPaidCents: 120000 },
      history: [buildRepaidAdvance(110000)],
    },
  ],
  [
    'an instalment of R$ 1,800 and R$ 2,000 accrued after taxes',
    20000,
    { payroll: { thirteenthPaidCents: 180000 } },
  ],
  ['12 months on 20 December', 180000, { ...DECEMBER, today: '2027-12-20' }],
  [
    'a base of R$ 7,200 and half of it paid',
    180000,
    {
      ...DECEMBER,
      employment: {
        thirteenthBaseCents: 720000,
        netMonthlySalaryCents: 327940,
      },
      payroll: { thirteenthPaidCents: 360000 },
    },
  ],
])(
  'with %s the balance is %i cents',
  (_condition, expectedCents, overrides) => {
    expect(computeBalance(overrides).availableCents).toBe(expectedCents);
  }
);

test.each([
  ['BEFORE_FIRST_PAYROLL', { agreement: { firstPayrollMonth: '2027-10' } }],
  ['THIRTEENTH_YEAR_ENDED', { ...DECEMBER, today: '2027-12-21' }],
  ['THIRTEENTH_YEAR_ENDED', { payroll: { isThirteenthFinalClosed: true } }],
  ['NO_MONTH_COUNTED', { today: '2028-01-10', daysWorkedByMonth: [] }],
  ['NO_FIXED_PAY', { employment: { grossMonthlySalaryCents: 0 } }],
  ['INSTALMENT_PAID', { payroll: { thirteenthPaidCents: 250000 } }],
  ['INSTALMENT_INSUFFICIENT', { payroll: { thirteenthPaidCents: 200000 } }],
  ['FULLY_DRAWN', { history: [buildWithdrawalState('thirteenth', 120000)] }],
])('the balance is 0 with reason %s given %j', (zeroReason, overrides) => {
  expect(computeBalance(overrides)).toMatchObject({
    availableCents: 0,
    zeroReason,
  });
});

describe.each([
  [360000, 327940, 90000, 57940],
  [360000, 229558, 49558, 0],
  [1200000, 889236, 289236, 0],
])(
  'on 16 December with gross %i, net %i and half paid',
  (grossCents, netCents, availableCents, estimatedCents) => {
    const overrides = {
      ...DECEMBER,
      employment: {
        grossMonthlySalaryCents: grossCents,
        netMonthlySalaryCents: netCents,
      },
      payroll: {
        hasThirteenthFirstRun: true,
        thirteenthPaidCents: grossCents / 2,
      },
    };

    test(`${availableCents} cents are available`, () => {
      expect(computeBalance(overrides).availableCents).toBe(availableCents);
    });

    test(`drawing them leaves ${estimatedCents} cents of the final instalment`, () => {
      expect(
        previewPayments(buildSummary(overrides), 'thirteenth', availableCents)
      ).toMatchObject([
        { kind: 'thirteenthFinal', estimatedCents, shortfallCents: 0 },
      ]);
    });
  }
);
