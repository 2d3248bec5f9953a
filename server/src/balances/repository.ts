import type {
  Agreement,
  CommissionEntry,
  EmploymentSummary,
  PayrollKind,
  WithdrawalEntry,
  WorkDays,
} from '@folego/core';
import type { BankAccount, PixKey } from '@folego/core/provider';
import { selectJsonRows } from '../database/jsonRows';
import type { Queryable } from '../database/pool';
import type { Session } from '../sessions/session';

export interface SnapshotRow {
  today: string;
  employment: EmploymentSummary['employment'];
  agreement: Agreement;
  account: { cpf: string; hasCpfPixKey: boolean };
  pixKey: PixKey | null;
  bankAccount: BankAccount | null;
  latestMonthlyRun: { month: string; isOpen: boolean } | null;
  /** Those that cover the employment and are open, and this year's that cover all employments. */
  thirteenthRuns: { kind: PayrollKind; year: number; isOpen: boolean }[];
  thirteenthPaidCents: number;
  currentWorkDays: WorkDays | null;
  daysWorkedByMonth: Record<string, number> | null;
  lastReportedOn: string | null;
  commissions: CommissionEntry[];
  withdrawals: WithdrawalEntry[];
}

/** The `Agreement` of the row aliased `employer`. */
export const AGREEMENT_JSON = `
  json_build_object(
    'employerName', employer.name, 'benefits', employer.benefits,
    'advanceCapPct', employer.advance_cap_pct, 'feePerAdvanceCents', employer.fee_per_advance_cents,
    'monthlyAdvanceLimit', employer.monthly_advance_limit,
    'payrollCutoffDay', employer.payroll_cutoff_day, 'firstPayrollMonth', employer.first_payroll_month
  )`;

/**
 * Selects a `SnapshotRow` at time $1 for each `employment` that the caller's WHERE clause matches.
 * It is one statement, so that every part comes from the same database snapshot.
 */
export const SELECT_SNAPSHOTS = `
  SELECT
    local_time::date AS today,
    json_build_object(
      'id', employment.id, 'employeeName', employment.name, 'status', employment.status,
      'admissionDate', employment.admission_date,
      'grossMonthlySalaryCents', employment.gross_monthly_salary_cents,
      'netMonthlySalaryCents', employment.net_monthly_salary_cents
    ) AS employment,
    ${AGREEMENT_JSON} AS agreement,
    json_build_object('cpf', account.cpf, 'hasCpfPixKey', account.has_cpf_pix_key) AS account,
    employment.pix_key AS "pixKey",
    employment.bank_account AS "bankAccount",

    (SELECT json_build_object('month', month, 'isOpen', closed_at IS NULL)
     FROM payroll_runs
     WHERE employer_id = employer.id AND kind = 'monthly'
     ORDER BY month DESC LIMIT 1) AS "latestMonthlyRun",

    ARRAY(
     SELECT json_build_object('kind', kind, 'year', year, 'isOpen', closed_at IS NULL)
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

    ARRAY(
     SELECT json_build_object('payrollMonth', payroll_month, 'status', status, 'amountCents', sum(amount_cents))
     FROM commissions
     WHERE employment_id = employment.id AND payroll_month >= current_month
     GROUP BY payroll_month, status) AS commissions,

    ARRAY(
     SELECT json_build_object(
       'type', type, 'amountCents', amount_cents, 'outstandingCents', amount_cents - deducted_cents,
       'requestMonth', request_month, 'payrollMonth', payroll_month,
       'openRun', (SELECT json_build_object('kind', run.kind, 'month', run.month, 'amountCents', frozen_cents)
                   FROM payroll_deductions deduction
                   JOIN payroll_runs run ON run.id = deduction.run_id
                   WHERE deduction.withdrawal_id = withdrawal.id AND deduction.deducted_cents IS NULL))
     FROM withdrawals withdrawal
     WHERE employment_id = employment.id AND last_balance_month >= current_month) AS withdrawals

  FROM account_employments access
  JOIN accounts account ON account.id = access.account_id
  JOIN employments employment ON employment.id = access.employment_id
  JOIN employers employer ON employer.id = employment.employer_id
  CROSS JOIN timezone(employer.time_zone, $1::timestamptz) local_time
  CROSS JOIN LATERAL (
    SELECT to_char(local_time, 'YYYY-MM') AS current_month, to_char(local_time, 'YYYY-01') AS january,
           date_part('year', local_time)::integer AS current_year
  ) calendar
  CROSS JOIN LATERAL (
    SELECT json_object_agg(month, days_worked) AS days_by_month, max(updated_at) AS updated_at
    FROM work_days
    WHERE employment_id = employment.id AND month BETWEEN january AND current_month
  ) year_to_date`;

/** Returns undefined unless the employment has the session's CPF and phone. */
export async function selectSnapshot(
  database: Queryable,
  session: Session,
  employmentId: string,
  now: Date
): Promise<SnapshotRow | undefined> {
  const rows = await selectJsonRows<SnapshotRow>(database, {
    name: 'select-snapshot',
    text: `${SELECT_SNAPSHOTS} WHERE account.id = $2 AND employment.id = $3`,
    values: [now, session.accountId, employmentId],
  });
  return rows[0];
}

export async function selectAllSnapshots(
  database: Queryable,
  session: Session,
  now: Date
): Promise<SnapshotRow[]> {
  return selectJsonRows<SnapshotRow>(database, {
    name: 'select-all-snapshots',
    text: `${SELECT_SNAPSHOTS} WHERE account.id = $2`,
    values: [now, session.accountId],
  });
}
