import {
  employeeEndpoints,
  getBillStatus,
  listBalances,
  listUpcomingPayments,
  type Home,
} from '@folego/core';
import { loadLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import { selectGuidanceCard } from '../guidance/feed';
import type { RouteRegistry } from '../http/routeRegistry';
import type { Session } from '../sessions/session';
import { selectHomeDetails, selectSeverance } from './repository';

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
  const { summary } = await loadLinkedSnapshot(pool, session, now);
  const details = await selectHomeDetails(pool, session.accountId, summary);
  if (!details)
    throw new ApiError('UNAUTHENTICATED', 'The account was deleted');

  return {
    currency: 'BRL',
    updatedAt: now.toISOString(),
    balances: listBalances(summary),
    upcomingPayments: listUpcomingPayments(summary).map(
      ({ kind, month, estimatedCents }) => ({ kind, month, estimatedCents })
    ),
    feesThisYear: details.feesThisYear,
    severance: summary.payroll.hasTerminationRun
      ? await selectSeverance(pool, summary.employment.id)
      : null,
    nextBills: details.nextBills.map((bill) => ({
      ...bill,
      status: getBillStatus(bill, summary.today),
    })),
    guidanceCard: selectGuidanceCard(details),
    ...summary,
  };
}
