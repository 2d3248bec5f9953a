import { providerEndpoints } from '@folego/core/provider';
import { z } from 'zod';
import type { ServerContext } from '../context';
import {
  loadEmployerScope,
  runEmployerTransaction,
} from '../employers/employerTransaction';
import { isCsvRequested } from '../http/csv';
import { buildPage, LIST_PAGE_SIZE, parseCursor } from '../http/paging';
import { FileResponse, type RouteRegistry } from '../http/routeRegistry';
import { cancelRun } from './cancelRun';
import { closeRun } from './closeRun';
import { selectDeductions } from './deductionRepository';
import { openRun } from './openRun';
import { requireRun, selectRunPage } from './runRepository';
import { formatDeductionsCsv, serializeRunHeader } from './serialization';

export function registerPayrollRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  const { pool } = context;

  routes.addProviderRoute(
    providerEndpoints.openPayrollRun,
    ({ params, body }) =>
      runEmployerTransaction(
        context,
        params.employerId,
        async (transaction) => {
          const run = await openRun(transaction, params.runId, body);
          const deductions = await selectDeductions(transaction.client, run.id);
          return { ...serializeRunHeader(run), deductions };
        }
      )
  );

  routes.addProviderRoute(
    providerEndpoints.getPayrollRun,
    async ({ params, request }) => {
      const scope = await loadEmployerScope(pool, params.employerId);
      const run = await requireRun(scope, params.runId);
      const deductions = await selectDeductions(pool, run.id);
      return isCsvRequested(request)
        ? new FileResponse(`descontos-${run.kind}-${run.month}.csv`, [
            formatDeductionsCsv(deductions),
          ])
        : { ...serializeRunHeader(run), deductions };
    }
  );

  routes.addProviderRoute(providerEndpoints.cancelPayrollRun, ({ params }) =>
    runEmployerTransaction(context, params.employerId, (transaction) =>
      cancelRun(transaction, params.runId)
    )
  );

  routes.addProviderRoute(
    providerEndpoints.closePayrollRun,
    ({ params, body }) =>
      runEmployerTransaction(context, params.employerId, (transaction) =>
        closeRun(transaction, params.runId, body.results)
      )
  );

  routes.addProviderRoute(
    providerEndpoints.listPayrollRuns,
    async ({ params, query }) => {
      const scope = await loadEmployerScope(pool, params.employerId);
      const runs = await selectRunPage(
        scope,
        parseCursor(query.cursor, z.int32()),
        LIST_PAGE_SIZE + 1
      );
      const { items, nextCursor } = buildPage(
        runs,
        LIST_PAGE_SIZE,
        (run) => run.id
      );
      return {
        items: items.map((run) => ({
          ...serializeRunHeader(run),
          openedAt: run.openedAt.toISOString(),
          closedAt: run.closedAt?.toISOString() ?? null,
        })),
        nextCursor,
      };
    }
  );
}
