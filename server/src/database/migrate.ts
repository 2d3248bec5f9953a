import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Applies the pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
