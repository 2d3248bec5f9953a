import { once } from 'node:events';
import type { ServerContext } from './context';
import { createApp } from './createApp';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createHttpPaymentGateway } from './gateways/paymentGateway';
import { createHttpSmsGateway } from './gateways/smsGateway';
import { createLogger } from './logger';
import { parseSettings } from './settings';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger();
  await migrateDatabase(settings.DATABASE_URL, logger);

  const context: ServerContext = {
    logger,
    pool: createPool(
      settings.DATABASE_URL,
      logger,
      settings.DATABASE_POOL_SIZE
    ),
    clock: { getTime: () => new Date() },
    paymentGateway: createHttpPaymentGateway({
      url: settings.PAYMENT_GATEWAY_URL,
      apiKey: settings.PAYMENT_GATEWAY_API_KEY,
    }),
    smsGateway: createHttpSmsGateway({
      url: settings.SMS_GATEWAY_URL,
      apiKey: settings.SMS_GATEWAY_API_KEY,
    }),
  };
  const app = createApp(context, {
    providerApiKey: settings.PROVIDER_API_KEY,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  });
  const terminationSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const server = await startServer(app, context, {
    host: settings.HOST,
    port: settings.PORT,
  });
  logger.info({ port: server.port }, 'Server is listening');

  await terminationSignal;
  logger.info('Server is stopping');
  await server.stop();
  await context.pool.end();
}

runServer().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
