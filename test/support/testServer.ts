import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import {
  createAdjustableClock,
  DEMO_START_TIME,
} from '../../dev/standIns/adjustableClock';
import { createPaymentGatewayStandIn } from '../../dev/standIns/paymentGateway';
import { createSmsGatewayStandIn } from '../../dev/standIns/smsGateway';
import { createApp } from '../../server/src/createApp';
import { createPool } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/startServer';

export const PROVIDER_API_KEY =
  'test-provider-api-key-of-32-or-more-characters';

function copyTemplateDatabase() {
  return createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
}

/**
 * Starts the real app on a new database, with stand-ins for the clock and gateways.
 * The default `serveApp` also runs the workers.
 */
export async function startTestServer(
  serveApp = startServer,
  createDatabase = copyTemplateDatabase
) {
  const databaseUrl = await createDatabase();
  const logger = createLogger('error');
  const clock = createAdjustableClock();
  const context = {
    logger,
    pool: createPool(databaseUrl, logger, 6),
    clock,
    paymentGateway: createPaymentGatewayStandIn(0, clock),
    smsGateway: createSmsGatewayStandIn(),
  };
  const app = createApp(context, {
    providerApiKey: PROVIDER_API_KEY,
    trustedProxyCount: 0,
  });
  const server = await serveApp(app, context, {
    host: '127.0.0.1',
    port: 0,
  });

  return {
    ...context,
    databaseUrl,
    url: `http://127.0.0.1:${server.port}`,
    async stop() {
      await server.stop();
      await context.pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}

/**
 * Runs one server for the calling test file. The result is filled in before the first test, and
 * each test starts on 2027-09-10 at 09:41 in São Paulo with payments accepted.
 */
export function setUpTestServer(createDatabase = copyTemplateDatabase) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(startServer, createDatabase));
  });
  beforeEach(() => {
    server.clock.setTime(DEMO_START_TIME);
    server.paymentGateway.mode = 'accepting';
  });
  afterAll(() => server.stop());
  return server;
}
