import {
  buildSummary,
  buildWithdrawalEntry,
} from '../../../test/support/summaryFactory';
import {
  allocateDeduction,
  getDeductingPayroll,
  isCarriedOver,
} from './deductions';

const openRun = { kind: 'monthly', month: '2027-09' };
const thirteenth = { type: 'thirteenth' };

describe.each([
  ["this month's advance", {}, {}, false, 'monthly 2027-09'],
  [
    'an advance of a closed month',
    { requestMonth: '2027-08' },
    {},
    true,
    'monthly 2027-09',
  ],
  [
    'an advance of an unopened past month',
    { requestMonth: '2027-08' },
    { payroll: { oldestUnclosedMonth: '2027-08' } },
    false,
    'monthly 2027-08',
  ],
  [
    "an advance in its month's open run",
    { openRun },
    { payroll: { isMonthlyRunOpen: true } },
    false,
    'monthly 2027-09',
  ],
  [
    "an advance omitted from its month's open run",
    {},
    { payroll: { isMonthlyRunOpen: true } },
    true,
    'monthly 2027-10',
  ],
  [
    'a 13th advance before any instalment',
    thirteenth,
    {},
    false,
    'thirteenthFirst 2027-11',
  ],
  [
    'a 13th advance after an instalment',
    thirteenth,
    { payroll: { thirteenthPaidCents: 1 } },
    false,
    'thirteenthFinal 2027-12',
  ],
  [
    'a 13th advance in December',
    thirteenth,
    { today: '2027-12-01' },
    false,
    'thirteenthFinal 2027-12',
  ],
  [
    'a 13th advance omitted from the open final run',
    thirteenth,
    { today: '2027-12-15', payroll: { openThirteenthRun: 'thirteenthFinal' } },
    false,
    'monthly 2027-12',
  ],
  [
    'a 13th advance after the final run',
    thirteenth,
    { today: '2027-12-15', payroll: { isThirteenthFinalClosed: true } },
    true,
    'monthly 2027-12',
  ],
  [
    "last year's 13th advance",
    thirteenth,
    { today: '2028-01-05' },
    true,
    'monthly 2028-01',
  ],
])(
  '%s',
  (
    _condition,
    withdrawalOverrides,
    summaryOverrides,
    expectedCarriedOver,
    expectedPayroll
  ) => {
    const withdrawal = buildWithdrawalEntry(withdrawalOverrides);
    const summary = buildSummary(summaryOverrides);

    test(`has isCarriedOver ${expectedCarriedOver}`, () => {
      expect(isCarriedOver(withdrawal, summary)).toBe(expectedCarriedOver);
    });

    test(`is deducted by ${expectedPayroll}`, () => {
      const { kind, month } = getDeductingPayroll(
        withdrawal,
        summary,
        'active'
      );
      expect(`${kind} ${month}`).toBe(expectedPayroll);
    });
  }
);

test("a terminated employment's withdrawal is deducted by the termination run", () => {
  expect(
    getDeductingPayroll(
      buildWithdrawalEntry(thirteenth),
      buildSummary(),
      'terminated'
    ).kind
  ).toBe('termination');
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
