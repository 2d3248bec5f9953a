// A withdrawal holds its employer's lock in shared mode, and a provider write holds it exclusively.
// An advisory lock queues its waiters in order; shared row locks would starve the provider.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import { LOCK_TIMEOUT_MS, runInTransaction } from '../database/pool';
import { ApiError } from '../errors/apiError';

const EMPLOYER_LOCK_NAMESPACE = 1;
const RETRY_INTERVAL_MS = 200;

interface EmploymentIds {
  id: string;
  employerId: number;
}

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

/**
 * Runs `callback` in a transaction that excludes the employment's other withdrawals. It waits for a
 * provider write without holding a connection, so one employer's long run cannot exhaust the pool.
 */
export async function runWithEmploymentLock<Result extends object>(
  pool: Pool,
  employment: EmploymentIds,
  callback: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  const deadline = performance.now() + LOCK_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = await runInTransaction(pool, async (client) =>
      (await tryLockEmployment(client, employment)) ? callback(client) : null
    );
    if (result) return result;
    await sleep(RETRY_INTERVAL_MS);
  }
  throw new ApiError(
    'SERVICE_UNAVAILABLE',
    "The employer's payroll data is being updated; repeat the request"
  );
}

/** Returns false during a provider write. Only later statements see a withdrawal that it waited for. */
async function tryLockEmployment(
  client: PoolClient,
  employment: EmploymentIds
): Promise<boolean> {
  const { rowCount } = await client.query({
    name: 'try-lock-employment',
    text: `SELECT FROM pg_try_advisory_xact_lock_shared($1, $2) has_employer_lock, employments
           WHERE has_employer_lock AND id = $3 FOR NO KEY UPDATE OF employments`,
    values: [EMPLOYER_LOCK_NAMESPACE, employment.employerId, employment.id],
  });
  return rowCount === 1;
}
