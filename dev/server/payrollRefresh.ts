import { shiftDate } from '@folego/core';
import { DEMO_EMPLOYERS } from '../demo/employers';
import { reportPayrollData } from '../demo/payrollReports';
import { buildDemoTimestamp, getDemoDate } from '../demo/timeZone';
import type { DevContext } from './createDevApp';
import { startPolling } from './polling';

/** No route can do this: the server ignores a row that is older than the stored one. */
const DELETE_REPORTS_SINCE = `
  WITH demo_employments AS (
    SELECT employments.id FROM employments JOIN employers ON employers.id = employer_id
    WHERE employers.external_id = ANY($1)
  ), deleted_commissions AS (
    DELETE FROM commissions WHERE employment_id IN (TABLE demo_employments) AND updated_at >= $2
  )
  DELETE FROM work_days WHERE employment_id IN (TABLE demo_employments) AND updated_at >= $2`;

/** Brings the demo employers' work days and sales to the clock's date, which may have moved back. */
export async function refreshPayrollData(
  { pool, clock }: DevContext,
  serverUrl: string
): Promise<void> {
  const today = getDemoDate(clock.getTime());
  await pool.query(DELETE_REPORTS_SINCE, [
    DEMO_EMPLOYERS.map(({ id }) => id),
    buildDemoTimestamp(shiftDate(today, 1)),
  ]);
  await reportPayrollData(serverUrl, today);
}

/** Refreshes the payroll data now and at each midnight, until the returned function is called. */
export function startDailyRefresh(
  context: DevContext,
  serverUrl: string
): Promise<() => Promise<void>> {
  let refreshedDate: string | undefined;

  async function refreshIfDateChanged(): Promise<void> {
    const today = getDemoDate(context.clock.getTime());
    if (today === refreshedDate) return;
    await refreshPayrollData(context, serverUrl);
    refreshedDate = today;
  }

  return startPolling(refreshIfDateChanged, context.logger);
}
