import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { createTemporaryDatabase } from '../../dev/database';
import { setUpTestServer } from './testServer';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../server/migrations');
const RELEASED_MIGRATION_COUNT = 5;

/** Like `setUpTestServer`, on a database of version 1.0 that `insertRows(client)` fills before it is migrated. */
export function setUpMigratedServer(insertRows) {
  return setUpTestServer(async () => {
    const migrations = readdirSync(MIGRATIONS_DIRECTORY)
      .sort()
      .map((name) =>
        readFileSync(path.join(MIGRATIONS_DIRECTORY, name), 'utf8')
      );
    const databaseUrl = await createTemporaryDatabase();
    const client = new Client(databaseUrl);
    await client.connect();
    try {
      await client.query(
        migrations.slice(0, RELEASED_MIGRATION_COUNT).join('')
      );
      await insertRows(client);
      await client.query(migrations.slice(RELEASED_MIGRATION_COUNT).join(''));
    } finally {
      await client.end();
    }
    return databaseUrl;
  });
}
