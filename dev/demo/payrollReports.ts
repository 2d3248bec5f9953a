// What an employer's payroll system would send through the provider routes.
import {
  buildDate,
  buildMonth,
  countDaysInMonth,
  countMonthDaysInRange,
  getMonth,
  getMonthNumber,
  getYear,
} from '@folego/core';
import { providerEndpoints } from '@folego/core/provider';
import type { DemoEmployer } from './employers';
import type { HttpClient } from './httpClient';
import { getDemoDate } from './timeZone';

const MONTHLY_SALES = [
  { dayOfMonth: 2, amountCents: 45000, status: 'confirmed' },
  { dayOfMonth: 6, amountCents: 35000, status: 'confirmed' },
  { dayOfMonth: 9, amountCents: 25000, status: 'pending' },
] as const;

export async function reportEmployer(
  provider: HttpClient,
  employer: DemoEmployer,
  updatedAt: string
): Promise<void> {
  const params = { employerId: employer.id };
  const employments = employer.employments.map((row) => ({
    ...row,
    updatedAt,
  }));
  await provider.callEndpoint(providerEndpoints.putAgreement, {
    params,
    body: employer.agreement,
  });
  await provider.callEndpoint(providerEndpoints.putEmployments, {
    params,
    body: { employments },
  });
}

/** Reports every day from 1 January to the day of `updatedAt` as worked. */
export async function reportWorkDays(
  provider: HttpClient,
  employer: DemoEmployer,
  updatedAt: string
): Promise<void> {
  const today = getDemoDate(updatedAt);
  const months = Array.from({ length: getMonthNumber(today) }, (_, index) =>
    buildMonth(getYear(today), index + 1)
  );
  const workDays = employer.employments.flatMap(({ id, admissionDate }) =>
    months.map((month) => ({
      employmentId: id,
      month,
      daysWorked: countMonthDaysInRange(month, admissionDate, today),
      daysInMonth: countDaysInMonth(month),
      absences: 0,
      updatedAt,
    }))
  );
  await provider.callEndpoint(providerEndpoints.putWorkDays, {
    params: { employerId: employer.id },
    body: { workDays },
  });
}

/** Reports R$ 800 confirmed and R$ 250 pending in the month of `updatedAt`. */
export async function reportCommissions(
  provider: HttpClient,
  employer: DemoEmployer,
  updatedAt: string
): Promise<void> {
  if (!employer.agreement.benefits.includes('commission')) return;
  const month = getMonth(getDemoDate(updatedAt));
  const commissions = employer.employments.flatMap(({ id }) =>
    MONTHLY_SALES.map(({ dayOfMonth, ...sale }) => ({
      ...sale,
      id: `${id}-${buildDate(month, dayOfMonth)}`,
      employmentId: id,
      saleDate: buildDate(month, dayOfMonth),
      payrollMonth: month,
      updatedAt,
    }))
  );
  await provider.callEndpoint(providerEndpoints.putCommissions, {
    params: { employerId: employer.id },
    body: { commissions },
  });
}
