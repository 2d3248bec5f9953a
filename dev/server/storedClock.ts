// dev_clock has one row, written when the seed completes.
import type { Pool } from 'pg';
import type { DevContext } from './createDevApp';
import { startPolling } from './polling';

export async function createClockTable(pool: Pool): Promise<void> {
  await pool.query(
    'CREATE TABLE IF NOT EXISTS dev_clock (stored_time timestamptz NOT NULL)'
  );
}

export async function findStoredTime(pool: Pool): Promise<Date | undefined> {
  const { rows } = await pool.query<{ storedTime: Date }>(
    'SELECT stored_time AS "storedTime" FROM dev_clock'
  );
  return rows[0]?.storedTime;
}

export async function insertStoredTime(
  pool: Pool,
  time: string
): Promise<void> {
  await pool.query('INSERT INTO dev_clock VALUES ($1)', [time]);
}

/** Resumes `clock` from the stored time, and keeps saving it until the returned function is called. */
export async function startClockSync({
  pool,
  clock,
  logger,
}: DevContext): Promise<() => Promise<void>> {
  let lastStoredTime: Date | undefined;

  async function syncClock(): Promise<void> {
    const time = clock.getTime();
    const { rowCount } = await pool.query(
      'UPDATE dev_clock SET stored_time = $1 WHERE stored_time = $2',
      [time, lastStoredTime]
    );
    if (rowCount) {
      lastStoredTime = time;
      return;
    }
    // The row was written by an earlier process, or by a reset while this one runs.
    lastStoredTime = await findStoredTime(pool);
    if (lastStoredTime) clock.setTime(lastStoredTime);
  }

  const stopPolling = await startPolling(syncClock, logger);
  return async () => {
    await stopPolling();
    await syncClock();
  };
}
