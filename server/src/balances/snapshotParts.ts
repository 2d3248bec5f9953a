// The parts of the snapshot query. Each refers to its rows `employment`, `employer` and `calendar`.
import { nestRows } from '../database/nestedRows';

export const AGREEMENT_JSON = `
  json_build_object(
    'employerName', employer.name, 'benefits', employer.benefits,
    'advanceCapPct', employer.advance_cap_pct, 'feePerAdvanceCents', employer.fee_per_advance_cents,
    'monthlyAdvanceLimit', employer.monthly_advance_limit,
    'payrollCutoffDay', employer.payroll_cutoff_day, 'payDayOfMonth', employer.pay_day_of_month,
    'firstPayrollMonth', employer.first_payroll_month
  )`;

export const EMPLOYMENT_JSON = `
  json_build_object(
    'id', employment.id, 'employeeName', employment.name, 'status', employment.status,
    'admissionDate', employment.admission_date,
    'grossMonthlySalaryCents', employment.gross_monthly_salary_cents,
    'netMonthlySalaryCents', employment.net_monthly_salary_cents,
    'thirteenthBaseCents', coalesce(employment.thirteenth_base_cents, employment.gross_monthly_salary_cents)
  )`;

export const SELECT_LATEST_MONTHLY_RUN = `
  SELECT id, month, closed_at IS NULL AS "isOpen"
  FROM payroll_runs
  WHERE employer_id = employer.id AND kind = 'monthly'
  ORDER BY month DESC LIMIT 1`;

/** Every paycheck before `first_unpaid_month` is closed and past its payday. */
export const SELECT_CALENDAR = `
  SELECT local_time::date AS today,
         date_part('year', local_time)::integer AS year,
         to_char(local_time, 'YYYY-01') AS january,
         to_char(local_time, 'YYYY-MM') AS month,
         least(to_char(local_time - interval '1 month', 'YYYY-MM'),
               coalesce(latest_run.month, employer.first_payroll_month)) AS first_unpaid_month
  FROM timezone(employer.time_zone, $1::timestamptz) local_time`;

export const SELECT_THIRTEENTH_PAID = `
  SELECT coalesce(sum(paid_cents), 0)
  FROM thirteenth_instalments
  WHERE employment_id = employment.id AND year = calendar.year`;

/** The latest monthly run, the current 13th runs of all employments, and the runs that list this one. */
export const SELECT_RUNS = `
  SELECT kind, month, closed_at IS NULL AS "isOpen", covers_all_employments AS "coversAllEmployments"
  FROM payroll_runs
  WHERE id = ANY(ARRAY(
    SELECT latest_run.id
    UNION ALL
    SELECT id FROM payroll_runs
    WHERE employer_id = employer.id AND covers_all_employments AND kind <> 'monthly'
      AND (year = calendar.year OR closed_at IS NULL)
    UNION ALL
    SELECT run_id FROM payroll_run_members WHERE employment_id = employment.id
  ))`;

export const SELECT_WORK_DAYS = `
  SELECT month, days_worked AS "daysWorked", days_in_month AS "daysInMonth", absences,
         prepaid_cents AS "prepaidCents", timezone(employer.time_zone, updated_at)::date AS "reportedOn"
  FROM work_days
  WHERE employment_id = employment.id AND month >= least(calendar.january, calendar.first_unpaid_month)`;

export const SELECT_COMMISSIONS = `
  SELECT payroll_month AS "payrollMonth", status, is_late AS "isLate", sum(amount_cents) AS "amountCents"
  FROM commissions
  WHERE employment_id = employment.id AND amount_cents <= employer.max_monthly_pay_cents
    AND (payroll_month >= calendar.first_unpaid_month OR status = 'pending')
  GROUP BY payroll_month, status, is_late`;

const SELECT_WITHDRAWAL_RUNS = `
  SELECT run.kind, run.month, frozen_cents AS "frozenCents", deducted_cents AS "deductedCents"
  FROM payroll_deductions
  JOIN payroll_runs run ON run.id = run_id
  WHERE withdrawal_id = withdrawal.id
  ORDER BY run_id`;

/** The `WithdrawalState` of the row `withdrawal`. */
export const WITHDRAWAL_STATE_COLUMNS = `
  withdrawal.type, withdrawal.status, withdrawal.amount_cents AS "amountCents",
  ledger_total_cents AS "ledgerTotalCents", written_off_cents AS "writtenOffCents",
  request_month AS "requestMonth", paycheck_parts AS "paycheckParts",
  ${nestRows(SELECT_WITHDRAWAL_RUNS)} AS runs`;

/**
 * The withdrawals that a balance or an estimate depends on: those that a current limit counts, the
 * unsettled ones, those outstanding or in credit, and those in an open or unpaid run. Each branch
 * has an index, so the cost does not depend on the employment's history.
 */
export const SELECT_WITHDRAWALS = `
  SELECT ${WITHDRAWAL_STATE_COLUMNS}
  FROM withdrawals withdrawal
  WHERE id = ANY(ARRAY(
    SELECT id FROM withdrawals
    WHERE employment_id = employment.id AND last_limit_month >= calendar.month AND status <> 'failed'
    UNION ALL
    SELECT id FROM withdrawals
    WHERE employer_id = employer.id AND employment_id = employment.id AND settled_at IS NULL
    UNION ALL
    SELECT id FROM withdrawals
    WHERE employer_id = employer.id AND employment_id = employment.id AND ledger_total_cents <> 0
    UNION ALL
    SELECT withdrawal_id FROM payroll_runs run JOIN payroll_deductions ON run_id = run.id
    WHERE run.employer_id = employer.id AND employment_id = employment.id
      AND (run.closed_at IS NULL OR (run.kind = 'monthly' AND run.month >= calendar.first_unpaid_month))
  ))`;
