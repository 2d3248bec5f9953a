import { createPool } from '../../server/src/database/pool';
import type { SmsMessage } from '../../server/src/gateways/smsGateway';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/startServer';
import { seedDemoData } from '../demo/seed';
import { LOOPBACK_HOST } from '../settings';
import {
  createAdjustableClock,
  DEMO_START_TIME,
} from '../standIns/adjustableClock';
import { createPaymentGatewayStandIn } from '../standIns/paymentGateway';
import { createSmsGatewayStandIn } from '../standIns/smsGateway';
import { createDevApp, type DevContext } from './createDevApp';
import {
  createClockTable,
  findStoredTime,
  insertStoredTime,
  startClockSync,
} from './storedClock';

/** Long enough for a receipt to show as processing first. */
const PAYMENT_LATENCY_MS = 1000;

export interface RunningService {
  url: string;
  stop(): Promise<void>;
}

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  onSms?: (message: SmsMessage) => void;
}

/** Serves a seeded database on loopback, with stand-ins for the clock and the gateways. */
export async function startDevServer({
  databaseUrl,
  port,
  onSms,
}: DevServerOptions): Promise<RunningService> {
  const context = createDevContext(databaseUrl, onSms);
  const stopClockSync = await startClockSync(context);
  const server = await serveOnLoopback(context, port);
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await stopClockSync();
      await context.pool.end();
    },
  };
}

/** Seeds a migrated database through a private server. An interrupted seed runs again in full. */
export async function seedIfNeeded(databaseUrl: string): Promise<void> {
  const context = createDevContext(databaseUrl);
  const { pool } = context;
  try {
    await createClockTable(pool);
    if (await findStoredTime(pool)) return;
    await pool.query('DELETE FROM rate_limits');
    const server = await serveOnLoopback(context, 0);
    await seedDemoData(server.url).finally(server.stop);
    // No route undoes these, and each login should start at Employer Link with all its SMS codes.
    await pool.query(
      'UPDATE accounts SET linked_employment_id = NULL; DELETE FROM rate_limits'
    );
    await insertStoredTime(pool, DEMO_START_TIME);
  } finally {
    await pool.end();
  }
}

function createDevContext(
  databaseUrl: string,
  onSms?: DevServerOptions['onSms']
): DevContext {
  const logger = createLogger('error');
  return {
    logger,
    pool: createPool(databaseUrl, logger),
    clock: createAdjustableClock(),
    paymentGateway: createPaymentGatewayStandIn(PAYMENT_LATENCY_MS),
    smsGateway: createSmsGatewayStandIn(onSms),
  };
}

async function serveOnLoopback(
  context: DevContext,
  port: number
): Promise<RunningService> {
  const server = await startServer(createDevApp(context), context, {
    host: LOOPBACK_HOST,
    port,
  });
  return { url: `http://${LOOPBACK_HOST}:${server.port}`, stop: server.stop };
}
