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
import { storeBatch } from './batch';

/** Brazilian payrolls commonly divide every monthly salary by 30. */
const COMMERCIAL_MONTH_DAYS = 30;

export const UPSERT_WORK_DAYS = `
  INSERT INTO work_days (
    employment_id, month, days_worked, days_in_month, absences, prepaid_cents, updated_at
  )
  SELECT (SELECT id FROM employments WHERE employer_id = $1 AND external_id = "employmentId"),
         month, "daysWorked", "daysInMonth", absences, "prepaidCents", "updatedAt"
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
  return storeBatch(transaction, {
    rows,
    errors: await validateWorkDays(transaction, rows),
    getKey: (row) => `${row.employmentId} ${row.month}`,
    upsertSql: UPSERT_WORK_DAYS,
  });
}

async function validateWorkDays(
  transaction: EmployerTransaction,
  rows: WorkDayRow[]
): Promise<FieldError[]> {
  const { today } = transaction;
  const employments = await findEmployments(
    transaction,
    rows.map((row) => row.employmentId)
  );

  return rows.flatMap(
    ({ employmentId, month, daysWorked, daysInMonth }, index) => {
      const employment = employments.get(employmentId);
      if (!employment) return describeUnknownEmployment(index, employmentId);

      if (
        daysInMonth !== COMMERCIAL_MONTH_DAYS &&
        daysInMonth !== countDaysInMonth(month)
      ) {
        return {
          index,
          field: 'daysInMonth',
          reason: `${daysInMonth} is neither the length of ${month} nor ${COMMERCIAL_MONTH_DAYS}`,
        };
      }

      const field = 'daysWorked';
      if (daysWorked > daysInMonth) {
        return {
          index,
          field,
          reason: `${daysWorked} exceeds daysInMonth ${daysInMonth}`,
        };
      }
      const elapsedDays = countMonthDaysInRange(
        month,
        employment.admissionDate,
        today
      );
      if (daysWorked > elapsedDays) {
        const range = `from admission on ${employment.admissionDate} to ${today}`;
        return {
          index,
          field,
          reason: `${daysWorked} exceeds the ${elapsedDays} days of ${month} elapsed ${range}`,
        };
      }
      return [];
    }
  );
}
