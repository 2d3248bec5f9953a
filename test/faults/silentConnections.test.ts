import { createPool, runInTransaction } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import { startDatabaseProxy } from '../access/databaseProxy';
import { setUpProductionEnvironment } from '../access/productionEnvironment';
import { createSalesperson } from '../access/realDateFactories';
import { requireSuccess } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';

const environment = setUpProductionEnvironment();
let proxy;

beforeEach(async () => {
  proxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
});
afterEach(() => proxy.stop());

test("after a worker's connections go silent, payouts resume once it has logged the timeout", async () => {
  const workerServer = await environment.startServer({
    SERVER_ROLES: 'workers',
    DATABASE_URL: proxy.databaseUrl,
    // The workers fill so small a pool, so none of them can open a new connection.
    DATABASE_POOL_SIZE: '2',
  });
  const employee = await createSalesperson(
    await environment.startServer({ SERVER_ROLES: 'employee-api,provider-api' })
  );

  proxy.silenceConnections();
  const { id } = await requireSuccess(
    employee.requestAdvance({ type: 'commission' })
  );
  await waitUntil(
    () => workerServer.output.includes('Query read timeout'),
    40_000
  );

  expect((await employee.waitUntilSettled(id)).status).toBe('paid');
});

test('a connection that goes silent in a transaction is discarded after one timeout', async () => {
  const pool = createPool(proxy.databaseUrl, createLogger('silent'));

  const transaction = runInTransaction(pool, (client) => {
    proxy.silenceConnections();
    return client.query('SELECT 1');
  });

  await expect(transaction).rejects.toThrow('Query read timeout');
  expect(pool.totalCount).toBe(0);
}, 45_000);
