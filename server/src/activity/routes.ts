import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { findWithdrawal } from '../withdrawals/service';
import { getActivityPage } from './service';

export function registerActivityRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getActivity, ({ session, query }) =>
    getActivityPage(context, session, query)
  );

  routes.addEmployeeRoute(
    employeeEndpoints.getAdvance,
    async ({ session, params }) => {
      const withdrawal = await findWithdrawal(context, session, params.id);
      if (withdrawal && withdrawal.type !== 'billPayment') return withdrawal;
      throw new ApiError(
        'NOT_FOUND',
        `The account has no advance ${params.id}`
      );
    }
  );

  routes.addEmployeeRoute(
    employeeEndpoints.getBillPayment,
    async ({ session, params }) => {
      const withdrawal = await findWithdrawal(context, session, params.id);
      if (withdrawal?.type === 'billPayment') return withdrawal;
      throw new ApiError(
        'NOT_FOUND',
        `The account has no bill payment ${params.id}`
      );
    }
  );
}
