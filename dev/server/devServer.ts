import { createPool } from '../../server/src/database/pool';
import type { SmsMessage } from '../../server/src/gateways/smsGateway';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/startServer';
import { DEMO_EMPLOYERS } from '../demo/employers';
import { seedDemoData } from '../demo/seed';
import { buildLoopbackUrl, LOOPBACK_HOST } from '../settings';
import {
  createAdjustableClock,
  DEMO_START_TIME,
} from '../standIns/adjustableClock';
import { createPaymentGatewayStandIn } from '../standIns/paymentGateway';
import { createSmsGatewayStandIn } from '../standIns/smsGateway';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { createDevApp, type DevContext } from './createDevApp';
import { refreshPayrollData, startDailyRefresh } from './payrollRefresh';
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
  const stopDailyRefresh = await startDailyRefresh(context, server.url);
  return {
    url: server.url,
    async stop() {
      await stopDailyRefresh();
      await server.stop();
      await stopClockSync();
      await context.pool.end();
    },
  };
}

/** Seeds a migrated database, or adds what an earlier version's seed lacks. An interrupted seed runs again in full. */
export async function seedIfNeeded(databaseUrl: string): Promise<void> {
  const context = createDevContext(databaseUrl);
  const { pool } = context;
  try {
    await createClockTable(pool);
    const storedTime = await findStoredTime(pool);
    context.clock.setTime(storedTime ?? DEMO_START_TIME);
    if (storedTime) await seedMissingLogins(context);
    else await seedAllLogins(context);
  } finally {
    await pool.end();
  }
}

async function seedAllLogins(context: DevContext): Promise<void> {
  const { pool } = context;
  await pool.query('DELETE FROM rate_limits');
  await seedThroughPrivateServer(context, Object.values(TEST_LOGINS));
  // No route undoes these, and each login should start at Employer Link with all its SMS codes.
  await pool.query(
    'UPDATE accounts SET linked_employment_id = NULL; DELETE FROM rate_limits'
  );
  await insertStoredTime(pool, DEMO_START_TIME);
}

async function seedMissingLogins(context: DevContext): Promise<void> {
  const demoCpfs = DEMO_EMPLOYERS.flatMap(({ employments }) =>
    employments.map(({ cpf }) => cpf)
  );
  const { rows } = await context.pool.query<{ cpf: string }>(
    'SELECT unnest($1::cpf[]) AS cpf EXCEPT SELECT cpf FROM employments',
    [demoCpfs]
  );
  const logins = Object.values(TEST_LOGINS).filter((login) =>
    rows.some(({ cpf }) => cpf === login.cpf)
  );
  if (logins.length > 0) await seedThroughPrivateServer(context, logins);
}

async function seedThroughPrivateServer(
  context: DevContext,
  logins: TestLogin[]
): Promise<void> {
  const server = await serveOnLoopback(context, 0);
  try {
    await seedDemoData(server.url, logins);
    await refreshPayrollData(context, server.url);
  } finally {
    await server.stop();
  }
}

function createDevContext(
  databaseUrl: string,
  onSms?: DevServerOptions['onSms']
): DevContext {
  const logger = createLogger('error');
  const clock = createAdjustableClock();
  return {
    logger,
    pool: createPool(databaseUrl, logger),
    clock,
    paymentGateway: createPaymentGatewayStandIn(PAYMENT_LATENCY_MS, clock),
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
  return { url: buildLoopbackUrl(server.port), stop: server.stop };
}
