export * from './agreement';
export * from './api/account';
export * from './api/alerts';
export * from './api/auth';
export * from './api/bills';
export * from './api/employeeEndpoints';
export * from './api/endpoint';
export * from './api/errors';
export * from './api/guidance';
export * from './api/home';
export * from './api/withdrawals';
export * from './balances/balanceAmount';
export * from './balances/commissionTotals';
export * from './balances/projections';
export * from './balances/withdrawalPlan';
export * from './balances/withdrawalTotals';
export * from './bills';
export * from './boleto';
export * from './dates';
export * from './eligibility';
export * from './employmentSummary';
export * from './fields';
export * from './guidance/quiz';
export * from './identifiers';
export * from './ledger';
export * from './money';
export * from './payments/upcomingPayments';
export * from './payments/withholding';
export * from './payroll/calendar';
export * from './payroll/deductions';
export * from './payroll/payrollReference';
export * from './payroll/thirteenthMonths';
export * from './personalLimit';
export * from './securityHold';
export * from './withdrawalStatus';
export { createUnreportedWorkDays } from './payments/paychecks';
export type {
  DeductionLine,
  EarningLine,
  UpcomingPayment,
} from './payments/payment';
export type {
  BalanceAmount,
  BalanceLine,
  BasisLine,
  BoundKind,
  ZeroReason,
} from './balances/breakdown';
