import { providerEndpoints } from '@folego/core/provider';
import type { ServerContext } from '../context';
import {
  loadEmployerScope,
  runEmployerTransaction,
} from '../employers/employerTransaction';
import type { RouteRegistry } from '../http/routeRegistry';
import { saveAgreement, selectAgreement } from './agreement';
import { storeCommissions } from './commissions';
import { storeEmployments } from './employments';
import { storeWorkDays } from './workDays';

export function registerProviderRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addProviderRoute(providerEndpoints.putAgreement, ({ params, body }) =>
    saveAgreement(context, params.employerId, body)
  );
  routes.addProviderRoute(providerEndpoints.getAgreement, async ({ params }) =>
    selectAgreement(await loadEmployerScope(context.pool, params.employerId))
  );
  routes.addProviderRoute(
    providerEndpoints.putEmployments,
    ({ params, body }) =>
      runEmployerTransaction(context, params.employerId, (transaction) =>
        storeEmployments(transaction, body.employments)
      )
  );
  routes.addProviderRoute(providerEndpoints.putWorkDays, ({ params, body }) =>
    runEmployerTransaction(context, params.employerId, (transaction) =>
      storeWorkDays(transaction, body.workDays)
    )
  );
  routes.addProviderRoute(
    providerEndpoints.putCommissions,
    ({ params, body }) =>
      runEmployerTransaction(context, params.employerId, (transaction) =>
        storeCommissions(transaction, body.commissions)
      )
  );
}
