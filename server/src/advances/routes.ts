import { employeeEndpoints, type AdvanceRequest } from '@folego/core';
import type { EmploymentSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import type { RouteRegistry } from '../http/routeRegistry';
import { assertEligible } from '../withdrawals/eligibility';
import { createWithdrawal, type WithdrawalTerms } from '../withdrawals/service';

export function registerAdvanceRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addEmployeeRoute(
    employeeEndpoints.createAdvance,
    ({ session, body, idempotencyKey }) =>
      createWithdrawal(context, session, {
        idempotencyKey,
        request: body,
        authorizeWithdrawal: (snapshot) => authorizeAdvance(snapshot, body),
      })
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
