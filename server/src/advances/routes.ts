import { employeeEndpoints, type AdvanceRequest } from '@folego/core';
import type { EmploymentSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { assertEligible } from '../withdrawals/eligibility';
import {
  createWithdrawal,
  findWithdrawal,
  type WithdrawalTerms,
} from '../withdrawals/service';

export function registerAdvanceRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(
    employeeEndpoints.createAdvance,
    ({ session, body, idempotencyKey, receivedAtMs }) =>
      createWithdrawal(context, session, {
        idempotencyKey,
        receivedAtMs,
        request: body,
        authorizeWithdrawal: (snapshot) => authorizeAdvance(snapshot, body),
      })
  );

  routes.addEmployeeRoute(
    employeeEndpoints.getAdvance,
    async ({ session, params }) => {
      const withdrawal = await findWithdrawal(
        context.pool,
        session,
        params.id,
        context.clock.getTime()
      );
      if (withdrawal && withdrawal.type !== 'billPayment') return withdrawal;
      throw new ApiError(
        'NOT_FOUND',
        `The account has no advance ${params.id}`
      );
    }
  );
}

function authorizeAdvance(
  { summary, destinations }: EmploymentSnapshot,
  request: AdvanceRequest
): WithdrawalTerms {
  assertEligible(summary, request);
  return {
    type: request.type,
    amountCents: request.amountCents,
    feeCents: summary.agreement.feePerAdvanceCents,
    // assertEligible has refused a destination that is not registered.
    destination: destinations.find(({ kind }) => kind === request.destination)!,
  };
}
