import express, { type Express } from 'express';
import helmet from 'helmet';
import { registerAccountRoutes } from './accounts/routes';
import { registerActivityRoutes } from './activity/routes';
import { registerAdvanceRoutes } from './advances/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerBillRoutes } from './bills/routes';
import { registerCommissionRoutes } from './commissions/routes';
import type { ServerContext } from './context';
import { registerEmploymentRoutes } from './employments/routes';
import { ApiError } from './errors/apiError';
import { registerGuidanceRoutes } from './guidance/routes';
import { registerHomeRoutes } from './home/routes';
import { createAppVersionCheck } from './http/appVersion';
import { createErrorHandler } from './http/errorHandler';
import { registerHealthRoutes } from './http/healthRoutes';
import { createRequestLog } from './http/requestLog';
import { createRouteRegistry, type ApiName } from './http/routeRegistry';
import { registerLedgerRoutes } from './ledger/routes';
import { registerLimitRoutes } from './limits/routes';
import { recordRequestDuration } from './metrics/processMetrics';
import { registerPaymentRoutes } from './payments/routes';
import { registerPayrollRoutes } from './payroll/routes';
import { registerProviderRoutes } from './provider/routes';
import { registerSupportRoutes } from './support/routes';
import { registerWithdrawalRoutes } from './withdrawals/routes';

export interface HttpSettings {
  /** One key, or several separated by commas. Without one, no provider request is authenticated. */
  providerApiKey?: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  /** The APIs to serve. The default is both. */
  apiNames?: readonly ApiName[];
  /** The oldest app version to serve. The default is any. */
  minAppVersion?: string;
}

export function createApp(
  context: ServerContext,
  settings: HttpSettings
): Express {
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLog(context.logger));
  app.use(recordRequestDuration);
  app.use(helmet());
  app.use((_request, response, next) => {
    // The phone's HTTP cache would keep salary data after sign-out.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  registerHealthRoutes(app, context);
  if (settings.minAppVersion)
    app.use(createAppVersionCheck(settings.minAppVersion));

  const routes = createRouteRegistry(
    app,
    context,
    settings.providerApiKey,
    settings.apiNames
  );
  // Express tries routes in order, so the busiest come first.
  registerHomeRoutes(routes, context);
  registerAdvanceRoutes(routes, context);
  registerActivityRoutes(routes, context);
  registerAuthRoutes(routes, context);
  registerAccountRoutes(routes, context);
  registerEmploymentRoutes(routes, context);
  registerBillRoutes(routes, context);
  registerAlertRoutes(routes, context);
  registerGuidanceRoutes(routes, context);
  registerCommissionRoutes(routes, context);
  registerLimitRoutes(routes, context);
  registerProviderRoutes(routes, context);
  registerPayrollRoutes(routes, context);
  registerLedgerRoutes(routes, context);
  registerPaymentRoutes(routes, context);
  registerWithdrawalRoutes(routes, context);
  registerSupportRoutes(routes, context);

  app.use((request) => {
    throw new ApiError(
      'NOT_FOUND',
      `No route matches ${request.method} ${request.path}`
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
