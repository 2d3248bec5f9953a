import { randomBytes } from 'node:crypto';
import type { Tokens } from '@folego/core';
import { argon2id, hash } from 'argon2';
import type { ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import { requireSmsSignIn, type Session } from '../sessions/session';
import { createSession, revokeOtherSessions } from '../sessions/tokens';
import { consumeRateLimit } from './rateLimits';

/** OWASP's minimum. Hashes are compared as text, so a change invalidates the stored passwords. */
const ARGON2_OPTIONS = {
  type: argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;
const SALT_BYTES = 16;
/** Must differ from the namespaces in database/locks.ts. */
const EMAIL_LOCK_NAMESPACE = 2;

interface Credentials {
  email: string;
  password: string;
}

export async function signInWithPassword(
  { pool, clock }: ServerContext,
  credentials: Credentials,
  clientNetwork: string
): Promise<Tokens> {
  await consumeRateLimit(pool, 'passwordAttemptsPerNetwork', clientNetwork);
  // A success does not reset this count: anyone can give their own account the same address.
  await consumeRateLimit(pool, 'passwordAttemptsPerEmail', credentials.email);
  const { passwordHash } = await hashCredentials(pool, credentials);

  return runInTransaction(pool, async (client) => {
    // FOR SHARE makes a concurrent password change wait, and then revoke the new session.
    const { rows } = await client.query<{ accountId: string }>(
      `SELECT id AS "accountId" FROM accounts WHERE email = $1 AND password_hash = $2
       ORDER BY credentials_set_at DESC LIMIT 1 FOR SHARE`,
      [credentials.email, passwordHash]
    );
    if (!rows[0])
      throw new ApiError('INVALID_CREDENTIALS', 'email or password is wrong');
    return createSession(
      client,
      { accountId: rows[0].accountId, signInMethod: 'password' },
      clock.getTime()
    );
  });
}

export async function setCredentials(
  { pool }: ServerContext,
  session: Session,
  credentials: Credentials
): Promise<void> {
  requireSmsSignIn(session);
  await consumeRateLimit(pool, 'passwordChangesPerAccount', session.accountId);

  await runInTransaction(pool, async (client) => {
    // Without the lock, two first claimants of an address would each generate a salt.
    await client.query('SELECT pg_advisory_xact_lock($1, $2)', [
      EMAIL_LOCK_NAMESPACE,
      computeSha256(credentials.email).readInt32BE(),
    ]);
    const { salt, passwordHash } = await hashCredentials(client, credentials);
    await client.query(
      `UPDATE accounts
       SET email = $2, password_salt = $3, password_hash = $4, credentials_set_at = now()
       WHERE id = $1`,
      [session.accountId, credentials.email, salt, passwordHash]
    );
    await revokeOtherSessions(client, session);
  });
}

/** An unknown `email` gets a new salt, so it takes as long as a known one. */
async function hashCredentials(
  database: Queryable,
  { email, password }: Credentials
): Promise<{ salt: Buffer; passwordHash: string }> {
  const { rows } = await database.query<{ salt: Buffer }>(
    'SELECT password_salt AS salt FROM accounts WHERE email = $1 LIMIT 1',
    [email]
  );
  const salt = rows[0]?.salt ?? randomBytes(SALT_BYTES);
  // Keyboards encode an accented letter as either one or two code points.
  const passwordHash = await hash(password.normalize('NFKC'), {
    ...ARGON2_OPTIONS,
    salt,
  });
  return { salt, passwordHash };
}
