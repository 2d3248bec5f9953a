import type { MatchedEmployment } from '@folego/core';
import type { Queryable } from '../database/pool';
import type { Session } from '../sessions/session';

/** Lists active employments first, then the most recent admission. */
export async function selectMatchedEmployments(
  database: Queryable,
  { cpf, phone }: Session
): Promise<MatchedEmployment[]> {
  const { rows } = await database.query<MatchedEmployment>(
    `SELECT employment.id, employer.name AS "employerName", employment.status
     FROM employments employment
     JOIN employers employer ON employer.id = employment.employer_id
     WHERE employment.cpf = $1 AND employment.phone = $2
     ORDER BY employment.status, employment.admission_date DESC, employer.name, employment.id`,
    [cpf, phone]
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
    `UPDATE accounts account SET linked_employment_id = employment.id
     FROM employments employment
     WHERE account.id = $1 AND employment.id = $2
       AND employment.cpf = account.cpf AND employment.phone = account.phone`,
    [accountId, employmentId]
  );
  return rowCount === 1;
}

/**
 * Takes the bills of each account with the same CPF whose linked employment now has the session's
 * phone. Unlinking that account makes it link again, and recover the bills, if payroll reverts.
 */
export async function transferPreviousBills(
  database: Queryable,
  { accountId, cpf, phone }: Session
): Promise<void> {
  await database.query(
    `WITH previous_account AS (
       UPDATE accounts SET linked_employment_id = NULL
       WHERE id <> $1 AND cpf = $2
         AND linked_employment_id IN (SELECT id FROM employments WHERE cpf = $2 AND phone = $3)
       RETURNING id
     )
     UPDATE bills SET account_id = $1
     FROM previous_account WHERE bills.account_id = previous_account.id`,
    [accountId, cpf, phone]
  );
}
