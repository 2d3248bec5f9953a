import { providerEndpoints } from '@folego/core/provider';
import type { ServerContext } from '../context';
import {
  loadEmployerScope,
  runEmployerTransaction,
} from '../employers/employerTransaction';
import { isCsvRequested } from '../http/csv';
import { FileResponse, type RouteRegistry } from '../http/routeRegistry';
import {
  loadAdjustment,
  recordAdjustment,
  voidAdjustment,
} from './adjustments';
import { exportLedgerCsv, loadLedgerPage } from './ledgerExport';
import { selectOutstandingReport } from './outstandingReport';

export function registerLedgerRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  const { pool, clock } = context;

  routes.addProviderRoute(providerEndpoints.putAdjustment, ({ params, body }) =>
    runEmployerTransaction(context, params.employerId, async (transaction) => {
      await recordAdjustment(transaction, params.id, body);
      return loadAdjustment(transaction, params.id);
    })
  );

  routes.addProviderRoute(
    providerEndpoints.voidAdjustment,
    ({ params, body }) =>
      runEmployerTransaction(
        context,
        params.employerId,
        async (transaction) => {
          await voidAdjustment(transaction, params.id, body);
          return loadAdjustment(transaction, params.id);
        }
      )
  );

  routes.addProviderRoute(
    providerEndpoints.getLedger,
    async ({ params, query, request }) => {
      const scope = await loadEmployerScope(pool, params.employerId);
      if (!isCsvRequested(request)) return loadLedgerPage(pool, scope, query);
      return new FileResponse(
        `razao-${query.from}-${query.to}.csv`,
        await exportLedgerCsv(pool, scope, query)
      );
    }
  );

  routes.addProviderRoute(
    providerEndpoints.getOutstanding,
    async ({ params }) =>
      selectOutstandingReport(
        await loadEmployerScope(pool, params.employerId),
        clock.getTime()
      )
  );
}
