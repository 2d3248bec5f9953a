import type {
  PayrollReference,
  WithdrawalStatus,
  WithdrawalType,
} from '@folego/core';
import { selectJsonRows } from '../database/jsonRows';
import type { Queryable } from '../database/pool';
import type { Destination } from '../destinations/destinations';
import type { Session } from '../sessions/session';

export interface WithdrawalRow {
  id: string;
  employmentId: string;
  type: WithdrawalType;
  status: WithdrawalStatus;
  amountCents: number;
  feeCents: number;
  requestMonth: string;
  payrollMonth: string | null;
  destination: Destination;
  billId: string | null;
  authCode: string | null;
  createdAt: string;
  processingAt: string | null;
  settledAt: string | null;
  /** The runs that include the withdrawal, oldest first; `deductedCents` is null in an open one. */
  runs: (PayrollReference & {
    frozenCents: number;
    deductedCents: number | null;
  })[];
}

/** The format of `Date.prototype.toISOString`. */
const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const WITHDRAWAL_COLUMNS = `
  withdrawal.id, employment_id AS "employmentId", type, withdrawal.status,
  amount_cents AS "amountCents", fee_cents AS "feeCents", request_month AS "requestMonth",
  payroll_month AS "payrollMonth", destination, bill_id AS "billId", auth_code AS "authCode",
  to_char(created_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "createdAt",
  to_char(processing_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "processingAt",
  to_char(settled_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "settledAt",
  ARRAY(SELECT json_build_object('kind', run.kind, 'month', run.month,
                                 'frozenCents', frozen_cents, 'deductedCents', deduction.deducted_cents)
        FROM payroll_deductions deduction
        JOIN payroll_runs run ON run.id = deduction.run_id
        WHERE deduction.withdrawal_id = withdrawal.id
        ORDER BY run.id) AS runs`;

export async function insertWithdrawal(
  database: Queryable,
  row: WithdrawalRow,
  keys: { requestHash: Buffer; singleUseBoletoKey: string | null }
): Promise<void> {
  await database.query({
    name: 'insert-withdrawal',
    text: `
      INSERT INTO withdrawals (
        id, employment_id, type, status, amount_cents, fee_cents, request_month, payroll_month,
        destination, bill_id, created_at, request_hash, single_use_boleto_key
      ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    values: [
      row.id,
      row.employmentId,
      row.type,
      row.status,
      row.amountCents,
      row.feeCents,
      row.requestMonth,
      row.payrollMonth,
      row.destination,
      row.billId,
      row.createdAt,
      keys.requestHash,
      keys.singleUseBoletoKey,
    ],
  });
}

/** Looks up `id` among the withdrawals of all accounts. */
export async function selectRequestHash(
  database: Queryable,
  id: string
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ hash: Buffer }>(
    'SELECT request_hash AS hash FROM withdrawals WHERE id = $1',
    [id]
  );
  return rows[0]?.hash;
}

/** Returns undefined unless the withdrawal's employment has the session's CPF and phone. */
export async function selectWithdrawal(
  database: Queryable,
  session: Session,
  id: string
): Promise<WithdrawalRow | undefined> {
  const rows = await selectJsonRows<WithdrawalRow>(database, {
    name: 'select-withdrawal',
    text: `
      SELECT ${WITHDRAWAL_COLUMNS}
      FROM withdrawals withdrawal
      JOIN employments employment ON employment.id = withdrawal.employment_id
      WHERE withdrawal.id = $1 AND employment.cpf = $2 AND employment.phone = $3`,
    values: [id, session.cpf, session.phone],
  });
  return rows[0];
}

/** Selects the account's withdrawals, newest first, starting after the one with id `cursor`. */
export async function selectWithdrawalPage(
  database: Queryable,
  session: Session,
  page: {
    statuses: WithdrawalStatus[] | null;
    cursor: string | null;
    limit: number;
  }
): Promise<WithdrawalRow[]> {
  return selectJsonRows<WithdrawalRow>(database, {
    name: 'select-withdrawal-page',
    text: `
      SELECT ${WITHDRAWAL_COLUMNS}
      FROM employments employment
      CROSS JOIN LATERAL (
        SELECT * FROM withdrawals
        WHERE employment_id = employment.id
          AND ($3::withdrawal_status[] IS NULL OR status = ANY($3))
          AND sequence_number < CASE
            WHEN $4::uuid IS NULL THEN ${Number.MAX_SAFE_INTEGER}
            ELSE (SELECT sequence_number FROM withdrawals WHERE id = $4)
          END
        ORDER BY sequence_number DESC LIMIT $5
      ) withdrawal
      WHERE employment.cpf = $1 AND employment.phone = $2
      ORDER BY sequence_number DESC LIMIT $5`,
    values: [
      session.cpf,
      session.phone,
      page.statuses,
      page.cursor,
      page.limit,
    ],
  });
}
