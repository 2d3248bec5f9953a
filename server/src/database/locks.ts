// A withdrawal holds its employer's lock in shared mode, and a provider write holds it exclusively.
// An advisory lock queues its waiters in order; shared row locks would starve the provider.
import type { PoolClient } from 'pg';

const EMPLOYER_LOCK_NAMESPACE = 1;

/** Waits for the employer's withdrawals and provider writes, and blocks new ones until commit. */
export async function lockEmployer(
  client: PoolClient,
  employerId: number
): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock($1, $2)', [
    EMPLOYER_LOCK_NAMESPACE,
    employerId,
  ]);
}

/** Serializes the employment's withdrawals. Only later statements see what it waited for. */
export async function lockEmployment(
  client: PoolClient,
  employment: { id: string; employerId: number }
): Promise<void> {
  await client.query({
    name: 'lock-employment',
    text: `SELECT FROM pg_advisory_xact_lock_shared($1, $2), employments
           WHERE id = $3 FOR NO KEY UPDATE OF employments`,
    values: [EMPLOYER_LOCK_NAMESPACE, employment.employerId, employment.id],
  });
}
