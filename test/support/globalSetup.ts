import { createTemporaryDatabase } from '../../dev/database';
import { exitIfDatabaseUnusable } from '../../dev/databaseCheck';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createLogger } from '../../server/src/logger';
import dropTemplateDatabase from './globalTeardown';

/** Migrates one database, which each test server then copies. */
export default async function createTemplateDatabase() {
  await exitIfDatabaseUnusable();
  process.env.TEMPLATE_DATABASE_URL = await createTemporaryDatabase();
  try {
    await migrateDatabase(
      process.env.TEMPLATE_DATABASE_URL,
      createLogger('error')
    );
  } catch (error) {
    // Jest skips the teardown when the set-up fails.
    await dropTemplateDatabase();
    throw error;
  }
}
