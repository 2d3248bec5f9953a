import type { Logger } from 'pino';
import type { Clock, ServerContext } from './context';
import { createApp } from './createApp';
import { createMetricsApp } from './createMetricsApp';
import { assertNoPendingMigrations, migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createHttpPaymentGateway } from './gateways/paymentGateway';
import { createHttpSmsGateway } from './gateways/smsGateway';
import { startHttpServer, type RunningServer } from './http/httpServer';
import { createLogger } from './logger';
import { parseServerSettings, type ServerSettings } from './settings';
import { startServer } from './startServer';

/** Inside the 30 s that docs/deployment.md asks a supervisor to allow. */
const SHUTDOWN_TIMEOUT_MS = 27_000;

/** Runs the configured roles until SIGTERM or SIGINT. */
export async function runServer(
  environment: NodeJS.ProcessEnv,
  clock: Clock
): Promise<void> {
  const settings = parseServerSettings(environment);
  const logger = createLogger(settings.LOG_LEVEL);
  if (settings.MIGRATE_ON_START)
    await migrateDatabase(settings.DATABASE_URL, logger);
  else await assertNoPendingMigrations(settings.DATABASE_URL, logger);

  const context = createContext(settings, logger, clock);
  const terminationSignal = waitForTerminationSignal();
  const metricsServer = await startMetricsServer(context, settings);
  const server = await startRoles(context, settings);
  logger.info(
    {
      roles: settings.SERVER_ROLES,
      metricsPort: metricsServer?.port,
      port: server.port,
    },
    'Server is listening'
  );

  await terminationSignal;
  logger.info('Server is stopping');
  setTimeout(() => {
    logger.error(`Server did not stop within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server.stop(), metricsServer?.stop()]);
  await context.pool.end();
}

function createContext(
  settings: ServerSettings,
  logger: Logger,
  clock: Clock
): ServerContext {
  return {
    logger,
    clock,
    pool: createPool(
      settings.DATABASE_URL,
      logger,
      settings.DATABASE_POOL_SIZE
    ),
    // Only the workers call it, and their role requires both settings.
    paymentGateway: createHttpPaymentGateway({
      url: settings.PAYMENT_GATEWAY_URL ?? '',
      apiKey: settings.PAYMENT_GATEWAY_API_KEY ?? '',
    }),
    smsGateway: createHttpSmsGateway({
      url: settings.SMS_GATEWAY_URL,
      apiKey: settings.SMS_GATEWAY_API_KEY,
    }),
  };
}

/** The listeners stay, because npm repeats a signal that the whole process group has received. */
function waitForTerminationSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function startMetricsServer(
  context: ServerContext,
  { METRICS_HOST: host, METRICS_PORT: port }: ServerSettings
): Promise<RunningServer | undefined> {
  if (port === undefined) return undefined;
  return startHttpServer(createMetricsApp(context), { host, port });
}

/** A process with neither API still listens, for the health routes. */
function startRoles(
  context: ServerContext,
  settings: ServerSettings
): Promise<RunningServer> {
  const app = createApp(context, {
    providerApiKey: settings.PROVIDER_API_KEY,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    minAppVersion: settings.MIN_APP_VERSION,
    apiNames: settings.SERVER_ROLES.filter((role) => role !== 'workers'),
  });
  const address = { host: settings.HOST, port: settings.PORT };
  return settings.SERVER_ROLES.includes('workers')
    ? startServer(app, context, address)
    : startHttpServer(app, address);
}
