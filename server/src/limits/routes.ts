import {
  changePersonalLimit,
  employeeEndpoints,
  type PersonalLimit,
} from '@folego/core';
import { loadLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { runWithEmploymentLock } from '../employers/locks';
import type { RouteRegistry } from '../http/routeRegistry';
import { requireLinkedEmployment, type Session } from '../sessions/session';

export function registerLimitRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(
    employeeEndpoints.setAdvanceLimit,
    ({ session, body }) =>
      setPersonalLimit(context, session, body.monthlyLimitCents)
  );
}

function setPersonalLimit(
  { pool, clock }: ServerContext,
  session: Session,
  monthlyLimitCents: number | null
): Promise<PersonalLimit> {
  const employment = requireLinkedEmployment(session);
  return runWithEmploymentLock(pool, employment, async (client) => {
    const now = clock.getTime();
    const { summary } = await loadLinkedSnapshot(client, session, now);
    const limit = changePersonalLimit(
      summary.personalLimit,
      monthlyLimitCents,
      now
    );
    await client.query(
      'UPDATE employments SET personal_limit = $2 WHERE id = $1',
      [employment.id, limit]
    );
    return limit;
  });
}
