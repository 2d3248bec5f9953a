/** R$ 10,000,000.00: products of an amount, a day count and a percentage stay below 2^53. */
export const MAX_AMOUNT_CENTS = 1_000_000_000;

/** Each pattern captures the reais and then the optional cents. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1234  1234,5  1234.56
  /^([1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d{0,2}))?$/, // 1.234  1.234,56  1 234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,234.56
];

/** Returns the cents that `text` denotes, or null if it is malformed or ambiguous ("1,234"). */
export function parseMoney(text: string): number | null {
  const amountText = text.trim().replace(/^r?\$\s*|\s*reais$/gi, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(
    Boolean
  );
  if (!match || !/\d/.test(amountText)) return null;

  const [, reais = '', fraction = ''] = match;
  const cents = Number(reais.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Formats non-negative `cents` with no currency symbol: 123456 gives "1.234,56". */
export function formatDecimal(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${reais},${digits.slice(-2)}`;
}

/** Formats `cents` as "R$ 1.234,56" or "− R$ 5,00", with no-break spaces. */
export function formatMoney(cents: number): string {
  const sign = cents < 0 ? '−\u00a0' : '';
  return `${sign}R$\u00a0${formatDecimal(Math.abs(cents))}`;
}

/** Formats the fee as a share of a positive amount: 500 of 20000 gives "2,5%". */
export function formatFeePercentage(
  feeCents: number,
  amountCents: number
): string {
  const basisPoints = Math.round((feeCents * 10_000) / amountCents);
  if (basisPoints === 0 && feeCents > 0) return '<\u00a00,01%';
  return `${String(basisPoints / 100).replace('.', ',')}%`;
}

/** Returns floor(cents × numerator / denominator). One division of integers loses no cent. */
export function prorateCents(
  cents: number,
  numerator: number,
  denominator: number
): number {
  return Math.floor((cents * numerator) / denominator);
}

/** The fee comes out of the payout. Payroll deducts `amountCents` and never charges the fee again. */
export function getNetPayout(amountCents: number, feeCents: number): number {
  return amountCents - feeCents;
}

export function sumAmounts(items: readonly { amountCents: number }[]): number {
  return sumCents(items, (item) => item.amountCents);
}

export function sumCents<Item>(
  items: readonly Item[],
  getCents: (item: Item) => number
): number {
  return items.reduce((total, item) => total + getCents(item), 0);
}

export function sumAmountsByMonth(
  items: readonly { month: string; amountCents: number }[]
): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const { month, amountCents } of items)
    totals[month] = (totals[month] ?? 0) + amountCents;
  return totals;
}

/** Splits `amountCents` over `items` in order, up to the limit of each. Lists those that get a part. */
export function allocateCents<Item>(
  amountCents: number,
  items: readonly Item[],
  getLimitCents: (item: Item) => number
): { item: Item; amountCents: number }[] {
  let remainingCents = amountCents;
  return items.flatMap((item) => {
    const partCents = Math.min(getLimitCents(item), remainingCents);
    if (partCents <= 0) return [];
    remainingCents -= partCents;
    return { item, amountCents: partCents };
  });
}

export function createSubtraction<Kind extends string>(
  kind: Kind,
  amountCents: number
) {
  // `0 - x` instead of `-x`, which gives -0 for 0.
  return { kind, amountCents: 0 - amountCents };
}

/** Returns a subtraction line, or no line when `amountCents` is 0. */
export function createOptionalSubtraction<Kind extends string>(
  kind: Kind,
  amountCents: number
) {
  return amountCents > 0 ? [createSubtraction(kind, amountCents)] : [];
}
