import { providerEndpoints } from '@folego/core/provider';
import type { ServerContext } from '../context';
import {
  requireEmployerId,
  runEmployerTransaction,
} from '../employers/employerTransaction';
import { FileResponse, type RouteRegistry } from '../http/routeRegistry';
import { closeRun } from './closeRun';
import {
  selectDeductions,
  selectOutstandingReport,
} from './deductionRepository';
import { cancelRun, openRun } from './openRun';
import { requireRun } from './runRepository';
import { formatDeductionsCsv, serializeRunHeader } from './serialization';

/** Matches an Accept header with or without the charset parameter. */
const CSV_MEDIA_TYPE = 'text/csv; charset=utf-8';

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
      const employerId = await requireEmployerId(pool, params.employerId);
      const run = await requireRun({ client: pool, employerId }, params.runId);
      const deductions = await selectDeductions(pool, run.id);
      return request.accepts('json', CSV_MEDIA_TYPE) === CSV_MEDIA_TYPE
        ? new FileResponse(
            `descontos-${run.kind}-${run.month}.csv`,
            formatDeductionsCsv(deductions)
          )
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
    providerEndpoints.getOutstanding,
    async ({ params }) =>
      selectOutstandingReport(
        pool,
        await requireEmployerId(pool, params.employerId)
      )
  );
}
