import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

const POLL_INTERVAL_MS = 250;

/**
 * Runs `task` once, then repeats it until the returned function is called. A failed repetition is
 * only logged, because `dev:reset` drops the database under a running server.
 */
export async function startPolling(
  task: () => Promise<void>,
  logger: Logger
): Promise<() => Promise<void>> {
  let isStopping = false;

  async function runLoop(): Promise<void> {
    while (!isStopping) {
      await sleep(POLL_INTERVAL_MS);
      await task().catch((error) =>
        logger.warn({ error }, `${task.name} failed`)
      );
    }
  }

  await task();
  const loop = runLoop();
  return () => {
    isStopping = true;
    return loop;
  };
}
