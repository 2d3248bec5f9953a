import { buildSummary } from '../../../test/support/summaryFactory';
import { calculateWithholding, estimateNet } from './withholding';

test.each([
  ['zero', 0, 0],
  ['a half cent of INSS', 162100, 12158],
  ['the third INSS bracket', 360000, 32060],
  ['the IRRF exemption limit', 500000, 50151],
  ['a reduced IRRF', 600000, 102661],
  ['the full IRRF', 762100, 181667],
  ['the INSS ceiling', 1200000, 310764],
])(
  '%s: gross %i withholds %i cents',
  (_condition, grossCents, expectedCents) => {
    expect(calculateWithholding(grossCents, '2026-06-01')).toBe(expectedCents);
  }
);

test('a date before every table uses the earliest one', () => {
  expect(calculateWithholding(360000, '2025-06-01')).toBe(32060);
});

test.each([
  [0, 0],
  [180000, 150000],
  [360000, 300000],
  [440000, 370309],
])(
  'with gross R$ 3,600 and net R$ 3,000, %i cents have a net of %i',
  (amountCents, expectedCents) => {
    expect(estimateNet(buildSummary(), amountCents)).toBe(expectedCents);
  }
);

test('a net above the gross does not raise an estimate above its gross', () => {
  const summary = buildSummary({
    employment: { netMonthlySalaryCents: 400000 },
  });
  expect(estimateNet(summary, 180000)).toBe(180000);
});
