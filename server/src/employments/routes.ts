import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import {
  selectMatchedEmployments,
  transferPreviousBills,
  updateLinkedEmployment,
} from './repository';

export function registerEmploymentRoutes(
  routes: RouteRegistry,
  { pool }: ServerContext
): void {
  routes.addEmployeeRoute(
    employeeEndpoints.matchEmployments,
    async ({ session, body }) => ({
      employments:
        body.cpf === session.cpf
          ? await selectMatchedEmployments(pool, session)
          : [],
    })
  );

  routes.addEmployeeRoute(
    employeeEndpoints.linkEmployment,
    ({ session, body: { employmentId } }) =>
      runInTransaction(pool, async (client) => {
        const isLinked = await updateLinkedEmployment(
          client,
          session.accountId,
          employmentId
        );
        if (!isLinked) {
          throw new ApiError(
            'NOT_FOUND',
            `employmentId ${employmentId} matches no employment of this account`
          );
        }
        await transferPreviousBills(client, session);
      })
  );
}
