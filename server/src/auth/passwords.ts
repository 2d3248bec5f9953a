import type { Tokens } from '@folego/core';
import type { ServerContext } from '../context';
import { LOCK_NAMESPACES } from '../database/lockNamespaces';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import {
  lockSessionAccount,
  revokeAccountSessions,
} from '../sessions/revocation';
import { assertNoSecurityHold } from '../sessions/securityHold';
import { requireSmsSignIn, type Session } from '../sessions/session';
import { createSession } from '../sessions/tokens';
import {
  hashCredentials,
  selectHashParameters,
  type Credentials,
  type HashedCredentials,
} from './passwordHashing';
import { consumeRateLimit } from './rateLimits';

export async function signInWithPassword(
  { pool, clock }: ServerContext,
  credentials: Credentials,
  clientNetwork: string
): Promise<Tokens> {
  await runInTransaction(pool, async (client) => {
    // A success does not reset this count: anyone can give their own account the same address.
    await consumeRateLimit(
      client,
      'passwordAttemptsPerEmail',
      credentials.email
    );
    await consumeRateLimit(client, 'passwordAttemptsPerNetwork', clientNetwork);
  });

  const { email, currentHash, hashes } = await hashCredentials(
    pool,
    credentials
  );

  return runInTransaction(pool, async (client) => {
    // The row lock makes a concurrent password change wait, and then revoke the new session.
    const { rows } = await client.query<{ id: string; isShared: boolean }>(
      `UPDATE accounts SET password_hash = $2
       WHERE email = $1 AND password_hash = ANY($3)
       RETURNING id, has_shared_credentials AS "isShared"`,
      [email, currentHash, hashes]
    );
    if (!rows[0])
      throw new ApiError('INVALID_CREDENTIALS', 'email or password is wrong');
    if (rows.length > 1 || rows[0].isShared) {
      throw new ApiError(
        'SMS_VERIFICATION_REQUIRED',
        'Several accounts have saved this email and password; sign in by SMS'
      );
    }
    return createSession(
      client,
      { accountId: rows[0].id, signInMethod: 'password' },
      clock.getTime()
    );
  });
}

export async function setCredentials(
  context: ServerContext,
  session: Session,
  credentials: Credentials
): Promise<void> {
  const { pool } = context;
  requireSmsSignIn(session);
  await consumeRateLimit(pool, 'passwordChangesPerAccount', session.accountId);

  let isStored = false;
  while (!isStored) {
    const hashedCredentials = await hashCredentials(pool, credentials);
    isStored = await storeCredentials(context, session, hashedCredentials);
  }
}

/** Returns false, and stores nothing, if another account has given `email` a different salt. */
function storeCredentials(
  { pool, clock }: ServerContext,
  session: Session,
  { email, salt, currentHash, hashes }: HashedCredentials
): Promise<boolean> {
  return runInTransaction(pool, async (client) => {
    await lockSessionAccount(client, session);
    await assertNoSecurityHold(client, session.accountId, clock.getTime());

    // Without the lock, two first claimants of an address would each store a salt.
    await client.query('SELECT pg_advisory_xact_lock($1, $2)', [
      LOCK_NAMESPACES.email,
      computeSha256(email).readInt32BE(),
    ]);
    const { salt: storedSalt } = await selectHashParameters(client, email);
    if (storedSalt && !storedSalt.equals(salt)) return false;

    // Once one of two people no longer had them, the credentials would open the other's account.
    const { rows: otherAccounts } = await client.query(
      `UPDATE accounts SET has_shared_credentials = true
       WHERE email = $1 AND password_hash = ANY($2) AND cpf <> $3 RETURNING id`,
      [email, hashes, session.cpf]
    );
    await client.query(
      `UPDATE accounts
       SET email = $2, password_salt = $3, password_hash = $4, credentials_set_at = now(),
           has_inherited_credentials = false, has_shared_credentials = $5
       WHERE id = $1`,
      [session.accountId, email, salt, currentHash, otherAccounts.length > 0]
    );
    await revokeAccountSessions(client, session.accountId, {
      reason: 'passwordChanged',
      exceptSessionId: session.id,
    });
    return true;
  });
}
