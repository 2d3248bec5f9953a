import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import type { RouteRegistry } from '../http/routeRegistry';
import { listCommissions, loadHome } from './service';

export function registerHomeRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getHome, ({ session }) =>
    loadHome(context, session)
  );
  routes.addEmployeeRoute(employeeEndpoints.getCommissions, ({ session }) =>
    listCommissions(context, session)
  );
}
