import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

const RUNNER_OPTIONS = {
  dir: path.join(__dirname, '../../migrations'),
  direction: 'up',
  migrationsTable: 'migrations',
  // Instances that start together wait for each other.
  advisoryLockMode: 'wait',
} as const;

/** Applies the pending migrations. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  const migrations = await runner({
    ...RUNNER_OPTIONS,
    databaseUrl,
    log: (message) => logger.debug(message),
  });
  const appliedMigrations = migrations.map(({ name }) => name);
  logger.info({ appliedMigrations }, 'Database is up to date');
}

export async function assertNoPendingMigrations(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  const migrations = await runner({
    ...RUNNER_OPTIONS,
    databaseUrl,
    dryRun: true,
    log: (message) => logger.debug(message),
  });
  if (migrations.length === 0) return;
  const names = migrations.map(({ name }) => name).join(', ');
  throw new Error(`Run "npm run migrate" first. Pending migrations: ${names}`);
}
