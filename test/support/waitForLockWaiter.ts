import { waitUntil } from './waitUntil';

/** Resolves once `waiterCount` connections to the server's database are waiting for a lock. */
export function waitForLockWaiter({ pool }, waiterCount = 1) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    );
    return rowCount >= waiterCount;
  });
}
