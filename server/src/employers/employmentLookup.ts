import type { EmploymentStatus, FieldError } from '@folego/core';
import { ApiError } from '../errors/apiError';
import type { EmployerScope } from './employerTransaction';

export interface StoredEmployment {
  id: string;
  externalId: string;
  admissionDate: string;
  status: EmploymentStatus;
}

/** Maps each known id of `externalIds` to its employment. */
export async function findEmployments(
  { client, employerId }: EmployerScope,
  externalIds: string[]
): Promise<Map<string, StoredEmployment>> {
  const { rows } = await client.query<StoredEmployment>(
    `SELECT id, external_id AS "externalId", admission_date AS "admissionDate", status
     FROM employments WHERE employer_id = $1 AND external_id = ANY($2)`,
    [employerId, externalIds]
  );
  return new Map(rows.map((employment) => [employment.externalId, employment]));
}

export async function requireEmployment(
  scope: EmployerScope,
  externalId: string
): Promise<StoredEmployment> {
  const employments = await findEmployments(scope, [externalId]);
  const employment = employments.get(externalId);
  if (employment) return employment;
  throw new ApiError(
    'NOT_FOUND',
    `The employer has no employment "${externalId}"`
  );
}

export function describeUnknownEmployment(
  index: number,
  externalId: string
): FieldError {
  return {
    index,
    field: 'employmentId',
    reason: `employment "${externalId}" is unknown`,
  };
}
