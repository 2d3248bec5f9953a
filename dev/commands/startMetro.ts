import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';

const READY_MESSAGE = 'Dev server ready';
const READY_TIMEOUT_MS = 15_000;

/**
 * Resolves after Metro's long banner, so that later output stays on screen. A failure does not reject:
 * the preview works without Metro. concurrently passes SIGINT and SIGTERM to the whole process tree.
 */
export async function startMetro(): Promise<{ exit: Promise<unknown> }> {
  const { commands, result } = concurrently([
    { name: 'metro', command: 'npm run --silent dev:metro' },
  ]);
  const exit = result.catch(() =>
    console.log('Metro has stopped. Only the phone app needs it.')
  );
  const ready = new Promise<void>((resolve) => {
    commands[0]?.stdout.subscribe((output) => {
      if (output.includes(READY_MESSAGE)) resolve();
    });
  });
  await Promise.race([ready, exit, sleep(READY_TIMEOUT_MS)]);
  return { exit };
}
