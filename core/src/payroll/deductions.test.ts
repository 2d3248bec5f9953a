import {
  buildSummary,
  buildWithdrawalEntry,
} from '../../../test/support/summaryFactory';
import {
  allocateDeduction,
  getCarriedOverCents,
  listUpcomingDeductions,
} from './deductions';

const openRun = { kind: 'monthly', month: '2027-09', amountCents: 20000 };
const thirteenth = { type: 'thirteenth' };
const septemberOpen = { payroll: { isMonthlyRunOpen: true } };

describe.each([
  ["this month's advance", {}, {}, 0, 'monthly', '2027-09'],
  [
    'an advance of a closed month',
    { requestMonth: '2027-08' },
    {},
    20000,
    'monthly',
    '2027-09',
  ],
  [
    'an advance of an unopened past month',
    { requestMonth: '2027-08' },
    { payroll: { oldestUnclosedMonth: '2027-08' } },
    0,
    'monthly',
    '2027-08',
  ],
  [
    "an advance in its month's open run",
    { openRun },
    septemberOpen,
    0,
    'monthly',
    '2027-09',
  ],
  [
    "an advance omitted from its month's open run",
    {},
    septemberOpen,
    20000,
    'monthly',
    '2027-10',
  ],
  [
    'a 13th advance before any instalment',
    thirteenth,
    {},
    0,
    'thirteenthFirst',
    '2027-11',
  ],
  [
    'a 13th advance after the first run',
    thirteenth,
    { payroll: { hasThirteenthFirstRun: true } },
    0,
    'thirteenthFinal',
    '2027-12',
  ],
  [
    'a 13th advance in December',
    thirteenth,
    { today: '2027-12-01' },
    0,
    'thirteenthFinal',
    '2027-12',
  ],
  [
    'a 13th advance omitted from the final run',
    thirteenth,
    { today: '2027-12-15', payroll: { hasThirteenthFinalRun: true } },
    20000,
    'monthly',
    '2027-12',
  ],
  [
    "last year's 13th advance",
    thirteenth,
    { today: '2028-01-05' },
    20000,
    'monthly',
    '2028-01',
  ],
])(
  '%s',
  (
    _condition,
    withdrawalOverrides,
    summaryOverrides,
    expectedCarriedOverCents,
    kind,
    month
  ) => {
    const withdrawal = buildWithdrawalEntry(withdrawalOverrides);
    const summary = buildSummary(summaryOverrides);

    test(`has ${expectedCarriedOverCents} cents carried over`, () => {
      expect(getCarriedOverCents(withdrawal, summary)).toBe(
        expectedCarriedOverCents
      );
    });

    test(`is deducted by the ${kind} run of ${month}`, () => {
      expect(listUpcomingDeductions(withdrawal, summary, 'active')).toEqual([
        { kind, month, amountCents: 20000 },
      ]);
    });
  }
);

test('what an open run did not freeze is deducted by the following month', () => {
  const withdrawal = buildWithdrawalEntry({
    requestMonth: '2027-08',
    openRun: { ...openRun, amountCents: 5000 },
  });

  expect(
    listUpcomingDeductions(withdrawal, buildSummary(septemberOpen), 'active')
  ).toEqual([
    { kind: 'monthly', month: '2027-09', amountCents: 5000 },
    { kind: 'monthly', month: '2027-10', amountCents: 15000 },
  ]);
});

test("a terminated employment's withdrawal is deducted by the termination run", () => {
  expect(
    listUpcomingDeductions(
      buildWithdrawalEntry(thirteenth),
      buildSummary(),
      'terminated'
    )
  ).toMatchObject([{ kind: 'termination' }]);
});

test('a deduction is allocated oldest withdrawal first', () => {
  const withdrawals = [
    { amountCents: 30000 },
    { amountCents: 30000 },
    { amountCents: 20000 },
  ];
  const allocations = allocateDeduction(42000, withdrawals);
  expect(allocations.map(({ allocatedCents }) => allocatedCents)).toEqual([
    30000, 12000, 0,
  ]);
});
