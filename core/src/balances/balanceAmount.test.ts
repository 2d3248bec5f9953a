import fc from 'fast-check';
import {
  buildSale,
  buildSummary,
  buildWithdrawalState,
} from '../../../test/support/summaryFactory';
import { sumAmounts } from '../money';
import { computeBalanceAmount } from './balanceAmount';
import { planDeductions, previewPayments } from './withdrawalPlan';

const ADVANCE_TYPES = ['salary', 'thirteenth', 'commission'];

const summaries = fc
  .record({
    employment: fc.record({
      netMonthlySalaryCents: fc.nat(900000),
      grossMonthlySalaryCents: fc.nat(900000),
    }),
    workDays: fc.record({
      daysWorked: fc.nat(10),
      absences: fc.nat(20),
      prepaidCents: fc.nat(300000),
    }),
    payroll: fc.constantFrom(
      {},
      { oldestUnclosedMonth: '2027-08' },
      { hasThirteenthFirstRun: true, thirteenthPaidCents: 150000 }
    ),
    sales: fc.array(
      fc
        .tuple(fc.nat(900000), fc.constantFrom('2027-09', '2027-10', '2027-12'))
        .map(([cents, month]) => buildSale(cents, month)),
      { maxLength: 3 }
    ),
    history: fc.array(
      fc
        .tuple(
          fc.constantFrom(...ADVANCE_TYPES),
          fc.nat(100000),
          fc.constantFrom('2027-08', '2027-09')
        )
        .map(([type, cents, requestMonth]) =>
          buildWithdrawalState(type, cents, { requestMonth })
        ),
      { maxLength: 3 }
    ),
  })
  .map(buildSummary);

describe.each(ADVANCE_TYPES)('the %s balance', (type) => {
  function assertForAllSummaries(assertBalance) {
    fc.assert(
      fc.property(summaries, (summary) => {
        assertBalance(computeBalanceAmount(summary, type), summary);
      }),
      { seed: 1, numRuns: 300 }
    );
  }

  test('equals the sum of its lines', () => {
    assertForAllSummaries(({ availableCents, breakdown }) =>
      expect(sumAmounts(breakdown.lines)).toBe(availableCents)
    );
  });

  test('is not negative', () => {
    assertForAllSummaries(({ availableCents }) =>
      expect(availableCents).toBeGreaterThanOrEqual(0)
    );
  });

  test('can be scheduled in full', () => {
    assertForAllSummaries(({ availableCents }, summary) =>
      expect(sumAmounts(planDeductions(summary, type, availableCents))).toBe(
        availableCents
      )
    );
  });

  test('leaves no shortfall when it is drawn in full', () => {
    assertForAllSummaries(({ availableCents }, summary) => {
      fc.pre(availableCents > 0);
      const shortfalls = previewPayments(summary, type, availableCents).map(
        (payment) => payment.shortfallCents
      );
      expect(new Set(shortfalls)).toEqual(new Set([0]));
    });
  });
});
