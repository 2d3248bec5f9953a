import {
  employeeEndpoints,
  isCommissionDue,
  type CommissionList,
} from '@folego/core';
import { loadPayrollContext } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { requireLinkedEmployment, type Session } from '../sessions/session';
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
  const { id } = requireLinkedEmployment(session);
  const payrollContext = await loadPayrollContext(pool, id, clock.getTime());
  if (!payrollContext.agreement.benefits.includes('commission')) {
    throw new ApiError(
      'BENEFIT_DISABLED',
      'The agreement lacks the commission benefit'
    );
  }
  const rows = await selectCommissions(
    pool,
    id,
    payrollContext.payroll.oldestUnclosedMonth
  );
  return {
    currency: 'BRL',
    reportedOn: rows[0]?.lastReportedOn ?? null,
    commissions: rows.map(({ lastReportedOn, ...commission }) => ({
      ...commission,
      isDue: isCommissionDue(commission, payrollContext),
    })),
  };
}
