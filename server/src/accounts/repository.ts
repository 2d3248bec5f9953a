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
  'email' | 'profileType' | 'notifications'
> {
  hasCpfPixKey: boolean;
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
  const { rows } = await database.query<AccountRow>(
    `SELECT email, profile_type AS "profileType", has_cpf_pix_key AS "hasCpfPixKey",
            json_build_object('billReminders', bill_reminders_enabled,
                              'paymentUpdates', payment_updates_enabled) AS notifications,
            (SELECT json_build_object(
               'id', employment.id, 'employeeName', employment.name, 'status', employment.status,
               'pixKey', employment.pix_key, 'bankAccount', employment.bank_account,
               'agreement', ${AGREEMENT_JSON})
             FROM employments employment
             JOIN employers employer ON employer.id = employment.employer_id
             WHERE employment.id = $2) AS employment
     FROM accounts WHERE id = $1`,
    [session.accountId, session.employment?.id]
  );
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

/** The foreign keys delete the account's sessions and detach its bills that have a payment. */
export async function deleteAccount(
  client: PoolClient,
  accountId: string
): Promise<void> {
  // These wait for payments and new bills in progress, in the order in which a settlement locks.
  await client.query('SELECT FROM bills WHERE account_id = $1 FOR UPDATE', [
    accountId,
  ]);
  await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [
    accountId,
  ]);

  await client.query(
    `DELETE FROM bills
     WHERE account_id = $1
       AND NOT EXISTS (SELECT FROM withdrawals WHERE bill_id = bills.id AND status <> 'failed')`,
    [accountId]
  );
  await client.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
