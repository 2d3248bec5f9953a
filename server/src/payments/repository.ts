import type {
  FailureCode,
  WithdrawalStatus,
  WithdrawalType,
} from '@folego/core';
import type { PoolClient } from 'pg';
import type { Queryable } from '../database/pool';
import type { Destination } from '../destinations/destinations';

/** Each has its own worker, so that boletos that hang at the gateway delay no advance. */
export type PaymentQueue = 'advances' | 'boletos';

interface Payment {
  id: string;
  employerId: number;
  amountCents: number;
  feeCents: number;
  createdAt: Date;
}

export interface QueuedPayment extends Payment {
  employeeCpf: string;
  destination: Destination;
  /** Includes the current attempt. */
  attemptCount: number;
}

export interface LockedPayment extends Payment {
  type: WithdrawalType;
  status: WithdrawalStatus;
  failureCode: FailureCode | null;
  billId: string | null;
  employeePhone: string | null;
}

const PAYMENT_COLUMNS = `
  withdrawal.id, withdrawal.employer_id AS "employerId", amount_cents AS "amountCents",
  fee_cents AS "feeCents", created_at AS "createdAt"`;

/** Marks due payments as processing and hides them from other workers for `leaseSeconds`. */
export async function claimDuePayments(
  database: Queryable,
  claim: { queue: PaymentQueue; limit: number; leaseSeconds: number; now: Date }
): Promise<QueuedPayment[]> {
  const { rows } = await database.query<QueuedPayment>(
    `WITH due AS MATERIALIZED (
       SELECT id FROM withdrawals
       WHERE (type = 'billPayment') = $1 AND next_attempt_at <= now()
       ORDER BY next_attempt_at LIMIT $2
       FOR UPDATE SKIP LOCKED
     )
     UPDATE withdrawals withdrawal
     SET status = 'processing', processing_at = coalesce(processing_at, $4),
         attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $3)
     FROM due, employments employment
     WHERE withdrawal.id = due.id AND employment.id = withdrawal.employment_id
     RETURNING ${PAYMENT_COLUMNS}, destination, employment.cpf AS "employeeCpf",
               attempt_count AS "attemptCount"`,
    [claim.queue === 'boletos', claim.limit, claim.leaseSeconds, claim.now]
  );
  return rows;
}

export async function scheduleRetry(
  database: Queryable,
  id: string,
  delaySeconds: number
): Promise<void> {
  await database.query(
    `UPDATE withdrawals SET next_attempt_at = now() + make_interval(secs => $2)
     WHERE id = $1 AND status = 'processing'`,
    [id, delaySeconds]
  );
}

export async function removeFromQueue(
  database: Queryable,
  id: string
): Promise<void> {
  await database.query(
    'UPDATE withdrawals SET next_attempt_at = NULL WHERE id = $1',
    [id]
  );
}

export async function lockPayment(
  client: PoolClient,
  employerId: number,
  id: string
): Promise<LockedPayment | undefined> {
  const { rows } = await client.query<LockedPayment>({
    name: 'lock-payment',
    text: `
      SELECT ${PAYMENT_COLUMNS}, type, withdrawal.status, failure_code AS "failureCode",
             bill_id AS "billId", employment.phone AS "employeePhone"
      FROM withdrawals withdrawal
      JOIN employments employment ON employment.id = withdrawal.employment_id
      WHERE withdrawal.employer_id = $1 AND withdrawal.id = $2
      FOR NO KEY UPDATE OF withdrawal`,
    values: [employerId, id],
  });
  return rows[0];
}

/** A correction without a `reference` keeps the one of the payment that it restores. */
export async function markPaid(
  client: PoolClient,
  id: string,
  payout: { reference: string | null; authCode: string; settledAt: Date }
): Promise<void> {
  await client.query({
    name: 'mark-paid',
    text: `
      UPDATE withdrawals
      SET status = 'paid', failure_code = NULL, was_corrected = was_corrected OR status = 'failed',
          payout_reference = coalesce($2, payout_reference), auth_code = coalesce(auth_code, $3),
          settled_at = $4, revised_at = CASE WHEN settled_at IS NOT NULL THEN $4::timestamptz END,
          next_attempt_at = NULL
      WHERE id = $1`,
    values: [id, payout.reference, payout.authCode, payout.settledAt],
  });
}

/** A returned payment keeps the time at which it was paid. */
export async function markFailed(
  client: PoolClient,
  id: string,
  failureCode: FailureCode,
  now: Date
): Promise<void> {
  await client.query(
    `UPDATE withdrawals
     SET status = 'failed', failure_code = $2, settled_at = coalesce(settled_at, $3),
         revised_at = CASE WHEN settled_at IS NOT NULL THEN $3 END, next_attempt_at = NULL
     WHERE id = $1`,
    [id, failureCode, now]
  );
}
