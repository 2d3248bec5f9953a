import fc from 'fast-check';
import { buildSummary } from '../../../test/support/summaryFactory';
import { sumAmounts } from '../money';
import { computeBalanceAmount } from './balanceAmount';

const computeBalance = (type, overrides) =>
  computeBalanceAmount(buildSummary(overrides), type);

describe('salary', () => {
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
      { withdrawals: { salaryAdvancedCents: 20000 } },
    ],
    [
      'a bill payment of R$ 143.27',
      35673,
      { withdrawals: { billsPaidCents: 14327 } },
    ],
    [
      'R$ 380 carried over',
      12000,
      { withdrawals: { carriedOverCents: 38000 } },
    ],
    [
      "last month's run still open",
      50000,
      { payroll: { oldestUnclosedMonth: '2027-08', isMonthlyRunOpen: true } },
    ],
  ])('with %s is %i cents', (_condition, expectedCents, overrides) => {
    expect(computeBalance('salary', overrides).availableCents).toBe(
      expectedCents
    );
  });

  test.each([
    ['BEFORE_FIRST_PAYROLL', { agreement: { firstPayrollMonth: '2027-10' } }],
    ['PAYCHECK_FIXED', { payroll: { isMonthlyRunOpen: true } }],
    ['PAYCHECK_FIXED', { payroll: { oldestUnclosedMonth: '2027-10' } }],
    ['DAYS_NOT_REPORTED', { workDays: { daysWorked: 0, reportedOn: null } }],
    ['NO_SALARY_ACCRUED', { workDays: { daysWorked: 0 } }],
    ['SALARY_PREPAID', { workDays: { prepaidCents: 400000 } }],
    ['FULLY_DRAWN', { withdrawals: { salaryAdvancedCents: 70000 } }],
  ])('is 0 with reason %s given %j', (zeroReason, overrides) => {
    expect(computeBalance('salary', overrides)).toMatchObject({
      availableCents: 0,
      zeroReason,
    });
  });

  test('shows a prepaid amount as its own line', () => {
    expect(
      computeBalance('salary', { workDays: { prepaidCents: 120000 } }).breakdown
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
});

describe('13th salary', () => {
  const december = {
    daysWorkedByMonth: Array(11).fill(30),
    workDays: { daysWorked: 20 },
  };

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
      { withdrawals: { thirteenthAdvancedCents: 50000 } },
    ],
    [
      'an instalment of R$ 1,800',
      30000,
      { payroll: { thirteenthPaidCents: 180000 } },
    ],
    [
      'an instalment of R$ 1,800 and R$ 100 outstanding',
      20000,
      {
        payroll: { thirteenthPaidCents: 180000 },
        withdrawals: {
          thirteenthAdvancedCents: 10000,
          thirteenthOutstandingCents: 10000,
        },
      },
    ],
    [
      'an instalment that repaid R$ 1,100',
      10000,
      {
        payroll: { thirteenthPaidCents: 180000 },
        withdrawals: { thirteenthAdvancedCents: 110000 },
      },
    ],
    ['12 months on 20 December', 180000, { ...december, today: '2027-12-20' }],
  ])('with %s is %i cents', (_condition, expectedCents, overrides) => {
    expect(computeBalance('thirteenth', overrides).availableCents).toBe(
      expectedCents
    );
  });

  test.each([
    ['BEFORE_FIRST_PAYROLL', { agreement: { firstPayrollMonth: '2027-10' } }],
    ['THIRTEENTH_YEAR_ENDED', { ...december, today: '2027-12-21' }],
    ['THIRTEENTH_YEAR_ENDED', { payroll: { isThirteenthFinalClosed: true } }],
    ['NO_MONTH_COUNTED', { today: '2028-01-10', daysWorkedByMonth: [] }],
    ['INSTALMENT_PAID', { payroll: { thirteenthPaidCents: 250000 } }],
    ['FULLY_DRAWN', { withdrawals: { thirteenthAdvancedCents: 120000 } }],
  ])('is 0 with reason %s given %j', (zeroReason, overrides) => {
    expect(computeBalance('thirteenth', overrides)).toMatchObject({
      availableCents: 0,
      zeroReason,
    });
  });
});

describe('commission', () => {
  test('applies the cap before subtracting advances', () => {
    const overrides = {
      commissions: { dueCents: 100000 },
      withdrawals: { commissionOutstandingCents: 20000 },
    };
    expect(computeBalance('commission', overrides).availableCents).toBe(30000);
  });

  test('ignores pending commissions and those of a later payroll', () => {
    const overrides = {
      commissions: { pendingCents: 25000, laterCents: 40000 },
    };
    expect(computeBalance('commission', overrides)).toMatchObject({
      availableCents: 0,
      zeroReason: 'NO_COMMISSION_DUE',
    });
  });
});

test.each(['salary', 'thirteenth', 'commission'])(
  'the %s lines add up to a non-negative balance',
  (type) => {
    const cents = fc.nat(500000);
    const overrides = fc.record({
      employment: fc.record({
        netMonthlySalaryCents: cents,
        grossMonthlySalaryCents: cents,
      }),
      workDays: fc.record({ daysWorked: fc.nat(30), prepaidCents: cents }),
      payroll: fc.record({
        isMonthlyRunOpen: fc.boolean(),
        thirteenthPaidCents: cents,
      }),
      commissions: fc.record({ dueCents: cents }),
      withdrawals: fc.record({
        salaryAdvancedCents: cents,
        thirteenthAdvancedCents: cents,
        commissionOutstandingCents: cents,
      }),
    });
    fc.assert(
      fc.property(overrides, (summaryOverrides) => {
        const { availableCents, breakdown } = computeBalance(
          type,
          summaryOverrides
        );
        expect(sumAmounts(breakdown.lines)).toBe(availableCents);
        expect(availableCents).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1 }
    );
  }
);
