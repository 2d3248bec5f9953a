import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/folego_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of the database `name` on the `DATABASE_URL` server. */
function buildDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the server's maintenance database. */
export async function runMaintenanceQuery(
  sql: string,
  values?: unknown[]
): Promise<QueryResult> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named database, empty or copied from `templateUrl`, and returns its address. */
export async function createTemporaryDatabase(
  templateUrl?: string
): Promise<string> {
  const name = `folego_tmp_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await createDatabase(name, template);
  return buildDatabaseUrl(name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    'SELECT FROM pg_database WHERE datname = $1',
    [name]
  );
  if (!rowCount) await createDatabase(name, 'template0');
}

async function createDatabase(name: string, template: string): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`
  );
}
