import type { Account, NotificationSettings } from '@folego/core';
import type { PoolClient } from 'pg';
import type { SnapshotRow } from '../balances/repository';
import { AGREEMENT_JSON } from '../balances/snapshotParts';
import type { Queryable } from '../database/pool';
import type { Session } from '../sessions/session';

export type Identity = Pick<Account, 'cpf' | 'phone'>;

type EmploymentRow = Omit<NonNullable<Account['employment']>, 'destinations'> &
  Pick<SnapshotRow, 'pixKey' | 'bankAccount'>;

/** The parts of an account that its `Session` lacks. */
export interface AccountRow extends Pick<
  Account,
  | 'email'
  | 'profileType'
  | 'notifications'
  | 'outstandingCents'
  | 'processingCents'
> {
  hasCpfPixKey: boolean;
  /** This CPF and phone have linked an employment, possibly as an account that was then merged. */
  hasEverLinked: boolean;
  employment: EmploymentRow | null;
}

/** Returns the id of the account with this CPF and phone. */
export async function upsertAccount(
  database: Queryable,
  { cpf, phone }: Identity,
  now: Date
): Promise<string> {
  // DO NOTHING would return no row for an existing account.
  const { rows } = await database.query(
    `INSERT INTO accounts (cpf, phone, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (cpf, phone) DO UPDATE SET created_at = accounts.created_at
     RETURNING id`,
    [cpf, phone, now]
  );
  return rows[0].id;
}

export async function selectAccount(
  database: Queryable,
  session: Session
): Promise<AccountRow | undefined> {
  const { rows } = await database.query<AccountRow>({
    name: 'select-account',
    text: `
      SELECT email, profile_type AS "profileType", has_cpf_pix_key AS "hasCpfPixKey",
             json_build_object('billReminders', bill_reminders_enabled,
                               'paymentUpdates', payment_updates_enabled) AS notifications,
             linked_employment_id IS NOT NULL OR EXISTS (
               SELECT FROM employments
               WHERE cpf = account.cpf AND phone_before_hold = account.phone
                 AND phone IS DISTINCT FROM account.phone
             ) AS "hasEverLinked",
             (SELECT coalesce(sum(ledger_total_cents), 0)::bigint
              FROM account_employments JOIN withdrawals USING (employer_id, employment_id)
              WHERE account_id = $1 AND ledger_total_cents > 0) AS "outstandingCents",
             (SELECT coalesce(sum(amount_cents), 0)
              FROM account_employments JOIN withdrawals USING (employer_id, employment_id)
              WHERE account_id = $1 AND settled_at IS NULL) AS "processingCents",
             (SELECT json_build_object(
                'id', employment.id, 'employeeName', employment.name, 'status', employment.status,
                'pixKey', employment.pix_key, 'bankAccount', employment.bank_account,
                'agreement', ${AGREEMENT_JSON})
              FROM employments employment
              JOIN employers employer ON employer.id = employment.employer_id
              WHERE employment.id = $2) AS employment
      FROM accounts account WHERE id = $1`,
    values: [session.accountId, session.employment?.id],
  });
  return rows[0];
}

export async function enableCpfPixKey(
  database: Queryable,
  accountId: string
): Promise<void> {
  await database.query(
    'UPDATE accounts SET has_cpf_pix_key = true WHERE id = $1',
    [accountId]
  );
}

export async function updateNotificationSettings(
  database: Queryable,
  accountId: string,
  changes: Partial<NotificationSettings>
): Promise<void> {
  await database.query(
    'UPDATE accounts SET notification_choices = notification_choices || $2 WHERE id = $1',
    [accountId, changes]
  );
}

export async function deleteCredentials(
  database: Queryable,
  accountId: string
): Promise<void> {
  await database.query(
    `UPDATE accounts
     SET email = NULL, password_salt = NULL, password_hash = NULL, credentials_set_at = NULL,
         has_inherited_credentials = false, has_shared_credentials = false
     WHERE id = $1`,
    [accountId]
  );
}

/** Locks in the order of a settlement or a ledger write: withdrawals, bills, then the account. */
export async function lockAccountForDeletion(
  client: PoolClient,
  accountId: string
): Promise<void> {
  // Deleting a bill clears bill_id in its failed payments.
  await client.query(
    `SELECT FROM withdrawals
     WHERE status = 'failed' AND bill_id IN (SELECT id FROM bills WHERE account_id = $1)
     ORDER BY sequence_number FOR NO KEY UPDATE`,
    [accountId]
  );
  await client.query('SELECT FROM bills WHERE account_id = $1 FOR UPDATE', [
    accountId,
  ]);
  await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [
    accountId,
  ]);
}
