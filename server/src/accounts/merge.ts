import type { PoolClient } from 'pg';
import { revokeAccountSessions } from '../sessions/revocation';
import { deleteCredentials, lockAccountForDeletion } from './repository';

interface PreviousAccount {
  id: string;
  /** Payroll replaced the account's phone by the one before it, so it may be a stranger's. */
  wasPhoneReverted: boolean;
  hasInheritedCredentials: boolean;
}

/** Merges into `accountId` the accounts that linked its employments under another phone. */
export async function mergePreviousAccounts(
  client: PoolClient,
  accountId: string
): Promise<void> {
  for (const previous of await selectPreviousAccounts(client, accountId)) {
    await lockAccountForDeletion(client, previous.id);
    if (previous.wasPhoneReverted && !previous.hasInheritedCredentials)
      await deleteCredentials(client, previous.id);
    await revokeAccountSessions(client, previous.id, {
      reason: 'phoneChanged',
    });
    await client.query(
      'UPDATE bills SET account_id = $1 WHERE account_id = $2',
      [accountId, previous.id]
    );
    await mergeAccountRow(client, accountId, previous.id);
  }
}

/** Retries the merges that were omitted at a link because one of `employmentIds` had the old phone. */
export async function retryDeferredMerges(
  client: PoolClient,
  employmentIds: string[]
): Promise<void> {
  const { rows } = await client.query<{ id: string }>(
    `SELECT DISTINCT account.id
     FROM account_employments own
     JOIN accounts account ON account.id = own.account_id
     JOIN stale_links ON stale_links.employment_id = account.linked_employment_id
     WHERE own.employment_id = ANY($1) AND stale_links.account_id <> account.id`,
    [employmentIds]
  );
  for (const { id } of rows) await mergePreviousAccounts(client, id);
}

/** Omits an account whose phone an active employment still holds. */
async function selectPreviousAccounts(
  client: PoolClient,
  accountId: string
): Promise<PreviousAccount[]> {
  const { rows } = await client.query<PreviousAccount>(
    `SELECT previous.id, previous.has_inherited_credentials AS "hasInheritedCredentials",
            (employment.phone = employment.phone_before_hold) IS TRUE AS "wasPhoneReverted"
     FROM account_employments own
     JOIN employments employment ON employment.id = own.employment_id
     JOIN stale_links ON stale_links.employment_id = employment.id
     JOIN accounts previous ON previous.id = stale_links.account_id
     WHERE own.account_id = $1
       AND NOT EXISTS (
         SELECT FROM account_employments WHERE account_id = previous.id AND is_active
       )
     ORDER BY previous.created_at DESC`,
    [accountId]
  );
  return rows;
}

/** Deletes the previous row. Its values fill in those that the account has not set. */
async function mergeAccountRow(
  client: PoolClient,
  accountId: string,
  previousId: string
): Promise<void> {
  // The four credential columns are null together, so they all come from one account.
  await client.query(
    `WITH previous AS (DELETE FROM accounts WHERE id = $2 RETURNING *)
     UPDATE accounts account
     SET email = coalesce(account.email, previous.email),
         password_salt = coalesce(account.password_salt, previous.password_salt),
         password_hash = coalesce(account.password_hash, previous.password_hash),
         credentials_set_at = coalesce(account.credentials_set_at, previous.credentials_set_at),
         has_inherited_credentials = account.has_inherited_credentials
           OR (account.email IS NULL AND previous.email IS NOT NULL),
         has_shared_credentials = account.has_shared_credentials
           OR (account.email IS NULL AND previous.has_shared_credentials),
         has_cpf_pix_key = account.has_cpf_pix_key OR previous.has_cpf_pix_key,
         profile_type = coalesce(nullif(account.profile_type, 'unknown'), previous.profile_type),
         article_reads = account.article_reads || previous.article_reads,
         notification_choices = previous.notification_choices || account.notification_choices,
         device_time_zone = coalesce(account.device_time_zone, previous.device_time_zone)
     FROM previous WHERE account.id = $1`,
    [accountId, previousId]
  );
}
