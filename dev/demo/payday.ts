import {
  buildDate,
  getLastDate,
  getMonth,
  getMonthNumber,
  prorateCents,
  shiftMonth,
} from '@folego/core';
import {
  providerEndpoints,
  type ClosedRun,
  type OpenRunRequest,
} from '@folego/core/provider';
import { devEndpoints } from '../server/devEndpoints';
import { PROVIDER_API_KEY } from '../settings';
import {
  DEMO_EMPLOYERS,
  FIRST_PAYROLL_MONTH,
  type DemoEmployer,
} from './employers';
import { createHttpClient, type HttpClient } from './httpClient';
import { reportCommissions, reportWorkDays } from './payrollReports';
import { buildDemoTimestamp, getDemoDate } from './timeZone';

const THIRTEENTH_KIND_BY_MONTH_NUMBER: Record<number, OpenRunRequest['kind']> =
  {
    11: 'thirteenthFirst',
    12: 'thirteenthFinal',
  };

export interface PaydayResult {
  /** The runs of the month that ended. */
  runs: (ClosedRun & { employerName: string })[];
  today: string;
}

/** Closes the demo's payrolls up to the current month, then moves to the 10th of the next one. */
export async function runPayday(serverUrl: string): Promise<PaydayResult> {
  const provider = createHttpClient(serverUrl, PROVIDER_API_KEY);
  const { now } = await provider.callEndpoint(devEndpoints.getClock, {});
  const month = getMonth(getDemoDate(now));
  const runs: PaydayResult['runs'] = [];

  const monthEnd = await setClock(provider, getLastDate(month), '23:00');
  for (const employer of DEMO_EMPLOYERS) {
    await reportWorkDays(provider, employer, monthEnd);
    for (const request of listRunsThrough(month)) {
      const run = await completeRun(provider, employer, request);
      if (run.month === month)
        runs.push({ ...run, employerName: employer.agreement.employerName });
    }
  }

  const today = buildDate(shiftMonth(month, 1), 10);
  const morning = await setClock(provider, today, '09:41');
  for (const employer of DEMO_EMPLOYERS) {
    await reportWorkDays(provider, employer, morning);
    await reportCommissions(provider, employer, morning);
  }
  return { runs, today };
}

async function setClock(
  client: HttpClient,
  date: string,
  timeOfDay: string
): Promise<string> {
  const now = buildDemoTimestamp(date, timeOfDay);
  await client.callEndpoint(devEndpoints.setClock, { body: { now } });
  return now;
}

/** Repeating a closed run changes nothing, and covers the months that a clock change skipped. */
function listRunsThrough(lastMonth: string): OpenRunRequest[] {
  const requests: OpenRunRequest[] = [];
  for (
    let month = FIRST_PAYROLL_MONTH;
    month <= lastMonth;
    month = shiftMonth(month, 1)
  ) {
    const thirteenthKind =
      THIRTEENTH_KIND_BY_MONTH_NUMBER[getMonthNumber(month)];
    if (thirteenthKind) requests.push({ kind: thirteenthKind, month });
    requests.push({ kind: 'monthly', month });
  }
  return requests;
}

/** Opens a run, and closes it with every frozen amount deducted. */
async function completeRun(
  provider: HttpClient,
  employer: DemoEmployer,
  request: OpenRunRequest
): Promise<ClosedRun> {
  const params = {
    employerId: employer.id,
    runId: `${request.kind}-${request.month}`,
  };
  const { deductions } = await provider.callEndpoint(
    providerEndpoints.openPayrollRun,
    { params, body: request }
  );
  const frozenCentsById = new Map(
    deductions.map((row) => [row.employmentId, row.amountCents])
  );
  const results = employer.employments.map(
    ({ id, grossMonthlySalaryCents }) => ({
      employmentId: id,
      deductedCents: frozenCentsById.get(id) ?? 0,
      thirteenthPaidCents:
        request.kind === 'monthly'
          ? undefined
          : prorateCents(grossMonthlySalaryCents, 1, 2),
    })
  );
  return provider.callEndpoint(providerEndpoints.closePayrollRun, {
    params,
    body: { results },
  });
}
