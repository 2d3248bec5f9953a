import { migrateDatabase } from './database/migrate';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';
import { parseMigrationSettings } from './settings';

async function runMigrations(): Promise<void> {
  const { DATABASE_URL } = parseMigrationSettings(process.env);
  await migrateDatabase(DATABASE_URL, createLogger());
}

runMigrations().catch(exitWithError);
