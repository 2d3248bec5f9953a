import {
  allocateCents,
  formatDecimal,
  type LedgerEntryKind,
  type PayrollReference,
} from '@folego/core';
import type { Decision } from '@folego/core/provider';
import type { PoolClient } from 'pg';
import type { Clock } from '../context';
import { nestRows } from '../database/nestedRows';
import { enqueueSms } from '../sms/smsOutbox';
import { lockLedgerForAppend } from './ledgerLock';

export interface LedgerTransaction {
  client: PoolClient;
  clock: Clock;
  employerId: number;
}

export interface NewEntry {
  withdrawalId: string;
  kind: LedgerEntryKind;
  /** Signed. An entry of 0 is left out. */
  amountCents: number;
  /** For a `writeOff` entry, the write-off that it makes or undoes. */
  writeOffId?: number | null;
}

/** What caused a group of entries. It is empty for a payout that the gateway confirmed. */
export interface EntrySource {
  run?: PayrollReference & { externalId: string };
  adjustmentId?: number;
  decision?: Decision;
}

/** The only code that writes ledger entries or changes a withdrawal's total. */
export async function appendEntries(
  { client, clock, employerId }: LedgerTransaction,
  source: EntrySource,
  entries: NewEntry[]
): Promise<void> {
  await lockLedgerForAppend(client, employerId);
  const createdAt = clock.getTime();

  const creditedIds = await postEntries(client, source, entries, createdAt);
  if (creditedIds.length === 0) return;
  const recoveries = await planWriteOffRecoveries(client, creditedIds);
  await postEntries(client, source, recoveries, createdAt);
  await client.query(
    'UPDATE withdrawals SET credited_at = $2 WHERE id = ANY($1) AND ledger_total_cents < 0',
    [creditedIds, createdAt]
  );
  await announceCredits(client, creditedIds);
}

/**
 * Inserts the entries and adds them to their withdrawals' totals. An advance is `repaid` while it has
 * nothing outstanding or written off. Returns the ids of those in credit that the entries lowered or wrote off.
 */
async function postEntries(
  client: PoolClient,
  { run, adjustmentId, decision }: EntrySource,
  entries: NewEntry[],
  createdAt: Date
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `WITH entry AS (
       INSERT INTO ledger_entries (
         withdrawal_id, employer_id, kind, amount_cents, write_off_id, bank_reference,
         created_at, entry_date, run_external_id, run_kind, run_month, adjustment_id, reason, operator
       )
       SELECT withdrawal.id, employer.id, input.kind, input.amount_cents, input.write_off_id,
              CASE WHEN input.kind IN ('payout', 'reversal') THEN payout_reference END,
              $5, timezone(employer.time_zone, $5::timestamptz)::date, $6, $7, $8, $9, $10, $11
       FROM unnest($1::uuid[], $2::ledger_entry_kind[], $3::integer[], $4::bigint[])
         WITH ORDINALITY AS input (withdrawal_id, kind, amount_cents, write_off_id, position)
       JOIN withdrawals withdrawal ON withdrawal.id = input.withdrawal_id
       JOIN employers employer ON employer.id = withdrawal.employer_id
       WHERE input.amount_cents <> 0
       ORDER BY position
       RETURNING withdrawal_id, kind, amount_cents
     ), change AS (
       SELECT withdrawal_id, sum(amount_cents) AS total_change,
              coalesce(-sum(amount_cents) FILTER (WHERE kind = 'writeOff'), 0) AS write_off_change
       FROM entry GROUP BY withdrawal_id
     ), updated AS (
       UPDATE withdrawals
       SET ledger_total_cents = ledger_total_cents + total_change,
           written_off_cents = written_off_cents + write_off_change,
           status = CASE
             WHEN status = 'failed' OR type = 'billPayment' THEN status
             WHEN ledger_total_cents + total_change > 0 THEN 'paid'
             WHEN written_off_cents + write_off_change > 0 THEN 'paid'
             ELSE 'repaid'
           END
       FROM change WHERE id = withdrawal_id
       RETURNING id, ledger_total_cents, total_change, write_off_change
     )
     SELECT id FROM updated WHERE ledger_total_cents < 0 AND (total_change < 0 OR write_off_change > 0)`,
    [
      entries.map((entry) => entry.withdrawalId),
      entries.map((entry) => entry.kind),
      entries.map((entry) => entry.amountCents),
      entries.map((entry) => entry.writeOffId),
      createdAt,
      run?.externalId,
      run?.kind,
      run?.month,
      adjustmentId,
      decision?.reason,
      decision?.operator,
    ]
  );
  return rows.map(({ id }) => id);
}

const SELECT_REMAINING_WRITE_OFFS = `
  SELECT write_off_id AS id, -sum(amount_cents) AS "remainingCents"
  FROM ledger_entries
  WHERE withdrawal_id = withdrawal.id AND kind = 'writeOff'
  GROUP BY write_off_id ORDER BY write_off_id`;

/** A write-off never produces a credit, so what is recovered beyond the total undoes write-offs first. */
async function planWriteOffRecoveries(
  client: PoolClient,
  creditedIds: string[]
): Promise<NewEntry[]> {
  const { rows } = await client.query<{
    withdrawalId: string;
    creditCents: number;
    writeOffs: { id: number; remainingCents: number }[];
  }>(
    `SELECT id AS "withdrawalId", -ledger_total_cents AS "creditCents",
            ${nestRows(SELECT_REMAINING_WRITE_OFFS)} AS "writeOffs"
     FROM withdrawals withdrawal
     WHERE id = ANY($1) AND written_off_cents > 0`,
    [creditedIds]
  );
  return rows.flatMap(({ withdrawalId, creditCents, writeOffs }) =>
    allocateCents(
      creditCents,
      writeOffs,
      (writeOff) => writeOff.remainingCents
    ).map(({ item, amountCents }) => ({
      withdrawalId,
      kind: 'writeOff' as const,
      amountCents,
      writeOffId: item.id,
    }))
  );
}

async function announceCredits(
  client: PoolClient,
  creditedIds: string[]
): Promise<void> {
  const { rows } = await client.query<{ phone: string; creditCents: number }>(
    `SELECT employment.phone, -sum(ledger_total_cents)::bigint AS "creditCents"
     FROM employments employment
     JOIN withdrawals ON withdrawals.employer_id = employment.employer_id AND employment_id = employment.id
     WHERE ledger_total_cents < 0 AND employment.phone IS NOT NULL
       AND employment.id IN (SELECT employment_id FROM withdrawals WHERE id = ANY($1) AND ledger_total_cents < 0)
     GROUP BY employment.id`,
    [creditedIds]
  );
  await enqueueSms(
    client,
    rows.map(({ phone, creditCents }) => ({
      phone,
      text: `Fôlego: você tem um crédito de R$ ${formatDecimal(creditCents)}, que vamos devolver. Veja no Extrato do app.`,
    }))
  );
}
