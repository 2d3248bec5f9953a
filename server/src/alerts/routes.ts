import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import { assertKnownTimeZone } from '../database/timeZones';
import type { RouteRegistry } from '../http/routeRegistry';
import { requireLinkedEmployment } from '../sessions/session';
import { selectAlerts, updatePushToken } from './repository';

const MIN_HISTORY_MS = 24 * 60 * 60_000;

function getStartTime(now: Date, since: string | undefined): Date {
  const defaultTime = now.getTime() - MIN_HISTORY_MS;
  return new Date(
    since ? Math.min(Date.parse(since), defaultTime) : defaultTime
  );
}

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
      const alerts = await selectAlerts(
        pool,
        { accountId: session.accountId, employerId },
        getStartTime(now, query.since)
      );
      return {
        currency: 'BRL' as const,
        serverTime: now.toISOString(),
        alerts,
      };
    }
  );
}
