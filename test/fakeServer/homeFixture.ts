import { buildSale, buildSummary } from '../support/summaryFactory';

const SALARY_BALANCE = {
  type: 'salary',
  availableCents: 50000,
  blockedReason: null,
  zeroReason: null,
  limitedBy: null,
  breakdown: {
    basis: [
      { kind: 'netSalary', amountCents: 300000 },
      { kind: 'accruedSalary', amountCents: 100000 },
    ],
    lines: [
      { kind: 'limit', amountCents: 50000 },
      { kind: 'advanced', amountCents: 0 },
    ],
  },
};

const THIRTEENTH_BALANCE = {
  type: 'thirteenth',
  availableCents: 120000,
  blockedReason: null,
  zeroReason: null,
  limitedBy: null,
  breakdown: {
    basis: [
      { kind: 'grossSalary', amountCents: 360000 },
      { kind: 'accruedThirteenth', amountCents: 240000 },
    ],
    lines: [
      { kind: 'limit', amountCents: 120000 },
      { kind: 'advanced', amountCents: 0 },
    ],
  },
};

const COMMISSION_BALANCE = {
  type: 'commission',
  availableCents: 40000,
  blockedReason: null,
  zeroReason: null,
  limitedBy: null,
  breakdown: {
    basis: [{ kind: 'commissionsDue', amountCents: 80000 }],
    lines: [
      { kind: 'limit', amountCents: 40000 },
      { kind: 'outstanding', amountCents: 0 },
    ],
  },
};

export const HOME = {
  ...buildSummary({
    employment: { id: '00000000-0000-4000-8000-000000000001' },
    sales: [buildSale(80000)],
  }),
  currency: 'BRL',
  updatedAt: '2027-09-10T12:41:00.000Z',
  balances: [SALARY_BALANCE, THIRTEENTH_BALANCE, COMMISSION_BALANCE],
  upcomingPayments: [
    { kind: 'monthly', month: '2027-09', estimatedCents: 370309 },
    { kind: 'thirteenthFirst', month: '2027-11', estimatedCents: 180000 },
    { kind: 'thirteenthFinal', month: '2027-12', estimatedCents: 120000 },
  ],
  feesThisYear: { advanceCount: 0, amountCents: 0 },
  severance: null,
  nextBills: [],
  guidanceCard: null,
};
