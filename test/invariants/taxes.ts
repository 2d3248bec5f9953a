// The simulated payroll's own INSS and IRRF, by the 2026 tables. Rates are in millionths.
const MILLION = 1_000_000;

/** `[lower bound, upper bound, rate]` */
const INSS_BRACKETS = [
  [0, 162_100, 75_000],
  [162_100, 290_284, 90_000],
  [290_284, 435_427, 120_000],
  [435_427, 847_555, 140_000],
];
/** `[upper bound, rate, deduction]` */
const IRRF_BRACKETS = [
  [242_880, 0, 0],
  [282_665, 75_000, 18_216],
  [375_105, 150_000, 39_416],
  [466_468, 225_000, 67_549],
  [Infinity, 275_000, 90_873],
];
const SIMPLIFIED_DEDUCTION_CENTS = 60_720;
const MAX_EXEMPT_CENTS = 500_000;
const MAX_REDUCED_CENTS = 735_000;

export function calculateTax(grossCents) {
  const inssCents = calculateInss(grossCents);
  return inssCents + calculateIrrf(grossCents, inssCents);
}

function calculateInss(grossCents) {
  let millionths = 0;
  for (const [lowerCents, upperCents, rate] of INSS_BRACKETS)
    millionths +=
      Math.max(0, Math.min(grossCents, upperCents) - lowerCents) * rate;
  return Math.round(millionths / MILLION);
}

function calculateIrrf(grossCents, inssCents) {
  if (grossCents <= MAX_EXEMPT_CENTS) return 0;
  const baseCents =
    grossCents - Math.max(inssCents, SIMPLIFIED_DEDUCTION_CENTS);
  const [, rate, deductionCents] = IRRF_BRACKETS.find(
    ([upperCents]) => baseCents <= upperCents
  );
  const reduction =
    grossCents <= MAX_REDUCED_CENTS
      ? 97_862 * MILLION - 133_145 * grossCents
      : 0;
  const millionths = baseCents * rate - deductionCents * MILLION - reduction;
  return Math.round(Math.max(0, millionths) / MILLION);
}
