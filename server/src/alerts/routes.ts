import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import { assertKnownTimeZone } from '../database/timeZones';
import type { RouteRegistry } from '../http/routeRegistry';
import { requireLinkedEmployment } from '../sessions/session';
import { selectAlerts, updatePushToken } from './repository';

export function registerAlertRoutes(
  routes: RouteRegistry,
  { pool, clock }: ServerContext
): void {
  routes.addEmployeeRoute(
    employeeEndpoints.setPushToken,
    async ({ session, body }) => {
      await assertKnownTimeZone(pool, body.timeZone);
      await updatePushToken(pool, session.accountId, body);
    }
  );

  routes.addEmployeeRoute(employeeEndpoints.getAlerts, async ({ session }) => {
    const { employerId } = requireLinkedEmployment(session);
    const now = clock.getTime();
    const alerts = await selectAlerts(
      pool,
      { accountId: session.accountId, employerId },
      now
    );
    return { currency: 'BRL' as const, serverTime: now.toISOString(), alerts };
  });
}
