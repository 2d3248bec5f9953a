import type { Tokens } from '@folego/core';
import { assertNoSecurityHold } from '../sessions/securityHold';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import {
  lockSessionAccount,
  revokeAccountSessions,
} from '../sessions/revocation';
import { requireSmsSignIn, type Session } from '../sessions/session';
import { createSession } from '../sessions/tokens';
import {
  CURRENT_COST,
  generateSalt,
  hashPassword,
  selectHashParameters,
} from './passwordHashing';
import { consumeRateLimit } from './rateLimits';

/** Must differ from the namespace in employers/locks.ts. */
const EMAIL_LOCK_NAMESPACE = 2;

interface Credentials {
  email: string;
  password: string;
}

interface HashedCredentials {
  email: string;
  salt: Buffer;
  passwordHash: string;
}

export async function signInWithPassword(
  { pool, clock }: ServerContext,
  { email, password }: Credentials,
  clientNetwork: string
): Promise<Tokens> {
  await runInTransaction(pool, async (client) => {
    // A success does not reset this count: anyone can give their own account the same address.
    await consumeRateLimit(client, 'passwordAttemptsPerEmail', email);
    await consumeRateLimit(client, 'passwordAttemptsPerNetwork', clientNetwork);
  });

  // An unknown address gets a new salt, so it takes as long as a known one.
  const { salt = generateSalt(), costs } = await selectHashParameters(
    pool,
    email
  );
  const currentHash = await hashPassword(password, salt);
  const outdatedHashes = await Promise.all(
    costs
      .filter((cost) => cost !== CURRENT_COST)
      .map((cost) => hashPassword(password, salt, cost))
  );

  return runInTransaction(pool, async (client) => {
    // The row lock makes a concurrent password change wait, and then revoke the new session.
    const { rows } = await client.query<{ id: string }>(
      `UPDATE accounts SET password_hash = $2
       WHERE email = $1 AND password_hash = ANY($3) RETURNING id`,
      [email, currentHash, [currentHash, ...outdatedHashes]]
    );
    if (!rows[0])
      throw new ApiError('INVALID_CREDENTIALS', 'email or password is wrong');
    if (rows.length > 1) {
      throw new ApiError(
        'SMS_VERIFICATION_REQUIRED',
        'email and password match several accounts; sign in by SMS'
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
  { email, password }: Credentials
): Promise<void> {
  const { pool } = context;
  requireSmsSignIn(session);
  await consumeRateLimit(pool, 'passwordChangesPerAccount', session.accountId);

  let isStored = false;
  while (!isStored) {
    const { salt = generateSalt() } = await selectHashParameters(pool, email);
    const passwordHash = await hashPassword(password, salt);
    isStored = await storeCredentials(context, session, {
      email,
      salt,
      passwordHash,
    });
  }
}

/** Returns false, and stores nothing, if another account has given `email` a different salt. */
function storeCredentials(
  { pool, clock }: ServerContext,
  session: Session,
  { email, salt, passwordHash }: HashedCredentials
): Promise<boolean> {
  return runInTransaction(pool, async (client) => {
    await lockSessionAccount(client, session);
    await assertNoSecurityHold(client, session.accountId, clock.getTime());

    // Without the lock, two first claimants of an address would each store a salt.
    await client.query('SELECT pg_advisory_xact_lock($1, $2)', [
      EMAIL_LOCK_NAMESPACE,
      computeSha256(email).readInt32BE(),
    ]);
    const { salt: storedSalt } = await selectHashParameters(client, email);
    if (storedSalt && !storedSalt.equals(salt)) return false;

    await client.query(
      `UPDATE accounts
       SET email = $2, password_salt = $3, password_hash = $4, credentials_set_at = now(),
           has_inherited_credentials = false
       WHERE id = $1`,
      [session.accountId, email, salt, passwordHash]
    );
    await revokeAccountSessions(client, session.accountId, {
      reason: 'passwordChanged',
      exceptSessionId: session.id,
    });
    return true;
  });
}
