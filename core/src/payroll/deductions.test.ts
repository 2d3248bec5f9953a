import {
  buildSummary,
  buildWithdrawalState,
} from '../../../test/support/summaryFactory';

const SEPTEMBER_OPEN = { payroll: { isMonthlyRunOpen: true } };
const SPLIT = {
  paycheckParts: [
    { month: '2027-09', amountCents: 40000 },
    { month: '2027-10', amountCents: 60000 },
  ],
};

const buildOpenRun = (frozenCents) => ({
  kind: 'monthly',
  month: '2027-09',
  frozenCents,
  deductedCents: null,
});

function listDeductions(withdrawal, summaryOverrides) {
  const summary = buildSummary({ ...summaryOverrides, history: [withdrawal] });
  return summary.withdrawals.upcomingDeductions.map(
    ({ kind, month, source, amountCents }) => [kind, month, source, amountCents]
  );
}

test.each([
  ['of this month', '2027-09', 'salary', {}, {}],
  [
    'of a closed month',
    '2027-09',
    'carriedOver',
    { requestMonth: '2027-08' },
    {},
  ],
  [
    'of an unopened past month',
    '2027-08',
    'salary',
    { requestMonth: '2027-08' },
    { payroll: { oldestUnclosedMonth: '2027-08' } },
  ],
  [
    "in its month's open run",
    '2027-09',
    'salary',
    { runs: [buildOpenRun(20000)] },
    SEPTEMBER_OPEN,
  ],
  [
    "omitted from its month's open run",
    '2027-10',
    'carriedOver',
    {},
    SEPTEMBER_OPEN,
  ],
  [
    'that is processing',
    '2027-09',
    'salary',
    { status: 'processing', ledgerTotalCents: 0 },
    {},
  ],
  [
    'returned after its run opened',
    '2027-09',
    'salary',
    { status: 'failed', ledgerTotalCents: 0, runs: [buildOpenRun(20000)] },
    SEPTEMBER_OPEN,
  ],
])(
  'a salary advance %s is deducted in %s as %s',
  (_condition, month, source, overrides, summaryOverrides) => {
    expect(
      listDeductions(
        buildWithdrawalState('salary', 20000, overrides),
        summaryOverrides
      )
    ).toEqual([['monthly', month, source, 20000]]);
  }
);

test.each([
  ['before any instalment', 'thirteenthFirst', '2027-11', 'thirteenth', {}],
  [
    'after the first run',
    'thirteenthFinal',
    '2027-12',
    'thirteenth',
    { payroll: { hasThirteenthFirstRun: true } },
  ],
  [
    'in December',
    'thirteenthFinal',
    '2027-12',
    'thirteenth',
    { today: '2027-12-01' },
  ],
  [
    'omitted from the final run',
    'monthly',
    '2027-12',
    'carriedOver',
    { today: '2027-12-15', payroll: { hasThirteenthFinalRun: true } },
  ],
  [
    'of last year',
    'monthly',
    '2028-01',
    'carriedOver',
    { today: '2028-01-05' },
  ],
  [
    'of a terminated employment',
    'termination',
    '2027-09',
    'thirteenth',
    { employment: { status: 'terminated' } },
  ],
])(
  'a 13th advance %s is deducted by the %s run of %s as %s',
  (_condition, kind, month, source, summaryOverrides) => {
    expect(
      listDeductions(
        buildWithdrawalState('thirteenth', 20000),
        summaryOverrides
      )
    ).toEqual([[kind, month, source, 20000]]);
  }
);

test('what an open run did not freeze is deducted by the following month', () => {
  const withdrawal = buildWithdrawalState('salary', 20000, {
    requestMonth: '2027-08',
    runs: [buildOpenRun(5000)],
  });
  expect(listDeductions(withdrawal, SEPTEMBER_OPEN)).toEqual([
    ['monthly', '2027-09', 'carriedOver', 5000],
    ['monthly', '2027-10', 'carriedOver', 15000],
  ]);
});

test('no payroll deducts what a termination run left', () => {
  const overrides = {
    employment: { status: 'terminated' },
    payroll: { hasTerminationRun: true },
  };
  expect(
    listDeductions(buildWithdrawalState('salary', 20000), overrides)
  ).toEqual([]);
});

test('a repayment of a split advance lowers its earliest part first', () => {
  const withdrawal = buildWithdrawalState('commission', 100000, {
    ...SPLIT,
    ledgerTotalCents: 50000,
  });
  expect(listDeductions(withdrawal)).toEqual([
    ['monthly', '2027-10', 'commission', 50000],
  ]);
});

test('of a split advance, only the part whose payroll has closed is carried over', () => {
  const withdrawal = buildWithdrawalState('commission', 100000, {
    ...SPLIT,
    ledgerTotalCents: 70000,
  });
  expect(listDeductions(withdrawal, { today: '2027-10-10' })).toEqual([
    ['monthly', '2027-10', 'commission', 60000],
    ['monthly', '2027-10', 'carriedOver', 10000],
  ]);
});
