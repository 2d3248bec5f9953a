import {
  getNetPayout,
  listUpcomingDeductions,
  sumAmounts,
  type EmploymentSummary,
  type Withdrawal,
  type WithdrawalEntry,
} from '@folego/core';
import type { EmploymentSnapshot } from '../balances/snapshot';
import { maskDestination } from '../destinations/destinations';
import type { WithdrawalRow } from './repository';

/** Omits a row whose employment is not in `snapshots`: the account has just lost access to it. */
export function serializeWithdrawals(
  rows: WithdrawalRow[],
  snapshots: EmploymentSnapshot[]
): Withdrawal[] {
  return rows.flatMap((row) => {
    const snapshot = snapshots.find(
      ({ summary }) => summary.employment.id === row.employmentId
    );
    return snapshot ? serializeWithdrawal(row, snapshot.summary) : [];
  });
}

/** `summary` is that of the withdrawal's employment. */
export function serializeWithdrawal(
  row: WithdrawalRow,
  summary: EmploymentSummary
): Withdrawal {
  const { destination } = row;
  const isBoleto = destination.kind === 'boleto';
  const deductions = row.runs.flatMap(({ kind, month, deductedCents }) =>
    deductedCents ? [{ kind, month, amountCents: deductedCents }] : []
  );
  const [nextDeduction = null, laterDeduction] = listUpcomingDeductions(
    buildEntry(row, sumAmounts(deductions)),
    summary,
    summary.employment.status
  );
  return {
    id: row.id,
    type: row.type,
    status: row.status,
    currency: 'BRL',
    amountCents: row.amountCents,
    feeCents: row.feeCents,
    netCents: getNetPayout(row.amountCents, row.feeCents),
    authCode: row.authCode,
    failureCode: row.status === 'failed' ? 'PROVIDER_REJECTED' : null,
    createdAt: row.createdAt,
    processingAt: row.processingAt,
    settledAt: row.settledAt,
    employerName: summary.agreement.employerName,
    destination: isBoleto ? null : maskDestination(destination),
    billId: row.billId,
    payee: isBoleto ? destination.payee : null,
    boletoLine: isBoleto ? destination.line : null,
    deductions,
    nextDeduction,
    laterDeduction,
  };
}

function buildEntry(
  row: WithdrawalRow,
  deductedCents: number
): WithdrawalEntry {
  const { type, status, amountCents, requestMonth, payrollMonth } = row;
  const run = row.runs.find((candidate) => candidate.deductedCents === null);
  return {
    type,
    amountCents,
    requestMonth,
    payrollMonth,
    outstandingCents: status === 'failed' ? 0 : amountCents - deductedCents,
    openRun: run
      ? { kind: run.kind, month: run.month, amountCents: run.frozenCents }
      : null,
  };
}
