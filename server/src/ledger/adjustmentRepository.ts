import type { AdjustmentRequest, Decision } from '@folego/core/provider';
import type {
  EmployerScope,
  EmployerTransaction,
} from '../employers/employerTransaction';
import type { NewEntry } from './appendEntries';

export interface AdjustmentRow {
  id: number;
  request: AdjustmentRequest;
  createdAt: Date;
  voidedAt: Date | null;
  voidDecision: Decision | null;
}

export interface AdjustableWithdrawal {
  id: string;
  ledgerTotalCents: number;
  hasPayout: boolean;
}

export async function findAdjustment(
  { client, employerId }: EmployerScope,
  externalId: string
): Promise<AdjustmentRow | undefined> {
  const { rows } = await client.query<AdjustmentRow>(
    `SELECT adjustment.id,
            json_build_object(
              'employmentId', employment.external_id, 'kind', kind, 'amountCents', amount_cents,
              'withdrawalId', withdrawal_id, 'reason', reason, 'operator', operator
            ) AS request,
            created_at AS "createdAt", voided_at AS "voidedAt",
            CASE WHEN voided_at IS NOT NULL
              THEN json_build_object('reason', void_reason, 'operator', void_operator)
            END AS "voidDecision"
     FROM ledger_adjustments adjustment
     JOIN employments employment ON employment.id = employment_id
     WHERE adjustment.employer_id = $1 AND adjustment.external_id = $2`,
    [employerId, externalId]
  );
  return rows[0];
}

/** Returns the new adjustment's id. */
export async function insertAdjustment(
  { client, employerId, now }: EmployerTransaction,
  ids: { externalId: string; employmentId: string },
  { kind, amountCents, withdrawalId, reason, operator }: AdjustmentRequest
): Promise<number> {
  const { rows } = await client.query<{ id: number }>(
    `INSERT INTO ledger_adjustments (
       employer_id, external_id, employment_id, kind, amount_cents, withdrawal_id, reason, operator, created_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [
      employerId,
      ids.externalId,
      ids.employmentId,
      kind,
      amountCents,
      withdrawalId,
      reason,
      operator,
      now,
    ]
  );
  return rows[0]!.id;
}

export async function markAdjustmentVoided(
  { client, now }: EmployerTransaction,
  id: number,
  { reason, operator }: Decision
): Promise<void> {
  await client.query(
    'UPDATE ledger_adjustments SET voided_at = $2, void_reason = $3, void_operator = $4 WHERE id = $1',
    [id, now, reason, operator]
  );
}

/** Selects the withdrawal `withdrawalId`, or else those outstanding or in credit, oldest first. */
export async function selectAdjustableWithdrawals(
  { client, employerId }: EmployerScope,
  employmentId: string,
  withdrawalId: string | null
): Promise<AdjustableWithdrawal[]> {
  const { rows } = await client.query<AdjustableWithdrawal>(
    `SELECT id, ledger_total_cents AS "ledgerTotalCents", auth_code IS NOT NULL AS "hasPayout"
     FROM withdrawals
     WHERE employer_id = $1 AND employment_id = $2
       AND (id = $3 OR ($3 IS NULL AND ledger_total_cents <> 0))
     ORDER BY sequence_number`,
    [employerId, employmentId, withdrawalId]
  );
  return rows;
}

/**
 * Selects the entries that undo an adjustment. A write-off is undone by what remains of it, and a
 * repayment restores the write-offs that it undid, unless they have been voided since.
 */
export async function selectOppositeEntries(
  { client }: EmployerScope,
  adjustmentId: number
): Promise<NewEntry[]> {
  const { rows } = await client.query<NewEntry>(
    `SELECT entry.withdrawal_id AS "withdrawalId", entry.kind, write_off_id AS "writeOffId",
            -sum(entry.amount_cents) AS "amountCents"
     FROM ledger_entries entry
     LEFT JOIN ledger_adjustments write_off ON write_off.id = write_off_id
     WHERE (adjustment_id = $1 OR write_off_id = $1) AND write_off.voided_at IS NULL
     GROUP BY entry.withdrawal_id, entry.kind, write_off_id
     ORDER BY min(entry.id)`,
    [adjustmentId]
  );
  return rows;
}
