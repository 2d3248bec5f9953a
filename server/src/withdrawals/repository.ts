import type {
  BalanceAmount,
  FailureCode,
  LedgerEntry,
  WithdrawalState,
  WithdrawalStatus,
} from '@folego/core';
import { WITHDRAWAL_STATE_COLUMNS } from '../balances/snapshotParts';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';
import type { Destination } from '../destinations/destinations';
import { ENTRY_COLUMNS } from '../ledger/entryRepository';

export interface WithdrawalRow extends WithdrawalState {
  id: string;
  employmentId: string;
  feeCents: number;
  destination: Destination;
  billId: string | null;
  authCode: string | null;
  failureCode: FailureCode | null;
  createdAt: Date;
  processingAt: Date | null;
  settledAt: Date | null;
  entries: LedgerEntry[];
}

export interface NewWithdrawal extends WithdrawalRow {
  employerId: number;
  requestHash: Buffer;
  singleUseBoletoKey: string | null;
  authorizationVersion: string | null;
  approvedBalance: BalanceAmount;
}

/** The first page's upper bound. With a bound on every page, the index scan starts at the cursor. */
const MAX_BIGINT = 2n ** 63n - 1n;

const SELECT_ENTRIES = `
  SELECT ${ENTRY_COLUMNS} FROM ledger_entries entry WHERE withdrawal_id = withdrawal.id ORDER BY id`;

export const WITHDRAWAL_COLUMNS = `
  withdrawal.id, withdrawal.employment_id AS "employmentId", ${WITHDRAWAL_STATE_COLUMNS},
  fee_cents AS "feeCents", destination, bill_id AS "billId", auth_code AS "authCode",
  failure_code AS "failureCode", created_at AS "createdAt", processing_at AS "processingAt",
  settled_at AS "settledAt", ${nestRows(SELECT_ENTRIES)} AS entries`;

/** Returns false, and inserts nothing, if `row.id` is taken. */
export async function insertWithdrawal(
  database: Queryable,
  row: NewWithdrawal
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'insert-withdrawal',
    text: `
      INSERT INTO withdrawals (
        id, employment_id, employer_id, type, status, amount_cents, fee_cents, request_month,
        paycheck_parts, destination, bill_id, created_at, request_hash, single_use_boleto_key,
        authorization_version, approved_balance
      ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
      ON CONFLICT (id) DO NOTHING`,
    values: [
      row.id,
      row.employmentId,
      row.employerId,
      row.type,
      row.status,
      row.amountCents,
      row.feeCents,
      row.requestMonth,
      JSON.stringify(row.paycheckParts),
      row.destination,
      row.billId,
      row.createdAt,
      row.requestHash,
      row.singleUseBoletoKey,
      row.authorizationVersion,
      row.approvedBalance,
    ],
  });
  return rowCount === 1;
}

/** Looks up `id` among the withdrawals of all accounts. */
export async function selectRequestHash(
  database: Queryable,
  id: string
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ hash: Buffer }>({
    name: 'select-request-hash',
    text: 'SELECT request_hash AS hash FROM withdrawals WHERE id = $1',
    values: [id],
  });
  return rows[0]?.hash;
}

/** Returns undefined unless the account can use the withdrawal's employment. */
export async function selectWithdrawal(
  database: Queryable,
  accountId: string,
  id: string
): Promise<WithdrawalRow | undefined> {
  const { rows } = await database.query<WithdrawalRow>({
    name: 'select-withdrawal',
    text: `
      SELECT ${WITHDRAWAL_COLUMNS}
      FROM withdrawals withdrawal
      JOIN account_employments USING (employment_id)
      WHERE account_id = $1 AND withdrawal.id = $2`,
    values: [accountId, id],
  });
  return rows[0];
}

/** Selects the account's withdrawals, newest first, starting after the one with id `cursor`. */
export async function selectWithdrawalPage(
  database: Queryable,
  accountId: string,
  page: {
    statuses: WithdrawalStatus[] | null;
    cursor: string | null;
    limit: number;
  }
): Promise<WithdrawalRow[]> {
  const { rows } = await database.query<WithdrawalRow>({
    name: 'select-withdrawal-page',
    text: `
      SELECT ${WITHDRAWAL_COLUMNS}
      FROM account_employments access
      CROSS JOIN LATERAL (
        SELECT * FROM withdrawals
        WHERE employment_id = access.employment_id
          AND ($2::withdrawal_status[] IS NULL OR status = ANY($2))
          AND sequence_number < CASE
            WHEN $3::uuid IS NULL THEN ${MAX_BIGINT}
            ELSE (SELECT sequence_number FROM withdrawals WHERE id = $3)
          END
        ORDER BY sequence_number DESC LIMIT $4
      ) withdrawal
      WHERE access.account_id = $1
      ORDER BY sequence_number DESC LIMIT $4`,
    values: [accountId, page.statuses, page.cursor, page.limit],
  });
  return rows;
}
