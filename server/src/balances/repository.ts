import type {
  Agreement,
  CommissionEntry,
  EmploymentSummary,
  PayrollReference,
  PersonalLimit,
  WithdrawalState,
  WorkDays,
} from '@folego/core';
import type { BankAccount, PixKey } from '@folego/core/provider';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';
import {
  AGREEMENT_JSON,
  EMPLOYMENT_JSON,
  SELECT_CALENDAR,
  SELECT_COMMISSIONS,
  SELECT_LATEST_MONTHLY_RUN,
  SELECT_RUNS,
  SELECT_THIRTEENTH_PAID,
  SELECT_WITHDRAWALS,
  SELECT_WORK_DAYS,
} from './snapshotParts';

export interface SnapshotRun extends PayrollReference {
  isOpen: boolean;
  coversAllEmployments: boolean;
}

export interface PayrollContextRow {
  today: string;
  employment: EmploymentSummary['employment'];
  agreement: Agreement;
  thirteenthPaidCents: number;
  runs: SnapshotRun[];
}

export interface SnapshotRow extends PayrollContextRow {
  maxMonthlyPayCents: number;
  lastBatchAt: Date | null;
  /** The account that has the employment's CPF and phone. */
  accountId: string | null;
  hasCpfPixKey: boolean;
  cpf: string;
  pixKey: PixKey | null;
  bankAccount: BankAccount | null;
  holdUntil: Date | null;
  blockedAt: Date | null;
  personalLimit: PersonalLimit | null;
  workDays: (WorkDays & { month: string; reportedOn: string })[];
  commissions: CommissionEntry[];
  withdrawals: WithdrawalState[];
}

// In these statements $1 is the current time.
const EMPLOYMENT_TABLES = `
  employments employment
  JOIN employers employer ON employer.id = employment.employer_id
  LEFT JOIN LATERAL (${SELECT_LATEST_MONTHLY_RUN}) latest_run ON true
  CROSS JOIN LATERAL (${SELECT_CALENDAR}) calendar`;

const PAYROLL_CONTEXT_COLUMNS = `
  calendar.today, ${EMPLOYMENT_JSON} AS employment, ${AGREEMENT_JSON} AS agreement,
  (${SELECT_THIRTEENTH_PAID}) AS "thirteenthPaidCents", ${nestRows(SELECT_RUNS)} AS runs`;

/** One statement, so that every part comes from the same database snapshot. */
const SELECT_SNAPSHOTS = `
  SELECT ${PAYROLL_CONTEXT_COLUMNS},
         employer.max_monthly_pay_cents AS "maxMonthlyPayCents", employer.last_batch_at AS "lastBatchAt",
         account.id AS "accountId", account.has_cpf_pix_key IS TRUE AS "hasCpfPixKey",
         employment.cpf, employment.pix_key AS "pixKey", employment.bank_account AS "bankAccount",
         employment.hold_until AS "holdUntil", employment.blocked_at AS "blockedAt",
         employment.personal_limit AS "personalLimit",
         ${nestRows(SELECT_WORK_DAYS)} AS "workDays",
         ${nestRows(SELECT_COMMISSIONS)} AS commissions,
         ${nestRows(SELECT_WITHDRAWALS)} AS withdrawals
  FROM ${EMPLOYMENT_TABLES}
  LEFT JOIN account_employments access ON access.employment_id = employment.id
  LEFT JOIN accounts account ON account.id = access.account_id`;

export const SELECT_SNAPSHOT = `${SELECT_SNAPSHOTS} WHERE employment.id = $2`;

export async function selectPayrollContext(
  database: Queryable,
  employmentId: string,
  now: Date
): Promise<PayrollContextRow> {
  const { rows } = await database.query<PayrollContextRow>({
    name: 'select-payroll-context',
    text: `SELECT ${PAYROLL_CONTEXT_COLUMNS} FROM ${EMPLOYMENT_TABLES} WHERE employment.id = $2`,
    values: [now, employmentId],
  });
  return rows[0]!;
}

export async function selectSnapshot(
  database: Queryable,
  employmentId: string,
  now: Date
): Promise<SnapshotRow> {
  const { rows } = await database.query<SnapshotRow>({
    name: 'select-snapshot',
    text: SELECT_SNAPSHOT,
    values: [now, employmentId],
  });
  return rows[0]!;
}

export async function selectAccountSnapshots(
  database: Queryable,
  accountId: string,
  now: Date
): Promise<SnapshotRow[]> {
  const { rows } = await database.query<SnapshotRow>({
    name: 'select-account-snapshots',
    text: `${SELECT_SNAPSHOTS} WHERE access.account_id = $2`,
    values: [now, accountId],
  });
  return rows;
}
