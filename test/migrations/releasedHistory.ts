// What a database of version 1.0 holds on 2027-09-10. Times are in São Paulo.
import { LINE_143, LINE_300, UTILITY_LINE } from '../support/billFactories';

/** Both have every benefit, cap 50, a fee of R$ 5 and cutoff 25. */
export const FIRST_PAYROLL_MONTHS = { mercado: '2027-07', padaria: '2027-08' };

/** Each earns net R$ 3,000 and gross R$ 3,600, and has worked every day of the year. */
// prettier-ignore
export const EMPLOYMENTS = {
  ana: { employerId: 'mercado', cpf: '12345678909', commissionCents: 80000 },
  bruno: { employerId: 'mercado', cpf: '23456789092' },
  carla: { employerId: 'mercado', cpf: '34567890175', status: 'terminated' },
  diego: { employerId: 'padaria', cpf: '45678901249' },
};

/** Each is settled 30 s after `time`, unless it is requested or processing. */
// prettier-ignore
export const WITHDRAWALS = {
  repaid: { employmentId: 'ana', time: '2027-07-18 10:00', type: 'salary', amountCents: 30000, status: 'repaid' },
  deductedBill: { employmentId: 'ana', time: '2027-07-19 10:00', type: 'billPayment', amountCents: 21437, status: 'paid', line: UTILITY_LINE },
  partlyDeducted: { employmentId: 'ana', time: '2027-07-24 22:00', type: 'salary', amountCents: 50000, status: 'paid' },
  vacationThirteenth: { employmentId: 'bruno', time: '2027-08-02 10:00', type: 'thirteenth', amountCents: 60000, status: 'repaid' },
  thirteenth: { employmentId: 'ana', time: '2027-08-10 10:00', type: 'thirteenth', amountCents: 40000, status: 'paid' },
  inOpenRun: { employmentId: 'diego', time: '2027-08-16 10:00', type: 'salary', amountCents: 25000, status: 'paid' },
  afterTermination: { employmentId: 'carla', time: '2027-08-18 10:00', type: 'salary', amountCents: 80000, status: 'paid' },
  failed: { employmentId: 'ana', time: '2027-09-07 10:00', type: 'salary', amountCents: 10000, status: 'failed' },
  commission: { employmentId: 'ana', time: '2027-09-08 10:00', type: 'commission', amountCents: 15000, status: 'paid' },
  paidBill: { employmentId: 'ana', time: '2027-09-09 10:00', type: 'billPayment', amountCents: 14327, status: 'paid', line: LINE_143 },
  processing: { employmentId: 'bruno', time: '2027-09-10 09:30', type: 'salary', amountCents: 7000, status: 'processing' },
  processingBill: { employmentId: 'bruno', time: '2027-09-10 09:35', type: 'billPayment', amountCents: 30000, status: 'processing', line: LINE_300 },
  requested: { employmentId: 'bruno', time: '2027-09-10 09:40', type: 'salary', amountCents: 5000, status: 'requested' },
};

/** `deductions` gives each withdrawal's frozen and deducted cents. */
export const RUNS = {
  // Closed twice, first with everything deducted. Version 1.0 kept the first time and the last results.
  july: {
    employerId: 'mercado',
    kind: 'monthly',
    openedAt: '2027-07-28 09:00',
    closedAt: '2027-07-31 22:30',
    deductions: {
      repaid: [30000, 30000],
      deductedBill: [21437, 21437],
      partlyDeducted: [50000, 12000],
    },
  },
  vacation: {
    employerId: 'mercado',
    kind: 'thirteenthFirst',
    openedAt: '2027-08-05 09:00',
    closedAt: '2027-08-06 09:00',
    employmentId: 'bruno',
    thirteenthPaidCents: 180000,
    deductions: { vacationThirteenth: [60000, 60000] },
  },
  severance: {
    employerId: 'mercado',
    kind: 'termination',
    openedAt: '2027-08-20 09:00',
    closedAt: '2027-08-23 09:00',
    employmentId: 'carla',
    deductions: { afterTermination: [80000, 50000] },
  },
  august: {
    employerId: 'mercado',
    kind: 'monthly',
    openedAt: '2027-08-28 09:00',
    closedAt: '2027-09-02 09:00',
    deductions: { partlyDeducted: [38000, 20000] },
  },
  open: {
    employerId: 'padaria',
    kind: 'monthly',
    openedAt: '2027-08-30 09:00',
    closedAt: null,
    deductions: { inOpenRun: [25000, null] },
  },
};
