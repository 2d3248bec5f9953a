import type {
  Agreement,
  CommissionEntry,
  EmploymentSummary,
  PayrollKind,
  WithdrawalEntry,
  WorkDays,
} from '@folego/core';
import type { BankAccount, PixKey } from '@folego/core/provider';
import type { Session } from '../auth/session';
import type { Queryable } from '../database/pool';

export interface SnapshotRow {
  today: string;
  employment: EmploymentSummary['employment'];
  agreement: Agreement;
  pixKey: PixKey | null;
  bankAccount: BankAccount | null;
  latestMonthlyRun: { month: string; isOpen: boolean } | null;
  /** Those that cover the employment and are open, and this year's that cover all employments. */
  thirteenthRuns: { kind: PayrollKind; year: number; isOpen: boolean }[] | null;
  thirteenthPaidCents: number;
  currentWorkDays: WorkDays | null;
  daysWorkedByMonth: Record<string, number> | null;
  lastReportedOn: string | null;
  commissions: CommissionEntry[] | null;
  withdrawals: WithdrawalEntry[] | null;
}

/** The `Agreement` of the row aliased `employer`. */
export const AGREEMENT_JSON = `
  json_build_object(
    'employerName', employer.name, 'benefits', employer.benefits,
    'advanceCapPct', employer.advance_cap_pct, 'feePerAdvanceCents', employer.fee_per_advance_cents,
    'monthlyAdvanceLimit', employer.monthly_advance_limit,
    'payrollCutoffDay', employer.payroll_cutoff_day, 'firstPayrollMonth', employer.first_payroll_month
  )`;

// One statement, so that every part comes from the same database snapshot.
// $1 and $2 are the account's CPF and phone, and $3 is the current time.
const SELECT_ALL_SNAPSHOTS = `
  SELECT
    local_time::date AS today,
    json_build_object(
      'id', employment.id, 'employeeName', employment.name, 'status', employment.status,
      'admissionDate', employment.admission_date,
      'grossMonthlySalaryCents', employment.gross_monthly_salary_cents,
      'netMonthlySalaryCents', employment.net_monthly_salary_cents
    ) AS employment,
    ${AGREEMENT_JSON} AS agreement,
    employment.pix_key AS "pixKey",
    employment.bank_account AS "bankAccount",

    (SELECT json_build_object('month', month, 'isOpen', closed_at IS NULL)
     FROM payroll_runs
     WHERE employer_id = employer.id AND kind = 'monthly'
     ORDER BY month DESC LIMIT 1) AS "latestMonthlyRun",

    (SELECT json_agg(json_build_object('kind', kind, 'year', year, 'isOpen', closed_at IS NULL))
     FROM payroll_runs run
     WHERE employer_id = employer.id AND kind IN ('thirteenthFirst', 'thirteenthFinal')
       AND (closed_at IS NULL OR (covers_all_employments AND year = current_year))
       AND (covers_all_employments OR EXISTS (
         SELECT FROM payroll_run_members WHERE run_id = run.id AND employment_id = employment.id
       ))) AS "thirteenthRuns",

    (SELECT coalesce(sum(paid_cents), 0)
     FROM thirteenth_instalments
     WHERE employment_id = employment.id AND year = current_year) AS "thirteenthPaidCents",

    (SELECT json_build_object(
       'daysWorked', days_worked, 'daysInMonth', days_in_month, 'absences', absences,
       'prepaidCents', prepaid_cents, 'reportedOn', timezone(employer.time_zone, updated_at)::date)
     FROM work_days
     WHERE employment_id = employment.id AND month = current_month) AS "currentWorkDays",
    year_to_date.days_by_month AS "daysWorkedByMonth",
    timezone(employer.time_zone, year_to_date.updated_at)::date AS "lastReportedOn",

    (SELECT json_agg(total)
     FROM (SELECT payroll_month AS "payrollMonth", status, sum(amount_cents) AS "amountCents"
           FROM commissions
           WHERE employment_id = employment.id AND payroll_month >= current_month
           GROUP BY payroll_month, status) total) AS commissions,

    (SELECT json_agg(json_build_object(
       'type', type, 'amountCents', amount_cents, 'outstandingCents', amount_cents - deducted_cents,
       'requestMonth', request_month, 'payrollMonth', payroll_month,
       'openRun', (SELECT json_build_object('kind', run.kind, 'month', run.month, 'amountCents', frozen_cents)
                   FROM payroll_deductions deduction
                   JOIN payroll_runs run ON run.id = deduction.run_id
                   WHERE deduction.withdrawal_id = withdrawal.id AND deduction.deducted_cents IS NULL)))
     FROM withdrawals withdrawal
     WHERE employment_id = employment.id AND last_balance_month >= current_month) AS withdrawals

  FROM employments employment
  JOIN employers employer ON employer.id = employment.employer_id
  CROSS JOIN timezone(employer.time_zone, $3::timestamptz) local_time
  CROSS JOIN LATERAL (
    SELECT to_char(local_time, 'YYYY-MM') AS current_month, to_char(local_time, 'YYYY-01') AS january,
           date_part('year', local_time)::integer AS current_year
  ) calendar
  CROSS JOIN LATERAL (
    SELECT json_object_agg(month, days_worked) AS days_by_month, max(updated_at) AS updated_at
    FROM work_days
    WHERE employment_id = employment.id AND month BETWEEN january AND current_month
  ) year_to_date
  WHERE employment.cpf = $1 AND employment.phone = $2`;

/** Takes the account's CPF and phone, the current time and the employment id as $1 to $4. */
export const SELECT_SNAPSHOT = `${SELECT_ALL_SNAPSHOTS} AND employment.id = $4`;

/** Returns undefined unless the employment has the session's CPF and phone. */
export async function selectSnapshot(
  database: Queryable,
  session: Session,
  employmentId: string,
  now: Date
): Promise<SnapshotRow | undefined> {
  const { rows } = await database.query<SnapshotRow>({
    name: 'select-snapshot',
    text: SELECT_SNAPSHOT,
    values: [session.cpf, session.phone, now, employmentId],
  });
  return rows[0];
}

export async function selectAllSnapshots(
  database: Queryable,
  session: Session,
  now: Date
): Promise<SnapshotRow[]> {
  const { rows } = await database.query<SnapshotRow>({
    name: 'select-all-snapshots',
    text: SELECT_ALL_SNAPSHOTS,
    values: [session.cpf, session.phone, now],
  });
  return rows;
}
