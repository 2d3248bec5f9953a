import {
  summarizeCommissions,
  summarizeDebt,
  summarizeWithdrawals,
} from '@folego/core';

/**
 * Builds an `EmploymentSummary` for 2027-09-10: net R$ 3,000, gross R$ 3,600, 10 of 30 days, 8 full
 * months, cap 50, fee R$ 5, limit 3 and cutoff 25. Each section of `overrides` is merged into its default.
 * The totals are those of `sales` and of the withdrawals in `history`.
 */
export function buildSummary({ sales = [], history = [], ...overrides } = {}) {
  const inputs = buildInputs(overrides);
  return {
    ...inputs,
    commissions: summarizeCommissions(sales, inputs),
    withdrawals: summarizeWithdrawals(history, inputs),
    debt: summarizeDebt(history, inputs),
  };
}

function buildInputs(overrides) {
  const today = overrides.today ?? '2027-09-10';
  return {
    today,
    destinations: [
      { kind: 'pix', keyType: 'cpf', maskedKey: '•••.456.789-••' },
    ],
    daysWorkedByMonth: [31, 28, 31, 30, 31, 30, 31, 31],
    lastReportedOn: today,
    otherWorkDaysByMonth: {},
    securityHold: null,
    personalLimit: { monthlyLimitCents: null, pendingIncrease: null },
    isPayrollDataStale: false,
    isPayrollDataInvalid: false,
    ...overrides,
    employment: {
      id: 'employment-1',
      employeeName: 'Ana Souza',
      status: 'active',
      admissionDate: '2025-03-03',
      grossMonthlySalaryCents: 360000,
      netMonthlySalaryCents: 300000,
      thirteenthBaseCents:
        overrides.employment?.grossMonthlySalaryCents ?? 360000,
      ...overrides.employment,
    },
    agreement: {
      employerName: 'Mercado Exemplo',
      benefits: ['salary', 'thirteenth', 'commission', 'billPay'],
      advanceCapPct: 50,
      feePerAdvanceCents: 500,
      monthlyAdvanceLimit: 3,
      payrollCutoffDay: 25,
      payDayOfMonth: null,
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
      isThirteenthFirstOpen: false,
      hasTerminationRun: false,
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
  };
}

/** Builds a confirmed sale. */
export function buildSale(amountCents, payrollMonth = '2027-09') {
  return { amountCents, payrollMonth, status: 'confirmed' };
}

/** Builds a paid withdrawal from September 2027 that is outstanding in full. */
export function buildWithdrawalState(type, amountCents, overrides = {}) {
  const month = overrides.requestMonth ?? '2027-09';
  return {
    type,
    status: 'paid',
    amountCents,
    ledgerTotalCents: amountCents,
    writtenOffCents: 0,
    requestMonth: month,
    paycheckParts: type === 'thirteenth' ? [] : [{ month, amountCents }],
    runs: [],
    ...overrides,
  };
}
