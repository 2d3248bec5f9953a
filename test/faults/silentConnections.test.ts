import { startDatabaseProxy } from '../access/databaseProxy';
import { setUpProductionEnvironment } from '../access/productionEnvironment';
import { createSalesperson } from '../access/realDateFactories';
import { createHttpClient, requireSuccess } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';

const environment = setUpProductionEnvironment();

describe("when a worker process's database connections go silent", () => {
  let proxy, workerServer, advance, healthStatuses;

  beforeAll(async () => {
    proxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
    workerServer = await environment.startServer({
      SERVER_ROLES: 'workers',
      DATABASE_URL: proxy.databaseUrl,
    });
    const employee = await createSalesperson(
      await environment.startServer({
        SERVER_ROLES: 'employee-api,provider-api',
      })
    );
    // Concurrent requests make the pool open all of its connections.
    await requestHealthConcurrently();

    proxy.silenceConnections();
    const { id } = await requireSuccess(
      employee.requestAdvance({ type: 'commission' })
    );
    healthStatuses = await requestHealthConcurrently();
    await waitUntil(() => environment.gateways.payment.payments.length, 60_000);
    advance = await employee.waitUntilSettled(id);
  });
  afterAll(() => proxy.stop());

  function requestHealthConcurrently() {
    const http = createHttpClient(workerServer.url);
    return Promise.all(
      Array.from({ length: 20 }, async () => (await http.get('/health')).status)
    );
  }

  test('payouts resume without a restart', () => {
    expect(advance.status).toBe('paid');
  });

  test('/health gives 503 meanwhile', () => {
    expect(healthStatuses).toContain(503);
  });

  test('the worker logs the failure', () => {
    expect(workerServer.output).toContain('Claiming jobs failed');
  });
});
