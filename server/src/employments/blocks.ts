import type { Decision } from '@folego/core/provider';
import { deleteCredentials } from '../accounts/repository';
import { resetWrongCodeCount } from '../auth/smsCodes';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { requireEmployment } from '../employers/employmentLookup';
import { revokeAccountSessions } from '../sessions/revocation';

export async function blockEmployment(
  transaction: EmployerTransaction,
  externalId: string,
  { reason, operator }: Decision
): Promise<void> {
  const { client, now } = transaction;
  const { id } = await requireEmployment(transaction, externalId);
  await client.query(
    `UPDATE employments
     SET blocked_at = coalesce(blocked_at, $2), block_reason = $3, block_operator = $4
     WHERE id = $1`,
    [id, now, reason, operator]
  );

  const { rows } = await client.query<{ accountId: string }>(
    'SELECT account_id AS "accountId" FROM protected_accounts WHERE employment_id = $1',
    [id]
  );
  for (const { accountId } of rows) {
    await deleteCredentials(client, accountId);
    await revokeAccountSessions(client, accountId, { reason: 'blocked' });
  }
}

export async function unblockEmployment(
  transaction: EmployerTransaction,
  externalId: string
): Promise<void> {
  const { client } = transaction;
  const { id } = await requireEmployment(transaction, externalId);
  // Every session of a blocked employment began during the block, so it may be the thief's.
  await client.query(
    `UPDATE sessions SET sign_in_method = 'smsDuringBlock'
     FROM protected_accounts JOIN employments ON employments.id = employment_id
     WHERE employment_id = $1 AND blocked_at IS NOT NULL
       AND sessions.account_id = protected_accounts.account_id`,
    [id]
  );
  const { rows } = await client.query<{ cpf: string; phone: string | null }>(
    'UPDATE employments SET blocked_at = NULL WHERE id = $1 RETURNING cpf, phone',
    [id]
  );
  const { cpf, phone } = rows[0]!;
  if (phone) await resetWrongCodeCount(client, { cpf, phone });
}
