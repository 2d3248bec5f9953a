import type { Queryable } from '../database/pool';
import type { PaymentOrder } from '../gateways/paymentGateway';

export interface QueuedPayment extends PaymentOrder {
  billId: string | null;
  employeePhone: string | null;
  /** Includes the current attempt. */
  attemptCount: number;
  createdAt: Date;
}

export interface Settlement {
  status: 'paid' | 'failed';
  payoutReference: string | null;
  authCode: string | null;
  settledAt: Date;
}

/** Marks due payments as processing and hides them from other workers for `leaseSeconds`. */
export async function claimDuePayments(
  database: Queryable,
  {
    limit,
    leaseSeconds,
    now,
  }: { limit: number; leaseSeconds: number; now: Date }
): Promise<QueuedPayment[]> {
  const { rows } = await database.query<QueuedPayment>(
    `WITH due AS MATERIALIZED (
       SELECT id FROM withdrawals
       WHERE next_attempt_at <= now()
       ORDER BY next_attempt_at LIMIT $1
       FOR UPDATE SKIP LOCKED
     )
     UPDATE withdrawals withdrawal
     SET status = 'processing', processing_at = coalesce(processing_at, $3),
         attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $2)
     FROM due, employments employment
     WHERE withdrawal.id = due.id AND employment.id = withdrawal.employment_id
     RETURNING withdrawal.id, amount_cents - fee_cents AS "amountCents", destination,
               employment.cpf AS "employeeCpf", employment.phone AS "employeePhone",
               bill_id AS "billId", attempt_count AS "attemptCount", created_at AS "createdAt"`,
    [limit, leaseSeconds, now]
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

/** Returns false if another worker has settled the payment first. */
export async function recordSettlement(
  database: Queryable,
  id: string,
  { status, payoutReference, authCode, settledAt }: Settlement
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'record-settlement',
    text: `
      UPDATE withdrawals
      SET status = $2, payout_reference = $3, auth_code = $4, settled_at = $5, next_attempt_at = NULL
      WHERE id = $1 AND status = 'processing'`,
    values: [id, status, payoutReference, authCode, settledAt],
  });
  return rowCount === 1;
}
