import {
  employeeEndpoints,
  getBillStatus,
  listBalances,
  listUpcomingPayments,
  type Home,
} from '@folego/core';
import { buildLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { selectGuidanceCard } from '../guidance/feed';
import type { RouteRegistry } from '../http/routeRegistry';
import { requireLinkedEmployment, type Session } from '../sessions/session';
import { selectHome, selectSeverance } from './repository';

export function registerHomeRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getHome, ({ session }) =>
    loadHome(context, session)
  );
}

async function loadHome(
  { pool, clock }: ServerContext,
  session: Session
): Promise<Home> {
  const now = clock.getTime();
  const row = await selectHome(pool, requireLinkedEmployment(session).id, now);
  const { summary } = buildLinkedSnapshot(row, session, now);

  return {
    currency: 'BRL',
    updatedAt: now.toISOString(),
    balances: listBalances(summary),
    upcomingPayments: listUpcomingPayments(summary).map(
      ({ kind, month, estimatedCents }) => ({ kind, month, estimatedCents })
    ),
    feesThisYear: row.feesThisYear,
    severance: summary.payroll.hasTerminationRun
      ? await selectSeverance(pool, summary.employment.id)
      : null,
    nextBills: row.nextBills.map((bill) => ({
      ...bill,
      status: getBillStatus(bill, summary.today),
    })),
    guidanceCard: selectGuidanceCard(row),
    ...summary,
  };
}
