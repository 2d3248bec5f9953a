import { getMonth, getPayrollMonth, type Withdrawal } from '@folego/core';
import type { PoolClient } from 'pg';
import {
  loadAllSnapshots,
  loadLinkedSnapshot,
  type EmploymentSnapshot,
} from '../balances/snapshot';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/errors';
import { runWithEmploymentLock } from '../employers/locks';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import { requireLinkedEmployment, type Session } from '../sessions/session';
import {
  insertWithdrawal,
  selectRequestHash,
  selectWithdrawal,
  type WithdrawalRow,
} from './repository';
import { serializeWithdrawal, serializeWithdrawals } from './serialization';

export interface WithdrawalTerms extends Pick<
  WithdrawalRow,
  'type' | 'amountCents' | 'feeCents' | 'destination'
> {
  billId?: string;
  /** At most one withdrawal that has not failed can have a given key. */
  singleUseBoletoKey?: string;
}

export interface WithdrawalCommand {
  idempotencyKey: string;
  /** The parsed request. A repeated key must come with an equal one. */
  request: object;
  /** Runs under the employment's lock. Refuses the request by throwing an `ApiError`. */
  authorizeWithdrawal(
    snapshot: EmploymentSnapshot,
    client: PoolClient
  ): Promise<WithdrawalTerms> | WithdrawalTerms;
}

/** The only way to create an advance or a bill payment. */
export async function createWithdrawal(
  context: ServerContext,
  session: Session,
  command: WithdrawalCommand
): Promise<Withdrawal> {
  const { idempotencyKey } = command;
  const requestHash = computeSha256(JSON.stringify(command.request));
  try {
    return await acceptWithdrawal(context, session, command, requestHash);
  } catch (error) {
    // A repeated key always arrives here: the rules refuse it, or else the primary key does.
    if (!(error instanceof ApiError) && !isUniqueViolation(error)) throw error;
    const storedHash = await selectRequestHash(context.pool, idempotencyKey);
    if (!storedHash) throw error;

    const withdrawal = await findWithdrawal(context, session, idempotencyKey);
    if (withdrawal && storedHash.equals(requestHash)) return withdrawal;
    throw new ApiError(
      'IDEMPOTENCY_CONFLICT',
      `Idempotency-Key ${idempotencyKey} belongs to a different request`
    );
  }
}

async function acceptWithdrawal(
  { pool, clock }: ServerContext,
  session: Session,
  command: WithdrawalCommand,
  requestHash: Buffer
): Promise<Withdrawal> {
  const employment = requireLinkedEmployment(session);
  return runWithEmploymentLock(pool, employment, async (client) => {
    const now = clock.getTime();
    const snapshot = await loadLinkedSnapshot(client, session, now);
    const terms = await command.authorizeWithdrawal(snapshot, client);

    const { summary } = snapshot;
    const row: WithdrawalRow = {
      id: command.idempotencyKey,
      employmentId: employment.id,
      type: terms.type,
      status: terms.type === 'billPayment' ? 'processing' : 'requested',
      amountCents: terms.amountCents,
      feeCents: terms.feeCents,
      requestMonth: getMonth(summary.today),
      payrollMonth:
        terms.type === 'thirteenth' ? null : getPayrollMonth(summary),
      destination: terms.destination,
      billId: terms.billId ?? null,
      authCode: null,
      createdAt: now.toISOString(),
      processingAt: null,
      settledAt: null,
      runs: [],
    };
    const singleUseBoletoKey = terms.singleUseBoletoKey ?? null;
    await insertWithdrawal(client, row, { requestHash, singleUseBoletoKey });
    return serializeWithdrawal(row, summary);
  });
}

/** Finds a withdrawal of any employment that the account can use. */
export async function findWithdrawal(
  { pool, clock }: ServerContext,
  session: Session,
  id: string
): Promise<Withdrawal | undefined> {
  const row = await selectWithdrawal(pool, session, id);
  if (!row) return undefined;
  const snapshots = await loadAllSnapshots(pool, session, clock.getTime());
  return serializeWithdrawals([row], snapshots)[0];
}
