import express, { type Express } from 'express';
import type { ServerContext } from '../../server/src/context';
import { createApp } from '../../server/src/createApp';
import { createErrorHandler } from '../../server/src/http/errorHandler';
import { createRouteRegistry } from '../../server/src/http/routeRegistry';
import { PROVIDER_API_KEY } from '../settings';
import type { AdjustableClock } from '../standIns/adjustableClock';
import type { PaymentGatewayStandIn } from '../standIns/paymentGateway';
import type { SmsGatewayStandIn } from '../standIns/smsGateway';
import { devEndpoints } from './devEndpoints';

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
  routes.addPublicRoute(devEndpoints.setClock, async ({ body }) =>
    clock.setTime(body.now)
  );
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

  return app.use(createErrorHandler(context.logger)).use(
    createApp(context, {
      providerApiKey: PROVIDER_API_KEY,
      trustedProxyCount: 0,
    })
  );
}
