import type { EmploymentSummary } from '../employmentSummary';
import { prorateCents } from '../money';
import { TAX_TABLES, type TaxTable } from './taxTables';

/** Taxes are computed in millionths of a cent, which keeps every step an integer. */
const RATE_SCALE = 1_000_000;

/** Returns employee INSS plus IRRF on `grossCents`, with no dependants. */
export function calculateWithholding(
  grossCents: number,
  today: string
): number {
  const table =
    TAX_TABLES.find(({ effectiveOn }) => effectiveOn <= today) ??
    TAX_TABLES.at(-1)!;
  const inssCents = calculateInss(grossCents, table);
  return inssCents + calculateIrrf(grossCents, inssCents, table);
}

/** Estimates the net of `amountCents` from payroll's own net, which holds alimony and other standing deductions. */
export function estimateNet(
  { employment, today }: EmploymentSummary,
  amountCents: number
): number {
  const grossCents = employment.grossMonthlySalaryCents;
  const netCents = Math.min(employment.netMonthlySalaryCents, grossCents);
  if (amountCents === 0) return 0;
  if (amountCents <= grossCents)
    return prorateCents(amountCents, netCents, grossCents);

  const extraWithholdingCents =
    calculateWithholding(amountCents, today) -
    calculateWithholding(grossCents, today);
  return netCents + (amountCents - grossCents) - extraWithholdingCents;
}

function calculateInss(grossCents: number, { inssBrackets }: TaxTable): number {
  let scaledTax = 0;
  let taxedCents = 0;
  for (const { upToCents, rate } of inssBrackets) {
    const bracketCents = Math.min(grossCents, upToCents) - taxedCents;
    scaledTax += bracketCents * rate;
    taxedCents += bracketCents;
  }
  return Math.round(scaledTax / RATE_SCALE);
}

function calculateIrrf(
  grossCents: number,
  inssCents: number,
  table: TaxTable
): number {
  if (grossCents <= table.irrfExemptUpToCents) return 0;

  const taxableCents =
    grossCents - Math.max(inssCents, table.simplifiedDeductionCents);
  const bracket = table.irrfBrackets.find(
    ({ upToCents }) => taxableCents <= upToCents
  )!;
  const scaledTax =
    taxableCents * bracket.rate - bracket.deductionCents * RATE_SCALE;

  const { upToCents, baseCents, rate } = table.irrfReduction;
  const scaledReduction =
    grossCents <= upToCents ? baseCents * RATE_SCALE - grossCents * rate : 0;
  return Math.round(Math.max(0, scaledTax - scaledReduction) / RATE_SCALE);
}
