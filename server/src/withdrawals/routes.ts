import { providerEndpoints } from '@folego/core/provider';
import type { ServerContext } from '../context';
import { loadEmployerScope } from '../employers/employerTransaction';
import { requireEmployment } from '../employers/employmentLookup';
import type { RouteRegistry } from '../http/routeRegistry';
import { listProviderWithdrawals } from './providerView';

export function registerWithdrawalRoutes(
  routes: RouteRegistry,
  { pool, clock }: ServerContext
): void {
  routes.addProviderRoute(
    providerEndpoints.listEmploymentWithdrawals,
    async ({ params, query }) => {
      const scope = await loadEmployerScope(pool, params.employerId);
      const employment = await requireEmployment(scope, params.id);
      return listProviderWithdrawals(
        pool,
        employment.id,
        query.cursor,
        clock.getTime()
      );
    }
  );
}
