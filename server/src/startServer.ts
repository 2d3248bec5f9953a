import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { startExpiredRowCleanup } from './auth/expiredRows';
import type { ServerContext } from './context';
import { startPaymentWorker } from './payments/paymentWorker';
import { startSmsOutboxWorker } from './sms/smsOutbox';

/** Above the 60 s idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_MS = 50;

export interface RunningServer {
  port: number;
  /** Resolves once the requests and payment attempts in progress have finished. */
  stop(): Promise<void>;
}

/** Serves `app` and runs the background workers. The caller owns `context.pool`. */
export async function startServer(
  app: Express,
  context: ServerContext,
  address: { host: string; port: number }
): Promise<RunningServer> {
  const server = app.listen(address.port, address.host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  const workers = [
    startPaymentWorker(context, 'advances'),
    startPaymentWorker(context, 'boletos'),
    startSmsOutboxWorker(context),
    startExpiredRowCleanup(context),
  ];

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // close() ends only the connections that are idle at the time of the call.
      server.close();
      const interval = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_MS
      );
      await Promise.all([
        once(server, 'close'),
        ...workers.map((worker) => worker.stop()),
      ]);
      clearInterval(interval);
    },
  };
}
