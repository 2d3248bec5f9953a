import { createEmployee } from '../support/factories';
import { createHttpClient, requireSuccess } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';
import { startDatabaseProxy } from './databaseProxy';
import { setUpProductionEnvironment } from './productionEnvironment';
import { createSalesperson } from './realDateFactories';

const environment = setUpProductionEnvironment();

function startServer(settingOverrides) {
  return environment.startServer({ METRICS_PORT: '0', ...settingOverrides });
}

/** Maps each series, written with its labels, to its value. */
async function readMetrics(server) {
  const [, port] = server.output.match(/"metricsPort":(\d+)/);
  const { text } = await createHttpClient(`http://127.0.0.1:${port}`)
    .get('/metrics')
    .timeout(10_000);
  return Object.fromEntries(
    [...text.matchAll(/^(\w\S*) (\S+)$/gm)].map(([, series, value]) => [
      series,
      Number(value),
    ])
  );
}

test('the public port serves no metrics', async () => {
  const { url } = await startServer();

  expect((await createHttpClient(url).get('/metrics')).status).toBe(404);
});

test('request durations are labelled by route pattern', async () => {
  const server = await startServer();
  const http = createHttpClient(server.url);

  await Promise.all(
    ['/advances/1', '/advances/2', '/12345678909'].map((path) => http.get(path))
  );

  expect(await readMetrics(server)).toMatchObject({
    'folego_http_request_duration_seconds_count{method="GET",route="/advances/:id",status="401"}': 2,
    'folego_http_request_duration_seconds_count{method="GET",route="unmatched",status="404"}': 1,
  });
});

test('a request whose client gave up is counted as aborted', async () => {
  const server = await startServer();
  const series =
    'folego_http_request_duration_seconds_count{method="POST",route="/auth/login",status="aborted"}';

  // The announced body never arrives.
  await createHttpClient(server.url)
    .post('/auth/login')
    .type('json')
    .set('Content-Length', '2')
    .timeout(500)
    .catch(() => {});

  expect(await waitUntil(async () => (await readMetrics(server))[series])).toBe(
    1
  );
});

test.each(['advances', 'boletos', 'sms'])(
  'the %s worker reports the time of its last pass',
  async (worker) => {
    const startSeconds = Date.now() / 1000;
    const server = await startServer();

    const series = `folego_worker_last_pass_timestamp_seconds{worker="${worker}"}`;
    const passSeconds = await waitUntil(
      async () => (await readMetrics(server))[series]
    );

    expect(passSeconds).toBeGreaterThan(startSeconds);
  }
);

test('requests beyond the pool size are counted as waits', async () => {
  const server = await startServer({ DATABASE_POOL_SIZE: '2' });
  const http = createHttpClient(server.url);

  await Promise.all(Array.from({ length: 50 }, () => http.get('/health')));

  const metrics = await readMetrics(server);
  expect(metrics.folego_database_pool_waits_total).toBeGreaterThan(0);
});

test('of two unsettled withdrawals, the one requested 11 minutes ago is overdue', async () => {
  environment.gateways.payment.chooseBehavior = () => ({ outcome: 'pending' });
  const server = await startServer();
  const employee = await createSalesperson(server);
  const requestAdvance = () =>
    requireSuccess(employee.requestAdvance({ type: 'commission' }));
  const [{ id }] = await Promise.all([requestAdvance(), requestAdvance()]);

  await environment.pool.query(
    "UPDATE withdrawals SET created_at = now() - interval '11 minutes' WHERE id = $1",
    [id]
  );

  expect(await readMetrics(server)).toMatchObject({
    folego_payment_queue_depth: 2,
    folego_overdue_payments: 1,
    folego_oldest_processing_payment_age_seconds: expect.closeTo(660, -2),
  });
});

test('an employer with no batch for 8 days is stale unless every employment has ended', async () => {
  const server = await startServer();
  const [activeEmployee, formerEmployee] = await Promise.all([
    createEmployee(server),
    createEmployee(server),
    createEmployee(server),
  ]);
  await formerEmployee.updateEmployment({ status: 'terminated' });

  await environment.pool.query(
    "UPDATE employers SET last_batch_at = now() - interval '8 days' WHERE external_id = ANY($1)",
    [[activeEmployee.employer.id, formerEmployee.employer.id]]
  );

  expect((await readMetrics(server)).folego_stale_employers).toBe(1);
});

test('with the database unreachable, only its own gauges are NaN', async () => {
  const proxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
  const server = await startServer({ DATABASE_URL: proxy.databaseUrl });

  await proxy.stop();

  const metrics = await readMetrics(server);
  expect(metrics.folego_payment_queue_depth).toBeNaN();
  expect(metrics.process_resident_memory_bytes).toBeGreaterThan(0);
});

test("with the database silent, a scrape answers within Prometheus' default timeout", async () => {
  const proxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
  const server = await startServer({
    DATABASE_URL: proxy.databaseUrl,
    SERVER_ROLES: 'employee-api',
  });
  // Opens the connection that the next scrape uses.
  await readMetrics(server);

  proxy.silenceConnections();
  const metrics = await readMetrics(server).finally(proxy.stop);

  expect(metrics.folego_payment_queue_depth).toBeNaN();
});
