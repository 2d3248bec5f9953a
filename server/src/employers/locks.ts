// The SQL functions are defined in migrations/1799400000005_locks.sql.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import { LOCK_TIMEOUT_MS, runInTransaction } from '../database/pool';
import { ApiError } from '../errors/apiError';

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
  await client.query('SELECT lock_employer($1)', [employerId]);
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
  const { rows } = await client.query<{ isLocked: boolean }>({
    name: 'try-lock-employment',
    text: 'SELECT try_lock_employment($1, $2) AS "isLocked"',
    values: [employment.employerId, employment.id],
  });
  return rows[0]!.isLocked;
}
