/** A bracket starts above the previous one's `upToCents`. A rate is in millionths. */
export interface TaxTable {
  effectiveOn: string;
  inssBrackets: { upToCents: number; rate: number }[];
  /** IRRF applies to gross less the greater of INSS and this amount. */
  simplifiedDeductionCents: number;
  irrfBrackets: { upToCents: number; rate: number; deductionCents: number }[];
  irrfExemptUpToCents: number;
  /** Up to a gross of `upToCents`, IRRF falls by `baseCents` less `rate` of the gross. */
  irrfReduction: { upToCents: number; baseCents: number; rate: number };
}

/** Newest first. */
export const TAX_TABLES: TaxTable[] = [
  {
    effectiveOn: '2026-01-01',
    // Portaria MPS/MF 13/2026
    inssBrackets: [
      { upToCents: 162_100, rate: 75_000 },
      { upToCents: 290_284, rate: 90_000 },
      { upToCents: 435_427, rate: 120_000 },
      { upToCents: 847_555, rate: 140_000 },
    ],
    // Lei 15.191/2025
    simplifiedDeductionCents: 60_720,
    irrfBrackets: [
      { upToCents: 242_880, rate: 0, deductionCents: 0 },
      { upToCents: 282_665, rate: 75_000, deductionCents: 18_216 },
      { upToCents: 375_105, rate: 150_000, deductionCents: 39_416 },
      { upToCents: 466_468, rate: 225_000, deductionCents: 67_549 },
      { upToCents: Infinity, rate: 275_000, deductionCents: 90_873 },
    ],
    // Lei 15.270/2025
    irrfExemptUpToCents: 500_000,
    irrfReduction: { upToCents: 735_000, baseCents: 97_862, rate: 133_145 },
  },
];
