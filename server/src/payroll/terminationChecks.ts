import type { EmployerScope } from '../employers/employerTransaction';
import type { StoredEmployment } from '../employers/employmentLookup';
import { assertNoFieldErrors } from '../errors/fieldErrors';

/** A termination run is the last to include an employment, so it must be able to freeze all of its debt. */
export async function assertReadyForTermination(
  scope: EmployerScope,
  employments: StoredEmployment[]
): Promise<void> {
  const ids = employments.map(({ id }) => id);
  const openRuns = await findOpenRuns(scope, ids);
  const unsettledWithdrawals = await findUnsettledWithdrawals(scope, ids);

  function findConflict({
    id,
    externalId,
    status,
  }: StoredEmployment): string | null {
    if (status !== 'terminated')
      return `employment "${externalId}" is ${status}, not terminated`;
    if (openRuns.has(id))
      return `open run "${openRuns.get(id)}" holds withdrawals of "${externalId}"`;
    if (unsettledWithdrawals.has(id))
      return `withdrawal ${unsettledWithdrawals.get(id)} of "${externalId}" is still processing; wait for it or resolve it`;
    return null;
  }

  const errors = employments.flatMap((employment, index) => {
    const reason = findConflict(employment);
    return reason ? { index, field: 'employmentId', reason } : [];
  });
  assertNoFieldErrors(errors, 'PAYROLL_CONFLICT');
}

/** Maps each of `employmentIds` that has a withdrawal in an open run to that run's external id. */
async function findOpenRuns(
  { client, employerId }: EmployerScope,
  employmentIds: string[]
): Promise<Map<string, string>> {
  const { rows } = await client.query<[string, string]>({
    rowMode: 'array',
    text: `
      SELECT employment_id, run.external_id
      FROM payroll_runs run JOIN payroll_deductions ON run_id = run.id
      WHERE run.employer_id = $1 AND run.closed_at IS NULL AND employment_id = ANY($2)`,
    values: [employerId, employmentIds],
  });
  return new Map(rows);
}

/** Maps each of `employmentIds` that has an unsettled withdrawal to that withdrawal's id. */
async function findUnsettledWithdrawals(
  { client, employerId }: EmployerScope,
  employmentIds: string[]
): Promise<Map<string, string>> {
  const { rows } = await client.query<[string, string]>({
    rowMode: 'array',
    text: `
      SELECT employment_id, id FROM withdrawals
      WHERE employer_id = $1 AND employment_id = ANY($2) AND settled_at IS NULL`,
    values: [employerId, employmentIds],
  });
  return new Map(rows);
}
