export * from './agreement';
export * from './api/account';
export * from './api/alerts';
export * from './api/auth';
export * from './api/bills';
export * from './api/employeeEndpoints';
export * from './api/endpoint';
export * from './api/errors';
export * from './api/fields';
export * from './api/guidance';
export * from './api/home';
export * from './api/withdrawals';
export * from './balances/balanceAmount';
export * from './balances/paymentEstimate';
export * from './balances/projections';
export * from './balances/thirteenthMonths';
export * from './balances/totals';
export * from './bills';
export * from './boleto';
export * from './dates';
export * from './eligibility';
export * from './employmentSummary';
export * from './guidance/quiz';
export * from './identifiers';
export * from './money';
export * from './payroll/calendar';
export * from './payroll/deductions';
export type { BalanceLine, BasisLine, ZeroReason } from './balances/breakdown';
export {
  countMonthsWorked,
  getThirteenthDeadline,
  THIRTEENTH_MIN_DAYS,
} from './balances/thirteenth';
