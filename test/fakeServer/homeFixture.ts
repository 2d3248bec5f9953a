const SALARY_BALANCE = {
  type: 'salary',
  availableCents: 50000,
  blockedReason: null,
  zeroReason: null,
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
  breakdown: {
    basis: [{ kind: 'commissionsDue', amountCents: 80000 }],
    lines: [
      { kind: 'limit', amountCents: 40000 },
      { kind: 'outstanding', amountCents: 0 },
    ],
  },
};

export const HOME = {
  currency: 'BRL',
  today: '2027-09-10',
  updatedAt: '2027-09-10T12:41:00.000Z',
  employment: {
    id: '00000000-0000-4000-8000-000000000001',
    employeeName: 'Ana Souza',
    status: 'active',
    admissionDate: '2025-03-03',
    grossMonthlySalaryCents: 360000,
    netMonthlySalaryCents: 300000,
  },
  agreement: {
    employerName: 'Mercado Exemplo',
    benefits: ['salary', 'thirteenth', 'commission', 'billPay'],
    advanceCapPct: 50,
    feePerAdvanceCents: 500,
    monthlyAdvanceLimit: 3,
    payrollCutoffDay: 25,
    firstPayrollMonth: '2027-09',
  },
  destinations: [
    { kind: 'pix', keyType: 'cpf', maskedKey: '•••.456.789-••' },
    {
      kind: 'bankAccount',
      bank: '001',
      branch: '0001',
      maskedNumber: '••••21-0',
    },
  ],
  payroll: {
    oldestUnclosedMonth: '2027-09',
    isMonthlyRunOpen: false,
    isThirteenthRunOpen: false,
    hasThirteenthFirstRun: false,
    hasThirteenthFinalRun: false,
    isThirteenthFinalClosed: false,
    thirteenthPaidCents: 0,
  },
  workDays: {
    daysWorked: 10,
    daysInMonth: 30,
    absences: 0,
    prepaidCents: 0,
    reportedOn: '2027-09-10',
  },
  daysWorkedByMonth: [31, 28, 31, 30, 31, 30, 31, 31],
  lastReportedOn: '2027-09-10',
  commissions: { dueCents: 80000, laterCents: 0, pendingCents: 0 },
  withdrawals: {
    advanceCount: 0,
    salaryAdvancedCents: 0,
    billsPaidCents: 0,
    carriedOverCents: 0,
    thirteenthAdvancedCents: 0,
    thirteenthOutstandingCents: 0,
    commissionOutstandingCents: 0,
    paycheckDeductionCents: 0,
  },
  balances: [SALARY_BALANCE, THIRTEENTH_BALANCE, COMMISSION_BALANCE],
  nextBills: [],
  guidanceCard: null,
};
