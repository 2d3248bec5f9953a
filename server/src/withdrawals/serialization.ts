import {
  getNetPayout,
  listPastDeductions,
  listUpcomingDeductions,
  summarizeDebt,
  type PaySchedule,
  type Withdrawal,
} from '@folego/core';
import type { PayrollContext } from '../balances/summary';
import { maskDestination } from '../destinations/destinations';
import type { WithdrawalRow } from './repository';

/** `context` is that of the withdrawal's employment. */
export function serializeWithdrawal(
  row: WithdrawalRow,
  context: PayrollContext
): Withdrawal {
  const { destination } = row;
  const isBoleto = destination.kind === 'boleto';
  const upcomingDeductions = listUpcomingDeductions(row, context);
  return {
    id: row.id,
    type: row.type,
    status: row.status,
    currency: 'BRL',
    amountCents: row.amountCents,
    feeCents: row.feeCents,
    netCents: getNetPayout(row.amountCents, row.feeCents),
    authCode: row.authCode,
    failureCode: row.failureCode,
    createdAt: row.createdAt.toISOString(),
    processingAt: row.processingAt?.toISOString() ?? null,
    settledAt: row.settledAt?.toISOString() ?? null,
    employeeName: context.employment.employeeName,
    employerName: context.agreement.employerName,
    paySchedule: getPaySchedule(context),
    destination: isBoleto ? null : maskDestination(destination),
    billId: row.billId,
    payee: isBoleto ? destination.payee : null,
    boletoLine: isBoleto ? destination.line : null,
    entries: row.entries.map(normalizeCreatedAt),
    deductions: listPastDeductions(row),
    upcomingDeductions,
    nextDeduction: upcomingDeductions[0] ?? null,
    laterDeduction: upcomingDeductions[1],
    ...summarizeDebt([row], context),
  };
}

export function getPaySchedule({ agreement }: PayrollContext): PaySchedule {
  return {
    payrollCutoffDay: agreement.payrollCutoffDay,
    payDayOfMonth: agreement.payDayOfMonth,
  };
}

/** In a nested row, PostgreSQL writes a timestamp with the offset of its own time zone. */
export function normalizeCreatedAt<Row extends { createdAt: string }>(
  row: Row
): Row {
  return { ...row, createdAt: new Date(row.createdAt).toISOString() };
}
