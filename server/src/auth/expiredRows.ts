import type { ServerContext } from '../context';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

async function deleteExpiredRows({
  pool,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.getTime();
  await pool.query('DELETE FROM sms_codes WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM sessions WHERE refresh_expires_at <= $1', [
    now,
  ]);
  await pool.query('DELETE FROM ended_sessions WHERE expires_at <= $1', [now]);
  // The rate limiter reads the system clock.
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}

export function startExpiredRowCleanup(context: ServerContext) {
  let lastCleanup = Promise.resolve();
  const interval = setInterval(() => {
    lastCleanup = deleteExpiredRows(context).catch((error) =>
      context.logger.error({ error }, 'Deleting expired rows failed')
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    stop(): Promise<void> {
      clearInterval(interval);
      return lastCleanup;
    },
  };
}
