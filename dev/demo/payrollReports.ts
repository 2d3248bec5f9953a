// What the employers' payroll systems would send every day. Each row is dated at the midnight when it
// last changed, so it replaces no row that a developer has sent since.
import {
  buildDate,
  countDaysInMonth,
  countMonthDaysInRange,
  getLastDate,
  getMonth,
  listMonths,
  shiftMonth,
} from '@folego/core';
import {
  providerEndpoints,
  type CommissionRow,
  type WorkDayRow,
} from '@folego/core/provider';
import { PROVIDER_API_KEY } from '../settings';
import {
  DEMO_EMPLOYERS,
  FIRST_PAYROLL_MONTH,
  type DemoEmployer,
} from './employers';
import { createHttpClient } from './httpClient';
import { buildDemoTimestamp } from './timeZone';

const REPORTED_PAST_MONTH_COUNT = 12;

export async function reportPayrollData(
  serverUrl: string,
  today: string
): Promise<void> {
  const provider = createHttpClient(serverUrl, PROVIDER_API_KEY);
  const months = listMonths(
    shiftMonth(getMonth(today), -REPORTED_PAST_MONTH_COUNT),
    getMonth(today)
  );
  for (const employer of DEMO_EMPLOYERS) {
    const params = { employerId: employer.id };
    const workDays = months.flatMap((month) =>
      listWorkDays(employer, month, today)
    );
    const commissions = months.flatMap((month) =>
      listCommissions(employer, month, today)
    );
    await provider.callEndpoint(providerEndpoints.putWorkDays, {
      params,
      body: { workDays },
    });
    await provider.callEndpoint(providerEndpoints.putCommissions, {
      params,
      body: { commissions },
    });
  }
}

/** Every day of `month` up to `today` is worked. */
function listWorkDays(
  { employments }: DemoEmployer,
  month: string,
  today: string
): WorkDayRow[] {
  const reportDate = month === getMonth(today) ? today : getLastDate(month);
  return employments.map(({ id, admissionDate }) => ({
    employmentId: id,
    month,
    daysWorked: countMonthDaysInRange(month, admissionDate, today),
    daysInMonth: countDaysInMonth(month),
    absences: 0,
    prepaidCents: 0,
    updatedAt: buildDemoTimestamp(reportDate),
  }));
}

/** Lists the sales made in `month` up to `today`. */
function listCommissions(
  { employments, commissionPlan }: DemoEmployer,
  month: string,
  today: string
): CommissionRow[] {
  if (!commissionPlan) return [];
  const payrollMonth = shiftMonth(month, commissionPlan.delayMonths);
  if (payrollMonth < FIRST_PAYROLL_MONTH) return [];

  const lastDate = getLastDate(month);
  return commissionPlan.sales.flatMap(({ dayOfMonth, amountCents, status }) => {
    const saleDate = buildDate(month, dayOfMonth);
    if (saleDate > today) return [];
    const isCancelled = status === 'pending' && today >= lastDate;
    return employments.map(({ id }) => ({
      id: `${id}-${saleDate}`,
      employmentId: id,
      saleDate,
      payrollMonth,
      amountCents,
      status: isCancelled ? 'cancelled' : status,
      updatedAt: buildDemoTimestamp(isCancelled ? lastDate : saleDate),
    }));
  });
}
