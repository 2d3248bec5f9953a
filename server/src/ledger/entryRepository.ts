import {
  getNetPayout,
  ledgerEntryKindSchema,
  sumAmounts,
  sumCents,
  type LedgerEntryKind,
} from '@folego/core';
import type { LedgerSummary, ProviderEntry } from '@folego/core/provider';
import type { Queryable } from '../database/pool';
import type { EmployerScope } from '../employers/employerTransaction';

/** The `LedgerEntry` of the row `entry`. */
export const ENTRY_COLUMNS = `
  entry.kind, entry.amount_cents AS "amountCents", entry.created_at AS "createdAt",
  CASE WHEN run_kind IS NOT NULL THEN json_build_object('kind', run_kind, 'month', run_month) END AS payroll`;

/** The entries dated from `from` to `to`, as the ledger stood at the entry `lastEntryId`. */
export interface EntryRange {
  from: string;
  to: string;
  lastEntryId: number;
}

export type EntryPosition = Pick<ProviderEntry, 'date' | 'id'>;

interface EntryRow extends Omit<ProviderEntry, 'createdAt'> {
  createdAt: Date;
  feeCents: number;
}

/** `entriesSql` is an SQL literal that selects rows of `ledger_entries`. */
async function selectEntries(
  database: Queryable,
  entriesSql: string,
  values: unknown[]
): Promise<ProviderEntry[]> {
  const { rows } = await database.query<EntryRow>(
    `SELECT entry.id, ${ENTRY_COLUMNS}, entry_date AS date, employment.external_id AS "employmentId",
            entry.withdrawal_id AS "withdrawalId", run_external_id AS "runId",
            adjustment.external_id AS "adjustmentId", entry.reason, entry.operator,
            withdrawal.fee_cents AS "feeCents", bank_reference AS reference
     FROM (${entriesSql}) entry
     JOIN withdrawals withdrawal ON withdrawal.id = entry.withdrawal_id
     JOIN employments employment ON employment.id = withdrawal.employment_id
     LEFT JOIN ledger_adjustments adjustment ON adjustment.id = entry.adjustment_id
     ORDER BY entry_date, entry.id`,
    values
  );
  return rows.map(serializeEntry);
}

function serializeEntry(row: EntryRow): ProviderEntry {
  const isBankTransfer = row.kind === 'payout' || row.kind === 'reversal';
  const feeCents = getSignedFee(row);
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    feeCents: isBankTransfer ? feeCents : undefined,
    netCents: isBankTransfer
      ? getNetPayout(row.amountCents, feeCents)
      : undefined,
    reference: isBankTransfer ? row.reference : undefined,
  };
}

function getSignedFee({
  kind,
  feeCents,
}: {
  kind: LedgerEntryKind;
  feeCents: number;
}): number {
  return kind === 'reversal' ? 0 - feeCents : feeCents;
}

export function selectWithdrawalEntries(
  database: Queryable,
  withdrawalIds: string[]
) {
  return selectEntries(
    database,
    'SELECT * FROM ledger_entries WHERE withdrawal_id = ANY($1)',
    [withdrawalIds]
  );
}

export function selectAdjustmentEntries(
  database: Queryable,
  adjustmentId: number
) {
  return selectEntries(
    database,
    'SELECT * FROM ledger_entries WHERE adjustment_id = $1',
    [adjustmentId]
  );
}

export function selectEntryPage(
  { client, employerId }: EmployerScope,
  range: EntryRange,
  after: EntryPosition | undefined,
  limit: number
) {
  return selectEntries(
    client,
    `SELECT * FROM ledger_entries
     WHERE employer_id = $1 AND (entry_date, id) > ($2, $3) AND entry_date <= $4 AND id <= $5
     ORDER BY entry_date, id LIMIT $6`,
    [
      employerId,
      after?.date ?? range.from,
      after?.id ?? 0,
      range.to,
      range.lastEntryId,
      limit,
    ]
  );
}

export async function selectLedgerSummary(
  { client, employerId }: EmployerScope,
  { from, to, lastEntryId }: EntryRange
): Promise<LedgerSummary> {
  const opening = await client.query<{ amountCents: number }>(
    `SELECT coalesce(sum(amount_cents), 0) AS "amountCents"
     FROM ledger_entries WHERE employer_id = $1 AND entry_date < $2 AND id <= $3`,
    [employerId, from, lastEntryId]
  );
  const { rows } = await client.query<{
    kind: LedgerEntryKind;
    amountCents: number;
    feeCents: number;
  }>(
    `SELECT kind, sum(amount_cents) AS "amountCents",
            coalesce(sum((SELECT fee_cents FROM withdrawals WHERE id = withdrawal_id))
                     FILTER (WHERE kind IN ('payout', 'reversal')), 0) AS "feeCents"
     FROM ledger_entries
     WHERE employer_id = $1 AND entry_date BETWEEN $2 AND $3 AND id <= $4
     GROUP BY kind`,
    [employerId, from, to, lastEntryId]
  );

  const openingCents = opening.rows[0]!.amountCents;
  const totals = ledgerEntryKindSchema.options.map((kind) => [
    kind,
    sumAmounts(rows.filter((row) => row.kind === kind)),
  ]);
  return {
    openingCents,
    closingCents: openingCents + sumAmounts(rows),
    totals: Object.fromEntries(totals),
    feeCents: sumCents(rows, getSignedFee),
  };
}
