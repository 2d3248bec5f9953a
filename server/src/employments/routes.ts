import { employeeEndpoints } from '@folego/core';
import { providerEndpoints } from '@folego/core/provider';
import { mergePreviousAccounts } from '../accounts/merge';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { runEmployerTransaction } from '../employers/employerTransaction';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { blockEmployment, unblockEmployment } from './blocks';
import { selectMatchedEmployments, updateLinkedEmployment } from './repository';

export function registerEmploymentRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  const { pool } = context;

  routes.addEmployeeRoute(
    employeeEndpoints.matchEmployments,
    async ({ session, body }) => ({
      employments:
        body.cpf === session.cpf
          ? await selectMatchedEmployments(pool, session.accountId)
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
        await mergePreviousAccounts(client, session.accountId);
      })
  );

  routes.addProviderRoute(
    providerEndpoints.blockEmployment,
    ({ params, body }) =>
      runEmployerTransaction(context, params.employerId, (transaction) =>
        blockEmployment(transaction, params.id, body)
      )
  );

  routes.addProviderRoute(providerEndpoints.unblockEmployment, ({ params }) =>
    runEmployerTransaction(context, params.employerId, (transaction) =>
      unblockEmployment(transaction, params.id)
    )
  );
}
