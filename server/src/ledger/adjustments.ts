import { allocateCents, sumAmounts } from '@folego/core';
import type {
  Adjustment,
  AdjustmentRequest,
  Decision,
} from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { requireEmployment } from '../employers/employmentLookup';
import { ApiError } from '../errors/apiError';
import { createFieldError } from '../errors/fieldErrors';
import { assertSameBody } from '../errors/idempotency';
import {
  findAdjustment,
  insertAdjustment,
  markAdjustmentVoided,
  selectAdjustableWithdrawals,
  selectOppositeEntries,
  type AdjustableWithdrawal,
  type AdjustmentRow,
} from './adjustmentRepository';
import { appendEntries } from './appendEntries';
import { selectAdjustmentEntries } from './entryRepository';

export async function recordAdjustment(
  transaction: EmployerTransaction,
  externalId: string,
  request: AdjustmentRequest
): Promise<void> {
  const stored = await findAdjustment(transaction, externalId);
  if (stored)
    return assertSameBody(
      stored.request,
      request,
      `Adjustment "${externalId}"`
    );

  const employment = await requireEmployment(transaction, request.employmentId);
  const withdrawals = await selectAdjustableWithdrawals(
    transaction,
    employment.id,
    request.withdrawalId
  );
  if (request.withdrawalId) assertAdjustable(withdrawals[0], request);
  const parts = allocateCents(request.amountCents, withdrawals, (withdrawal) =>
    getAdjustableCents(withdrawal, request)
  );
  if (sumAmounts(parts) < request.amountCents) {
    const state = request.kind === 'refund' ? 'in credit' : 'outstanding';
    throw createLedgerConflict(
      'amountCents',
      `${request.amountCents} exceeds the ${sumAmounts(parts)} ${state}`
    );
  }

  const { kind } = request;
  const adjustmentId = await insertAdjustment(
    transaction,
    { externalId, employmentId: employment.id },
    request
  );
  await appendEntries(
    transaction,
    { adjustmentId, decision: request },
    parts.map(({ item, amountCents }) => ({
      withdrawalId: item.id,
      kind,
      amountCents: kind === 'refund' ? amountCents : -amountCents,
      writeOffId: kind === 'writeOff' ? adjustmentId : null,
    }))
  );
}

export async function voidAdjustment(
  transaction: EmployerTransaction,
  externalId: string,
  decision: Decision
): Promise<void> {
  const { id, voidDecision } = await requireAdjustment(transaction, externalId);
  if (voidDecision)
    return assertSameBody(
      voidDecision,
      decision,
      `The void of adjustment "${externalId}"`
    );

  const entries = await selectOppositeEntries(transaction, id);
  await appendEntries(transaction, { adjustmentId: id, decision }, entries);
  await markAdjustmentVoided(transaction, id, decision);
}

export async function loadAdjustment(
  transaction: EmployerTransaction,
  externalId: string
): Promise<Adjustment> {
  const { id, request, createdAt, voidedAt } = await requireAdjustment(
    transaction,
    externalId
  );
  return {
    id: externalId,
    ...request,
    currency: 'BRL',
    createdAt: createdAt.toISOString(),
    voidedAt: voidedAt?.toISOString() ?? null,
    entries: await selectAdjustmentEntries(transaction.client, id),
  };
}

export function createLedgerConflict(field: string, reason: string): ApiError {
  return createFieldError([{ field, reason }], 'LEDGER_CONFLICT');
}

async function requireAdjustment(
  transaction: EmployerTransaction,
  externalId: string
): Promise<AdjustmentRow> {
  const adjustment = await findAdjustment(transaction, externalId);
  if (adjustment) return adjustment;
  throw new ApiError(
    'NOT_FOUND',
    `The employer has no adjustment "${externalId}"`
  );
}

function assertAdjustable(
  withdrawal: AdjustableWithdrawal | undefined,
  { employmentId, withdrawalId }: AdjustmentRequest
): void {
  if (!withdrawal)
    throw new ApiError(
      'NOT_FOUND',
      `Employment "${employmentId}" has no withdrawal ${withdrawalId}`
    );
  if (!withdrawal.hasPayout)
    throw createLedgerConflict(
      'withdrawalId',
      'was not paid out; if it was, resolve it as paid first'
    );
}

function getAdjustableCents(
  { ledgerTotalCents }: AdjustableWithdrawal,
  { kind, withdrawalId }: AdjustmentRequest
): number {
  if (kind === 'refund') return -ledgerTotalCents;
  // Part of a Pix can come back after payroll has deducted all of it.
  if (kind === 'repayment' && withdrawalId) return Infinity;
  return ledgerTotalCents;
}
