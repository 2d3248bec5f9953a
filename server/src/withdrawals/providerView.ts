// Withdrawals as the provider reads them: the receipt, with what the employee does not see.
import type { ProviderWithdrawal } from '@folego/core/provider';
import { z } from 'zod';
import { loadPayrollContext } from '../balances/snapshot';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';
import { buildPage, LIST_PAGE_SIZE, parseCursor } from '../http/paging';
import { selectWithdrawalEntries } from '../ledger/entryRepository';
import { WITHDRAWAL_COLUMNS, type WithdrawalRow } from './repository';
import { normalizeCreatedAt, serializeWithdrawal } from './serialization';

type AuditedRow = WithdrawalRow &
  Pick<
    ProviderWithdrawal,
    'reference' | 'authorizationVersion' | 'approvedBalance' | 'decisions'
  > & { sequenceNumber: number };

const SELECT_DECISIONS = `
  SELECT outcome, reference, reason, operator, created_at AS "createdAt"
  FROM payment_decisions WHERE withdrawal_id = withdrawal.id ORDER BY id`;

const SELECT_AUDITED_ROWS = `
  SELECT ${WITHDRAWAL_COLUMNS}, sequence_number AS "sequenceNumber", payout_reference AS reference,
         authorization_version AS "authorizationVersion", approved_balance AS "approvedBalance",
         ${nestRows(SELECT_DECISIONS)} AS decisions
  FROM withdrawals withdrawal`;

export async function loadProviderWithdrawal(
  database: Queryable,
  id: string,
  now: Date
): Promise<ProviderWithdrawal> {
  const { rows } = await database.query<AuditedRow>(
    `${SELECT_AUDITED_ROWS} WHERE id = $1`,
    [id]
  );
  const withdrawals = await serializeRows(
    database,
    rows[0]!.employmentId,
    rows,
    now
  );
  return withdrawals[0]!;
}

export async function listProviderWithdrawals(
  database: Queryable,
  employmentId: string,
  cursor: string | undefined,
  now: Date
) {
  const { rows } = await database.query<AuditedRow>(
    `${SELECT_AUDITED_ROWS}
     WHERE employment_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC LIMIT $3`,
    [employmentId, parseCursor(cursor, z.int()), LIST_PAGE_SIZE + 1]
  );
  const { items, nextCursor } = buildPage(
    rows,
    LIST_PAGE_SIZE,
    (row) => row.sequenceNumber
  );
  return {
    items: await serializeRows(database, employmentId, items, now),
    nextCursor,
  };
}

async function serializeRows(
  database: Queryable,
  employmentId: string,
  rows: AuditedRow[],
  now: Date
): Promise<ProviderWithdrawal[]> {
  const context = await loadPayrollContext(database, employmentId, now);
  const entries = await selectWithdrawalEntries(
    database,
    rows.map(({ id }) => id)
  );
  return rows.map((row) => ({
    ...serializeWithdrawal(row, context),
    reference: row.reference,
    authorizationVersion: row.authorizationVersion,
    approvedBalance: row.approvedBalance,
    entries: entries.filter(({ withdrawalId }) => withdrawalId === row.id),
    decisions: row.decisions.map(normalizeCreatedAt),
  }));
}
