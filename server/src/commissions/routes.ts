import {
  employeeEndpoints,
  isCommissionDue,
  type CommissionList,
} from '@folego/core';
import { loadLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import type { Session } from '../sessions/session';
import { selectCommissions } from './repository';

export function registerCommissionRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getCommissions, ({ session }) =>
    listCommissions(context, session)
  );
}

async function listCommissions(
  { pool, clock }: ServerContext,
  session: Session
): Promise<CommissionList> {
  const { summary } = await loadLinkedSnapshot(pool, session, clock.getTime());
  if (!summary.agreement.benefits.includes('commission')) {
    throw new ApiError(
      'BENEFIT_DISABLED',
      'The agreement lacks the commission benefit'
    );
  }
  const rows = await selectCommissions(
    pool,
    summary.employment.id,
    summary.payroll.oldestUnclosedMonth
  );
  return {
    currency: 'BRL',
    reportedOn: rows[0]?.lastReportedOn ?? null,
    commissions: rows.map(({ lastReportedOn, ...commission }) => ({
      ...commission,
      isDue: isCommissionDue(commission, summary),
    })),
  };
}
