import type { Pool } from 'pg';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createPool } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
} from '../database';
import { seedIfNeeded } from './devServer';
import { createClockTable } from './storedClock';

const logger = createLogger('error');

/** Creates, migrates and seeds the database, skipping the steps that are already done. */
export async function prepareDemoDatabase(databaseUrl: string): Promise<void> {
  await claimDatabase(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  await seedIfNeeded(databaseUrl);
}

export async function resetDemoDatabase(databaseUrl: string): Promise<void> {
  await claimDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
  await prepareDemoDatabase(databaseUrl);
}

/** Marks a missing or empty database as the demo's. Any other one is never seeded or dropped. */
async function claimDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl, logger, 1);
  try {
    if (await hasUnrelatedTables(pool)) {
      throw new Error(
        `Database "${getDatabaseName(databaseUrl)}" has tables that the dev server did not create. Set DATABASE_URL to a new database name.`
      );
    }
    await createClockTable(pool);
  } finally {
    await pool.end();
  }
}

async function hasUnrelatedTables(pool: Pool): Promise<boolean> {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_tables WHERE schemaname !~ '^(pg_|information_schema$)' AND to_regclass('dev_clock') IS NULL"
  );
  return Boolean(rowCount);
}
