import type { Express } from 'express';
import { startExpiredRowCleanup } from './auth/expiredRows';
import type { ServerContext } from './context';
import {
  startHttpServer,
  type ListeningAddress,
  type RunningServer,
} from './http/httpServer';
import { startPaymentWorker } from './payments/paymentWorker';
import { startSmsOutboxWorker } from './sms/smsOutbox';

/**
 * Serves `app` and runs the background workers. `stop` resolves once the requests and payment
 * attempts in progress have finished. The caller owns `context.pool`.
 */
export async function startServer(
  app: Express,
  context: ServerContext,
  address: ListeningAddress
): Promise<RunningServer> {
  const server = await startHttpServer(app, address);
  const workers = [
    startPaymentWorker(context, 'advances'),
    startPaymentWorker(context, 'boletos'),
    startSmsOutboxWorker(context),
    startExpiredRowCleanup(context),
  ];

  return {
    port: server.port,
    async stop() {
      await Promise.all([server, ...workers].map((service) => service.stop()));
    },
  };
}
