import {
  countDaysInMonth,
  countMonthDaysInRange,
  type FieldError,
} from '@folego/core';
import type { BatchResult, WorkDayRow } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import {
  describeUnknownEmployment,
  findEmployments,
} from '../employers/employmentLookup';
import { assertNoFieldErrors } from '../errors/fieldErrors';
import { completeBatch, keepNewestRows, upsertRows } from './batch';

/** Brazilian payrolls commonly divide every monthly salary by 30. */
const COMMERCIAL_MONTH_DAYS = 30;

/** 31 of 30 days are stored as the full month, 30 of 30. */
export const UPSERT_WORK_DAYS = `
  INSERT INTO work_days (
    employment_id, month, days_worked, days_in_month, absences, prepaid_cents, updated_at
  )
  SELECT (SELECT id FROM employments WHERE employer_id = $1 AND external_id = "employmentId"),
         month, least("daysWorked", "daysInMonth"), "daysInMonth", absences, "prepaidCents", "updatedAt"
  FROM json_to_recordset($2) AS input (
    "employmentId" text, month text, "daysWorked" smallint, "daysInMonth" smallint,
    absences smallint, "prepaidCents" integer, "updatedAt" timestamptz
  )
  ON CONFLICT (employment_id, month) DO UPDATE
  SET days_worked = excluded.days_worked, days_in_month = excluded.days_in_month,
      absences = excluded.absences, prepaid_cents = excluded.prepaid_cents,
      updated_at = excluded.updated_at
  WHERE work_days.updated_at <= excluded.updated_at`;

export async function storeWorkDays(
  transaction: EmployerTransaction,
  rows: WorkDayRow[]
): Promise<BatchResult> {
  const { today, now } = transaction;
  const employments = await findEmployments(
    transaction,
    rows.map((row) => row.employmentId)
  );
  const rowErrors = rows.flatMap((row, index) => {
    const employment = employments.get(row.employmentId);
    if (!employment) return describeUnknownEmployment(index, row.employmentId);
    const error = validateDayCounts(row, employment.admissionDate, today);
    return error ? { index, ...error } : [];
  });
  const { newestRows, errors } = keepNewestRows(
    rows,
    (row) => `${row.employmentId} ${row.month}`,
    now
  );
  assertNoFieldErrors([...rowErrors, ...errors]);

  const storedCount = await upsertRows(
    transaction,
    UPSERT_WORK_DAYS,
    newestRows
  );
  return completeBatch(transaction, {
    rowCount: rows.length,
    storedCount,
    warnings: [],
  });
}

function validateDayCounts(
  { month, daysWorked, daysInMonth }: WorkDayRow,
  admissionDate: string,
  today: string
): FieldError | null {
  const calendarDays = countDaysInMonth(month);
  if (daysInMonth !== COMMERCIAL_MONTH_DAYS && daysInMonth !== calendarDays) {
    return {
      field: 'daysInMonth',
      reason: `${daysInMonth} is neither the length of ${month} nor ${COMMERCIAL_MONTH_DAYS}`,
    };
  }

  const field = 'daysWorked';
  if (daysWorked > Math.max(daysInMonth, calendarDays)) {
    return {
      field,
      reason: `${daysWorked} exceeds daysInMonth ${daysInMonth}`,
    };
  }
  // A 30-day payroll counts a whole February as 30 days.
  const elapsedDays = countMonthDaysInRange(month, admissionDate, today);
  if (daysWorked > elapsedDays && elapsedDays < calendarDays) {
    const range = `from admission on ${admissionDate} to ${today}`;
    return {
      field,
      reason: `${daysWorked} exceeds the ${elapsedDays} days of ${month} elapsed ${range}`,
    };
  }
  return null;
}
