import fc from 'fast-check';
import {
  formatFeePercentage,
  formatMoney,
  MAX_AMOUNT_CENTS,
  parseMoney,
  prorateCents,
} from './money';

const cents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

test.each([
  ['200', 20000],
  ['200,5', 20050],
  ['200.50', 20050],
  ['200.5', 20050],
  ['200,', 20000],
  [',50', 50],
  ['1.234', 123400],
  ['1.234,56', 123456],
  ['1 234,56', 123456],
  ['1,234.56', 123456],
  ['R$ 1.234,56', 123456],
  [' r$\u00a0200\n', 20000],
  ['200 reais', 20000],
  ['1.234.567,89', 123456789],
])('parseMoney(%j) returns %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each([
  '',
  'R$',
  ',',
  '-20',
  '1,234',
  '0.500',
  '1234.567',
  '1.23,45',
  '20 0',
  '2e3',
  'vinte',
  '9'.repeat(20),
])('parseMoney(%j) returns null', (text) => {
  expect(parseMoney(text)).toBeNull();
});

test.each([
  [0, 'R$ 0,00'],
  [5, 'R$ 0,05'],
  [9999999, 'R$ 99.999,99'],
  [1000000000, 'R$ 10.000.000,00'],
  [-500, '− R$ 5,00'],
])(
  'formatMoney(%i) returns %j with no-break spaces',
  (amountCents, expectedText) => {
    expect(formatMoney(amountCents)).toBe(
      expectedText.replaceAll(' ', '\u00a0')
    );
  }
);

test('parseMoney inverts formatMoney', () => {
  fc.assert(
    fc.property(cents, (amountCents) => {
      expect(parseMoney(formatMoney(amountCents))).toBe(amountCents);
    }),
    { seed: 1 }
  );
});

test.each([
  [500, 20000, '2,5%'],
  [500, 2000, '25%'],
  [500, 30000, '1,67%'],
  [0, 20000, '0%'],
  [1, 1000000, '<\u00a00,01%'],
])('a fee of %i on %i cents is %s', (feeCents, amountCents, expectedText) => {
  expect(formatFeePercentage(feeCents, amountCents)).toBe(expectedText);
});

test('prorateCents equals BigInt division up to the maximum amount', () => {
  const factor = fc.integer({ min: 1, max: 3100 });
  fc.assert(
    fc.property(
      cents,
      factor,
      factor,
      (amountCents, numerator, denominator) => {
        const expectedCents =
          (BigInt(amountCents) * BigInt(numerator)) / BigInt(denominator);
        expect(prorateCents(amountCents, numerator, denominator)).toBe(
          Number(expectedCents)
        );
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});
