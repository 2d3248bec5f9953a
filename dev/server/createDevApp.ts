import express, { type Express, type Request } from 'express';
import type { ServerContext } from '../../server/src/context';
import { createApp } from '../../server/src/createApp';
import { createErrorHandler } from '../../server/src/http/errorHandler';
import { createRouteRegistry } from '../../server/src/http/routeRegistry';
import { runPayday } from '../demo/payday';
import { buildLoopbackUrl, PROVIDER_API_KEY } from '../settings';
import type { AdjustableClock } from '../standIns/adjustableClock';
import type { PaymentGatewayStandIn } from '../standIns/paymentGateway';
import type { SmsGatewayStandIn } from '../standIns/smsGateway';
import { devEndpoints } from '../devEndpoints';
import { returnLastPayout } from './payoutReturn';
import { refreshPayrollData } from './payrollRefresh';

export interface DevContext extends ServerContext {
  clock: AdjustableClock;
  paymentGateway: PaymentGatewayStandIn;
  smsGateway: SmsGatewayStandIn;
}

/** Returns the production app behind the routes that control its stand-ins. */
export function createDevApp(context: DevContext): Express {
  const { clock, paymentGateway, smsGateway } = context;
  const app = express().set('etag', false);
  const routes = createRouteRegistry(app, context, PROVIDER_API_KEY);

  routes.addPublicRoute(devEndpoints.getClock, async () => ({
    now: clock.getTime().toISOString(),
  }));
  routes.addPublicRoute(devEndpoints.setClock, async ({ body, request }) => {
    clock.setTime(body.now);
    await refreshPayrollData(context, getServerUrl(request));
  });
  routes.addPublicRoute(devEndpoints.getSmsMessages, async () => ({
    messages: smsGateway.messages,
  }));
  routes.addPublicRoute(devEndpoints.getPaymentMode, async () => ({
    mode: paymentGateway.mode,
  }));
  routes.addPublicRoute(devEndpoints.setPaymentMode, async ({ body }) => {
    paymentGateway.mode = body.mode;
  });
  routes.addPublicRoute(devEndpoints.getPayments, async () => ({
    payments: paymentGateway.payments.map(({ id, amountCents }) => ({
      id,
      amountCents,
    })),
  }));
  routes.addPublicRoute(devEndpoints.returnLastPayout, async ({ request }) => ({
    payout: await returnLastPayout(context.pool, getServerUrl(request)),
  }));
  routes.addPublicRoute(devEndpoints.runPayday, ({ request }) =>
    runPayday(getServerUrl(request))
  );

  return app.use(createErrorHandler(context.logger)).use(
    createApp(context, {
      providerApiKey: PROVIDER_API_KEY,
      trustedProxyCount: 0,
    })
  );
}

function getServerUrl({ socket }: Request): string {
  return buildLoopbackUrl(socket.localPort!);
}
