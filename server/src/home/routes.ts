import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import type { RouteRegistry } from '../http/routeRegistry';
import { authenticateWithHome } from './repository';
import { buildHome, listCommissions } from './service';

export function registerHomeRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(
    employeeEndpoints.getHome,
    async ({ session }) => buildHome(session, context.clock.getTime()),
    authenticateWithHome
  );
  routes.addEmployeeRoute(employeeEndpoints.getCommissions, ({ session }) =>
    listCommissions(context, session)
  );
}
