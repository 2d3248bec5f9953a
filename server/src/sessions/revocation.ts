import type { SessionEndReason } from '@folego/core';
import type { PoolClient } from 'pg';
import type { Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import type { Session } from './session';

export async function revokeSession(
  database: Queryable,
  refreshToken: string
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE refresh_token_hash = $1', [
    computeSha256(refreshToken),
  ]);
}

/** The transaction must hold the account's row lock, which excludes a concurrent sign-in. */
export async function revokeAccountSessions(
  client: PoolClient,
  accountId: string,
  options: { reason: SessionEndReason; exceptSessionId?: string }
): Promise<void> {
  await client.query(
    `WITH revoked AS (
       DELETE FROM sessions WHERE account_id = $1 AND id IS DISTINCT FROM $2
       RETURNING refresh_token_hash, refresh_expires_at
     )
     INSERT INTO ended_sessions (refresh_token_hash, reason, expires_at)
     SELECT refresh_token_hash, $3, refresh_expires_at FROM revoked`,
    [accountId, options.exceptSessionId, options.reason]
  );
}

export async function selectSessionEndReason(
  database: Queryable,
  refreshToken: string
): Promise<SessionEndReason | undefined> {
  const { rows } = await database.query<{ reason: SessionEndReason }>(
    'SELECT reason FROM ended_sessions WHERE refresh_token_hash = $1',
    [computeSha256(refreshToken)]
  );
  return rows[0]?.reason;
}

/** Locks the account until commit. Throws if `session` was revoked after its authentication. */
export async function lockSessionAccount(
  client: PoolClient,
  session: Session
): Promise<void> {
  await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [
    session.accountId,
  ]);
  const { rowCount } = await client.query(
    'SELECT FROM sessions WHERE id = $1',
    [session.id]
  );
  if (rowCount === 0)
    throw new ApiError('UNAUTHENTICATED', 'The session has been revoked');
}
