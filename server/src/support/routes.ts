import { providerEndpoints } from '@folego/core/provider';
import type { ServerContext } from '../context';
import { loadEmployerScope } from '../employers/employerTransaction';
import { requireEmployment } from '../employers/employmentLookup';
import type { RouteRegistry } from '../http/routeRegistry';
import { listEmployers } from './employers';
import { loadEmploymentDetails, searchEmployments } from './employments';

export function registerSupportRoutes(
  routes: RouteRegistry,
  { pool, clock }: ServerContext
): void {
  routes.addProviderRoute(providerEndpoints.listEmployers, ({ query }) =>
    listEmployers(pool, query.cursor)
  );

  routes.addProviderRoute(
    providerEndpoints.searchEmployments,
    async ({ body }) => ({
      employments: await searchEmployments(pool, body.cpf),
    })
  );

  routes.addProviderRoute(
    providerEndpoints.getEmployment,
    async ({ params }) => {
      const scope = await loadEmployerScope(pool, params.employerId);
      const employment = await requireEmployment(scope, params.id);
      return loadEmploymentDetails(pool, employment.id, clock.getTime());
    }
  );
}
