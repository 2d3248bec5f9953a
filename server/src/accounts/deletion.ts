import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import {
  lockSessionAccount,
  revokeAccountSessions,
} from '../sessions/revocation';
import { assertNoSecurityHold } from '../sessions/securityHold';
import { requireSmsSignIn, type Session } from '../sessions/session';
import { mergePreviousAccounts } from './merge';
import { lockAccountForDeletion } from './repository';

export function deleteAccount(
  { pool, clock }: ServerContext,
  session: Session
): Promise<void> {
  const { accountId } = session;
  return runInTransaction(pool, async (client) => {
    // First, because a batch and a withdrawal lock the employment before the account or its bills.
    await clearPreviousPhones(client, accountId);
    await lockAccountForDeletion(client, accountId);
    await lockSessionAccount(client, session);
    await assertNoSecurityHold(client, accountId, clock.getTime());
    if (await hasActiveEmployment(client, accountId)) requireSmsSignIn(session);

    // An account that has not linked yet would leave the one with the previous phone behind.
    await mergePreviousAccounts(client, accountId);
    await revokeAccountSessions(client, accountId, {
      reason: 'accountDeleted',
    });
    await deleteAccountRows(client, session);
  });
}

async function clearPreviousPhones(
  client: PoolClient,
  accountId: string
): Promise<void> {
  await client.query(
    `UPDATE employments SET phone_before_hold = NULL FROM protected_accounts
     WHERE id = employment_id AND account_id = $1 AND phone_before_hold IS NOT NULL`,
    [accountId]
  );
}

async function hasActiveEmployment(
  client: PoolClient,
  accountId: string
): Promise<boolean> {
  const { rows } = await client.query(
    'SELECT FROM account_employments WHERE account_id = $1 AND is_active',
    [accountId]
  );
  return rows.length > 0;
}

/** A foreign key detaches the bills that have a payment. */
async function deleteAccountRows(
  client: PoolClient,
  { accountId, cpf, phone }: Session
): Promise<void> {
  await client.query(
    `DELETE FROM bills
     WHERE account_id = $1
       AND NOT EXISTS (SELECT FROM withdrawals WHERE bill_id = bills.id AND status <> 'failed')`,
    [accountId]
  );
  await client.query('DELETE FROM sms_codes WHERE cpf = $1 AND phone = $2', [
    cpf,
    phone,
  ]);
  await client.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
