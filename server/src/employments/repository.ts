import type { MatchedEmployment } from '@folego/core';
import type { Queryable } from '../database/pool';

/** Lists active employments first, then the most recent admission. */
export async function selectMatchedEmployments(
  database: Queryable,
  accountId: string
): Promise<MatchedEmployment[]> {
  const { rows } = await database.query<MatchedEmployment>(
    `SELECT employment.id, employer.name AS "employerName", employment.status
     FROM account_employments
     JOIN employments employment ON employment.id = employment_id
     JOIN employers employer ON employer.id = employment.employer_id
     WHERE account_id = $1
     ORDER BY employment.status, employment.admission_date DESC, employer.name, employment.id`,
    [accountId]
  );
  return rows;
}

/** Returns false, and changes nothing, unless the employment has the account's CPF and phone. */
export async function updateLinkedEmployment(
  database: Queryable,
  accountId: string,
  employmentId: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE accounts SET linked_employment_id = employment_id
     FROM account_employments
     WHERE id = account_id AND account_id = $1 AND employment_id = $2`,
    [accountId, employmentId]
  );
  return rowCount === 1;
}
