import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import type { RouteRegistry } from '../http/routeRegistry';
import { getActivityPage } from './service';

export function registerActivityRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getActivity, ({ session, query }) =>
    getActivityPage(context, session, query)
  );
}
