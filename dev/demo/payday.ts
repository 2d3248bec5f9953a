import {
  buildDate,
  getLastDate,
  getMonth,
  getMonthNumber,
  listMonths,
  prorateCents,
  shiftMonth,
} from '@folego/core';
import {
  providerEndpoints,
  type ClosedRun,
  type OpenRunRequest,
} from '@folego/core/provider';
import { devEndpoints, type PaydayResult } from '../devEndpoints';
import { PROVIDER_API_KEY } from '../settings';
import {
  DEMO_EMPLOYERS,
  FIRST_PAYROLL_MONTH,
  type DemoEmployer,
} from './employers';
import { createHttpClient, type HttpClient } from './httpClient';
import { buildDemoTimestamp, getDemoDate } from './timeZone';

const THIRTEENTH_KIND_BY_MONTH_NUMBER: Record<number, OpenRunRequest['kind']> =
  {
    11: 'thirteenthFirst',
    12: 'thirteenthFinal',
  };

type DueRun = OpenRunRequest & { runId: string };

/** Closes the demo's payrolls up to the current month, then moves to the 10th of the next one. */
export async function runPayday(serverUrl: string): Promise<PaydayResult> {
  const provider = createHttpClient(serverUrl, PROVIDER_API_KEY);
  const { now } = await provider.callEndpoint(devEndpoints.getClock, {});
  const month = getMonth(getDemoDate(now));
  const runs: PaydayResult['runs'] = [];

  await setClock(provider, getLastDate(month), '23:00');
  for (const employer of DEMO_EMPLOYERS) {
    const { employerName } = employer.agreement;
    for (const run of await listDueRuns(provider, employer, month))
      runs.push({
        ...(await completeRun(provider, employer, run)),
        employerName,
      });
  }

  const today = buildDate(shiftMonth(month, 1), 10);
  await setClock(provider, today, '09:41');
  return { runs, today };
}

async function setClock(
  client: HttpClient,
  date: string,
  timeOfDay: string
): Promise<void> {
  const now = buildDemoTimestamp(date, timeOfDay);
  await client.callEndpoint(devEndpoints.setClock, { body: { now } });
}

/** Lists the runs up to `lastMonth` that are not closed. One that is already open keeps its id. */
async function listDueRuns(
  provider: HttpClient,
  employer: DemoEmployer,
  lastMonth: string
): Promise<DueRun[]> {
  const { items: storedRuns } = await provider.callEndpoint(
    providerEndpoints.listPayrollRuns,
    { params: { employerId: employer.id } }
  );
  return listMonths(FIRST_PAYROLL_MONTH, lastMonth).flatMap((month) =>
    listRunKinds(month).flatMap((kind) => {
      const storedRun = storedRuns.find(
        (run) => run.kind === kind && run.month === month
      );
      if (storedRun?.status === 'closed') return [];
      return { runId: storedRun?.id ?? `${kind}-${month}`, kind, month };
    })
  );
}

function listRunKinds(month: string): DueRun['kind'][] {
  const thirteenthKind = THIRTEENTH_KIND_BY_MONTH_NUMBER[getMonthNumber(month)];
  return thirteenthKind ? [thirteenthKind, 'monthly'] : ['monthly'];
}

/** Opens a run, and closes it with every frozen amount deducted. */
async function completeRun(
  provider: HttpClient,
  employer: DemoEmployer,
  { runId, ...request }: DueRun
): Promise<ClosedRun> {
  const params = { employerId: employer.id, runId };
  const { deductions } = await provider.callEndpoint(
    providerEndpoints.openPayrollRun,
    { params, body: request }
  );
  const frozenCentsById = new Map(
    deductions.map((row) => [row.employmentId, row.amountCents])
  );
  const results = employer.employments.map(
    ({ id, grossMonthlySalaryCents, thirteenthBaseCents }) => ({
      employmentId: id,
      deductedCents: frozenCentsById.get(id) ?? 0,
      thirteenthPaidCents:
        request.kind === 'monthly'
          ? undefined
          : prorateCents(thirteenthBaseCents ?? grossMonthlySalaryCents, 1, 2),
    })
  );
  return provider.callEndpoint(providerEndpoints.closePayrollRun, {
    params,
    body: { results },
  });
}
