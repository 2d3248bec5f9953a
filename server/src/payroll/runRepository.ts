import type { PayrollReference } from '@folego/core';
import type { Queryable } from '../database/pool';
import type {
  EmployerScope,
  EmployerTransaction,
} from '../employers/employerTransaction';
import { ApiError } from '../errors/apiError';

export interface RunRow extends PayrollReference {
  id: number;
  externalId: string;
  coversAllEmployments: boolean;
  isOpen: boolean;
}

const RUN_COLUMNS = `
  id, external_id AS "externalId", kind, month,
  covers_all_employments AS "coversAllEmployments", closed_at IS NULL AS "isOpen"`;

/** `condition` is an SQL literal that refers to `value` as $2. */
async function findLatestRun(
  { client, employerId }: EmployerScope,
  condition: string,
  value: string | number
): Promise<RunRow | undefined> {
  const { rows } = await client.query<RunRow>(
    `SELECT ${RUN_COLUMNS} FROM payroll_runs
     WHERE employer_id = $1 AND ${condition} ORDER BY month DESC LIMIT 1`,
    [employerId, value]
  );
  return rows[0];
}

export function findRun(scope: EmployerScope, externalId: string) {
  return findLatestRun(scope, 'external_id = $2', externalId);
}

export function findLatestMonthlyRun(scope: EmployerScope) {
  return findLatestRun(scope, 'kind = $2', 'monthly');
}

export function findFinalRun(scope: EmployerScope, year: number) {
  return findLatestRun(scope, "kind = 'thirteenthFinal' AND year = $2", year);
}

export async function requireRun(
  scope: EmployerScope,
  externalId: string
): Promise<RunRow> {
  const run = await findRun(scope, externalId);
  if (!run)
    throw new ApiError('NOT_FOUND', `The employer has no run "${externalId}"`);
  return run;
}

/** `memberIds` is null for a run that covers all employments. */
export async function insertRun(
  { client, employerId, now }: EmployerTransaction,
  run: PayrollReference & { externalId: string; memberIds: string[] | null }
): Promise<RunRow> {
  const { rows } = await client.query<RunRow>(
    `INSERT INTO payroll_runs (employer_id, external_id, kind, month, covers_all_employments, opened_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${RUN_COLUMNS}`,
    [
      employerId,
      run.externalId,
      run.kind,
      run.month,
      run.memberIds === null,
      now,
    ]
  );
  const insertedRun = rows[0]!;
  await client.query(
    'INSERT INTO payroll_run_members (run_id, employment_id) SELECT $1, unnest($2::uuid[])',
    [insertedRun.id, run.memberIds]
  );
  return insertedRun;
}

/** Returns the provider's ids of the employments that the run lists. */
export async function selectMemberExternalIds(
  database: Queryable,
  runId: number
): Promise<Set<string>> {
  const { rows } = await database.query<{ externalId: string }>(
    `SELECT external_id AS "externalId"
     FROM payroll_run_members JOIN employments ON id = employment_id
     WHERE run_id = $1`,
    [runId]
  );
  return new Set(rows.map((row) => row.externalId));
}

/** Selects the runs opened before the one with id `beforeId`, the last opened first. */
export async function selectRunPage(
  { client, employerId }: EmployerScope,
  beforeId: number | null,
  limit: number
) {
  const { rows } = await client.query<
    RunRow & { openedAt: Date; closedAt: Date | null }
  >(
    `SELECT ${RUN_COLUMNS}, opened_at AS "openedAt", closed_at AS "closedAt"
     FROM payroll_runs
     WHERE employer_id = $1 AND ($2::integer IS NULL OR id < $2)
     ORDER BY id DESC LIMIT $3`,
    [employerId, beforeId, limit]
  );
  return rows;
}

export async function hasNonZeroResult(
  database: Queryable,
  runId: number
): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM payroll_deductions WHERE run_id = $1 AND deducted_cents > 0
     UNION ALL
     SELECT FROM thirteenth_instalments WHERE run_id = $1 AND paid_cents > 0
     LIMIT 1`,
    [runId]
  );
  return rowCount === 1;
}

export async function deleteRun(
  database: Queryable,
  runId: number
): Promise<void> {
  await replaceInstalments(database, runId, []);
  await database.query('DELETE FROM payroll_runs WHERE id = $1', [runId]);
}

export async function markRunClosed(
  { client, now }: EmployerTransaction,
  runId: number
): Promise<void> {
  await client.query(
    'UPDATE payroll_runs SET closed_at = coalesce(closed_at, $2) WHERE id = $1',
    [runId, now]
  );
}

export async function replaceInstalments(
  database: Queryable,
  runId: number,
  instalments: { employmentId: string; paidCents: number }[]
): Promise<void> {
  await database.query('DELETE FROM thirteenth_instalments WHERE run_id = $1', [
    runId,
  ]);
  await database.query(
    `INSERT INTO thirteenth_instalments (run_id, employment_id, year, paid_cents)
     SELECT run.id, "employmentId", run.year, "paidCents"
     FROM payroll_runs run, json_to_recordset($2) AS input ("employmentId" uuid, "paidCents" integer)
     WHERE run.id = $1`,
    [runId, JSON.stringify(instalments)]
  );
}
