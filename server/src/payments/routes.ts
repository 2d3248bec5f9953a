import { providerEndpoints } from '@folego/core/provider';
import type { ServerContext } from '../context';
import { runEmployerTransaction } from '../employers/employerTransaction';
import type { RouteRegistry } from '../http/routeRegistry';
import { loadProviderWithdrawal } from '../withdrawals/providerView';
import { resolvePayment, reversePayment } from './decisions';
import { listProcessingWithdrawals } from './processingList';

export function registerPaymentRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addProviderRoute(
    providerEndpoints.reverseWithdrawal,
    ({ params, body }) =>
      runEmployerTransaction(
        context,
        params.employerId,
        async (transaction) => {
          await reversePayment(transaction, params.id, body);
          return loadProviderWithdrawal(
            transaction.client,
            params.id,
            transaction.now
          );
        }
      )
  );

  routes.addProviderRoute(
    providerEndpoints.resolveWithdrawal,
    ({ params, body: { status, ...decision } }) =>
      runEmployerTransaction(
        context,
        params.employerId,
        async (transaction) => {
          await resolvePayment(transaction, params.id, {
            outcome: status,
            ...decision,
          });
          return loadProviderWithdrawal(
            transaction.client,
            params.id,
            transaction.now
          );
        }
      )
  );

  routes.addProviderRoute(
    providerEndpoints.listProcessingWithdrawals,
    ({ query }) => listProcessingWithdrawals(context.pool, query.cursor)
  );
}
