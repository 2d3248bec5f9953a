import {
  computeBalanceAmount,
  getMonth,
  planDeductions,
  type EmploymentSummary,
  type Withdrawal,
} from '@folego/core';
import type { PoolClient } from 'pg';
import {
  loadLinkedSnapshot,
  loadPayrollContext,
  type EmploymentSnapshot,
} from '../balances/snapshot';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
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
import { serializeWithdrawal } from './serialization';

/** The app reports a request as not sent after 45 s, and the insert can take the 30 s of a statement timeout. */
const ACCEPTANCE_TIMEOUT_MS = 15_000;

export interface WithdrawalTerms extends Pick<
  WithdrawalRow,
  'type' | 'amountCents' | 'feeCents' | 'destination'
> {
  billId?: string;
  /** At most one withdrawal that has not failed can have a given key. */
  singleUseBoletoKey?: string;
}

export interface Submission {
  idempotencyKey: string;
  /** The value of `performance.now()` when the request arrived. */
  receivedAtMs: number;
}

interface WithdrawalCommand extends Submission {
  /** The parsed request. A repeated key must come with an equal one. */
  request: { authorizationVersion?: string | number };
  /** Runs under the employment's lock. Refuses the request by throwing an `ApiError`. */
  authorizeWithdrawal(
    snapshot: EmploymentSnapshot,
    client: PoolClient
  ): Promise<WithdrawalTerms> | WithdrawalTerms;
}

/** The only way to create an advance or a bill payment. */
export function createWithdrawal(
  { pool, clock }: ServerContext,
  session: Session,
  command: WithdrawalCommand
): Promise<Withdrawal> {
  const { idempotencyKey: id, request } = command;
  const employment = requireLinkedEmployment(session);
  const requestHash = computeSha256(JSON.stringify(request));

  return runWithEmploymentLock(pool, employment, async (client) => {
    const now = clock.getTime();
    const storedHash = await selectRequestHash(client, id);
    if (storedHash) {
      const withdrawal = await findWithdrawal(client, session, id, now);
      if (withdrawal && storedHash.equals(requestHash)) return withdrawal;
      throw createIdempotencyConflict(id);
    }

    const snapshot = await loadLinkedSnapshot(client, session, now);
    const terms = await command.authorizeWithdrawal(snapshot, client);
    const row = buildRow(id, terms, snapshot.summary, now);
    assertNotTimedOut(command);
    const isInserted = await insertWithdrawal(client, {
      employerId: employment.employerId,
      requestHash,
      singleUseBoletoKey: terms.singleUseBoletoKey ?? null,
      authorizationVersion: request.authorizationVersion?.toString() ?? null,
      approvedBalance: computeBalanceAmount(snapshot.summary, terms.type),
      ...row,
    });
    // Another employment, under its own lock, has taken the key meanwhile.
    if (!isInserted) throw createIdempotencyConflict(id);
    return serializeWithdrawal(row, snapshot.summary);
  });
}

/** Finds a withdrawal of any employment that the account can use. */
export async function findWithdrawal(
  database: Queryable,
  session: Session,
  id: string,
  now: Date
): Promise<Withdrawal | undefined> {
  const row = await selectWithdrawal(database, session.accountId, id);
  return (
    row &&
    serializeWithdrawal(
      row,
      await loadPayrollContext(database, row.employmentId, now)
    )
  );
}

function buildRow(
  id: string,
  terms: WithdrawalTerms,
  summary: EmploymentSummary,
  now: Date
): WithdrawalRow {
  return {
    id,
    employmentId: summary.employment.id,
    type: terms.type,
    // The API gives a bill payment only the statuses processing, paid and failed.
    status: terms.type === 'billPayment' ? 'processing' : 'requested',
    amountCents: terms.amountCents,
    feeCents: terms.feeCents,
    ledgerTotalCents: 0,
    writtenOffCents: 0,
    requestMonth: getMonth(summary.today),
    paycheckParts: planDeductions(summary, terms.type, terms.amountCents)
      .filter(({ kind }) => kind === 'monthly')
      .map(({ month, amountCents }) => ({ month, amountCents })),
    destination: terms.destination,
    billId: terms.billId ?? null,
    authCode: null,
    failureCode: null,
    createdAt: now,
    processingAt: null,
    settledAt: null,
    runs: [],
    entries: [],
  };
}

function assertNotTimedOut({ receivedAtMs }: Submission): void {
  if (performance.now() - receivedAtMs <= ACCEPTANCE_TIMEOUT_MS) return;
  throw new ApiError(
    'SERVICE_UNAVAILABLE',
    `The request was not accepted within ${ACCEPTANCE_TIMEOUT_MS} ms; repeat it`
  );
}

function createIdempotencyConflict(idempotencyKey: string): ApiError {
  return new ApiError(
    'IDEMPOTENCY_CONFLICT',
    `Idempotency-Key ${idempotencyKey} belongs to a different request`
  );
}
