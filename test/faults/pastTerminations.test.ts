import { Client } from 'pg';
import { DATASET_TIME, fillDatabase } from '../../bench/fillDatabase';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { createPool } from '../../server/src/database/pool';
import { runEmployerTransaction } from '../../server/src/employers/employerTransaction';
import { createLogger } from '../../server/src/logger';
import { openRun } from '../../server/src/payroll/openRun';

let databaseUrl, context;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase(
    process.env.TEMPLATE_DATABASE_URL
  );
  // Unlike the pool, this client has no statement timeout.
  const client = new Client(databaseUrl);
  await client.connect();
  await fillDatabase(client, 1000, ['dataset.sql', 'terminations.sql']);
  await client.end();
  context = {
    pool: createPool(databaseUrl, createLogger('silent')),
    clock: { getTime: () => new Date(DATASET_TIME) },
  };
});
afterAll(async () => {
  await context.pool.end();
  await dropDatabase(databaseUrl);
});

/** Counts the rows and index entries that the open transaction has scanned. */
async function countScannedRows(client) {
  const { rows } = await client.query(
    `SELECT sum(pg_stat_get_xact_tuples_returned(oid))::bigint AS "rowCount"
     FROM pg_class WHERE relnamespace = 'public'::regnamespace`
  );
  return rows[0].rowCount;
}

test('with 300,000 past terminations, opening a 1,000-employee run scans under 50,000 rows', async () => {
  const rowCount = await runEmployerTransaction(
    context,
    '1',
    async (transaction) => {
      // The scans of a parallel worker would not be counted.
      await transaction.client.query(
        'SET LOCAL max_parallel_workers_per_gather = 0'
      );
      await openRun(transaction, 'run', { kind: 'monthly', month: '2027-09' });
      return countScannedRows(transaction.client);
    }
  );

  expect(rowCount).toBeGreaterThan(1000);
  expect(rowCount).toBeLessThan(50_000);
});
