import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { createAdjustableClock } from '../../dev/standIns/adjustableClock';
import { createPaymentGatewayStandIn } from '../../dev/standIns/paymentGateway';
import { createApp } from '../../server/src/createApp';
import { createPool } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import { PROVIDER_API_KEY } from '../support/testServer';

/**
 * Calls `callback` with the real server on a new database. Its workers do not poll, so that the
 * history, not timing, decides when each payment settles.
 */
export async function runWithWorkerlessServer(callback) {
  const databaseUrl = await createTemporaryDatabase(
    process.env.TEMPLATE_DATABASE_URL
  );
  const logger = createLogger('error');
  const context = {
    logger,
    pool: createPool(databaseUrl, logger, 6),
    clock: createAdjustableClock(),
    paymentGateway: createPaymentGatewayStandIn(),
  };
  const settings = { providerApiKey: PROVIDER_API_KEY, trustedProxyCount: 0 };
  const listener = createApp(context, settings).listen(0, '127.0.0.1');
  try {
    await once(listener, 'listening');
    await callback({
      ...context,
      url: `http://127.0.0.1:${listener.address().port}`,
    });
  } finally {
    await once(listener.close(), 'close');
    await context.pool.end();
    await dropDatabase(databaseUrl);
  }
}
