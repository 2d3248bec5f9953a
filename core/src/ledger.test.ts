import { allocateWithheldCents } from './ledger';

function buildFrozen(frozenCents, overrides) {
  return {
    frozenCents,
    ledgerTotalCents: frozenCents,
    deductedCents: 0,
    writtenOffCents: 0,
    ...overrides,
  };
}

test.each([
  ['both are outstanding', [30000, 12000], {}, {}],
  ['the older was repaid meanwhile', [0, 42000], { ledgerTotalCents: 0 }, {}],
  [
    'an earlier close of the run deducted the older',
    [30000, 12000],
    { ledgerTotalCents: 0, deductedCents: 30000 },
    {},
  ],
  [
    'the older was repaid and the newer written off',
    [0, 42000],
    { ledgerTotalCents: 0 },
    { ledgerTotalCents: 0, writtenOffCents: 50000 },
  ],
  [
    'only R$ 400 of the newer are outstanding',
    [2000, 40000],
    { ledgerTotalCents: 0 },
    { ledgerTotalCents: 40000 },
  ],
])(
  'R$ 420 withheld of R$ 300 and R$ 500, when %s, is allocated as %j',
  (_condition, expectedCents, older, newer) => {
    const allocations = allocateWithheldCents(42000, [
      buildFrozen(30000, older),
      buildFrozen(50000, newer),
    ]);
    expect(allocations.map(({ deductedCents }) => deductedCents)).toEqual(
      expectedCents
    );
  }
);
