import { DATABASE_URL, getDatabaseName } from '../database';
import { exitIfDatabaseUnusable } from '../databaseCheck';
import { resetDemoDatabase } from '../server/demoDatabase';
import { runCommand } from './lifecycle';

runCommand(async () => {
  await exitIfDatabaseUnusable();
  await resetDemoDatabase(DATABASE_URL);
  console.log(
    `Database "${getDatabaseName(DATABASE_URL)}" holds the initial demo data again.`
  );
});
