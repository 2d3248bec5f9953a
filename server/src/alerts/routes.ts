import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import { assertKnownTimeZone } from '../database/timeZones';
import type { RouteRegistry } from '../http/routeRegistry';
import { requireLinkedEmployment } from '../sessions/session';
import { selectAlertSources, updatePushToken } from './repository';
import { buildSchedule, getStartTime } from './schedule';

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

  routes.addEmployeeRoute(
    employeeEndpoints.getAlerts,
    async ({ session, query }) => {
      const { employerId } = requireLinkedEmployment(session);
      const now = clock.getTime();
      const startTime = getStartTime(now, query.since);
      const sources = await selectAlertSources(
        pool,
        { accountId: session.accountId, employerId },
        startTime
      );
      return buildSchedule(sources, startTime, now);
    }
  );
}
