/**
 * Builds an `EmploymentSummary` for 2027-09-10: net R$ 3,000, gross R$ 3,600, 10 of 30 days, 8 full
 * months, cap 50, fee R$ 5, limit 3 and cutoff 25. Each section of `overrides` is merged into its default.
 */
export function buildSummary(overrides = {}) {
  const today = overrides.today ?? '2027-09-10';
  return {
    today,
    destinations: [
      { kind: 'pix', keyType: 'cpf', maskedKey: '•••.456.789-••' },
    ],
    daysWorkedByMonth: [31, 28, 31, 30, 31, 30, 31, 31],
    lastReportedOn: today,
    ...overrides,
    employment: {
      id: 'employment-1',
      employeeName: 'Ana Souza',
      status: 'active',
      admissionDate: '2025-03-03',
      grossMonthlySalaryCents: 360000,
      netMonthlySalaryCents: 300000,
      ...overrides.employment,
    },
    agreement: {
      employerName: 'Mercado Exemplo',
      benefits: ['salary', 'thirteenth', 'commission', 'billPay'],
      advanceCapPct: 50,
      feePerAdvanceCents: 500,
      monthlyAdvanceLimit: 3,
      payrollCutoffDay: 25,
      firstPayrollMonth: '2026-01',
      ...overrides.agreement,
    },
    payroll: {
      oldestUnclosedMonth: today.slice(0, 7),
      isMonthlyRunOpen: false,
      isThirteenthRunOpen: false,
      hasThirteenthFirstRun: false,
      hasThirteenthFinalRun: false,
      isThirteenthFinalClosed: false,
      thirteenthPaidCents: 0,
      ...overrides.payroll,
    },
    workDays: {
      daysWorked: 10,
      daysInMonth: 30,
      absences: 0,
      prepaidCents: 0,
      reportedOn: today,
      ...overrides.workDays,
    },
    commissions: {
      dueCents: 0,
      laterCents: 0,
      pendingCents: 0,
      ...overrides.commissions,
    },
    withdrawals: {
      advanceCount: 0,
      salaryAdvancedCents: 0,
      billsPaidCents: 0,
      carriedOverCents: 0,
      thirteenthAdvancedCents: 0,
      thirteenthOutstandingCents: 0,
      commissionOutstandingCents: 0,
      paycheckDeductionCents: 0,
      ...overrides.withdrawals,
    },
  };
}

/** Builds an outstanding salary advance of R$ 200 from September 2027. */
export function buildWithdrawalEntry(overrides = {}) {
  const requestMonth = overrides.requestMonth ?? '2027-09';
  return {
    type: 'salary',
    amountCents: 20000,
    outstandingCents: 20000,
    requestMonth,
    payrollMonth: overrides.type === 'thirteenth' ? null : requestMonth,
    openRun: null,
    ...overrides,
  };
}
