import {
  employeeEndpoints,
  getPayrollMonth,
  isCommissionDue,
  listBalances,
} from '@folego/core';
import { requireLinkedEmployment } from '../auth/session';
import { loadLinkedSnapshot } from '../balances/snapshot';
import { listUpcomingBills } from '../bills/upcomingBills';
import type { ServerContext } from '../context';
import { selectGuidanceCard } from '../guidance/feed';
import { ApiError } from '../http/errors';
import type { RouteRegistry } from '../http/routeRegistry';
import { selectCommissions } from './repository';

export function registerHomeRoutes(
  routes: RouteRegistry,
  { pool, clock }: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getHome, async ({ session }) => {
    const { today } = requireLinkedEmployment(session);
    const now = clock.getTime();
    const [{ summary }, nextBills] = await Promise.all([
      loadLinkedSnapshot(pool, session, now),
      listUpcomingBills(pool, session.accountId, today),
    ]);
    return {
      currency: 'BRL' as const,
      updatedAt: now.toISOString(),
      balances: listBalances(summary),
      nextBills,
      guidanceCard: selectGuidanceCard(session),
      ...summary,
    };
  });

  routes.addEmployeeRoute(
    employeeEndpoints.getCommissions,
    async ({ session }) => {
      const { summary } = await loadLinkedSnapshot(
        pool,
        session,
        clock.getTime()
      );
      if (!summary.agreement.benefits.includes('commission')) {
        throw new ApiError(
          'BENEFIT_DISABLED',
          'The agreement lacks the commission benefit'
        );
      }
      const payrollMonth = getPayrollMonth(summary);
      const rows = await selectCommissions(
        pool,
        summary.employment.id,
        payrollMonth
      );
      return {
        currency: 'BRL' as const,
        reportedOn: rows[0]?.lastReportedOn ?? null,
        commissions: rows.map(({ lastReportedOn, ...commission }) => ({
          ...commission,
          isDue: isCommissionDue(commission, payrollMonth),
        })),
      };
    }
  );
}
