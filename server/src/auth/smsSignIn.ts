import type { Tokens } from '@folego/core';
import { upsertAccount, type Identity } from '../accounts/repository';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import {
  lockSessionAccount,
  revokeAccountSessions,
} from '../sessions/revocation';
import type { Session } from '../sessions/session';
import { createSession } from '../sessions/tokens';
import { redeemSmsCode } from './smsCodes';

/** Creates the account on its first sign-in, and revokes its other sessions. */
export async function signInWithSmsCode(
  { pool, clock }: ServerContext,
  identity: Identity,
  code: string
): Promise<Tokens> {
  const now = clock.getTime();
  await redeemSmsCode(pool, identity, code, now);
  return runInTransaction(pool, async (client) => {
    const accountId = await upsertAccount(client, identity, now);
    await revokeAccountSessions(client, accountId, {
      reason: 'signedInElsewhere',
    });
    return createSession(client, { accountId, signInMethod: 'sms' }, now);
  });
}

/**
 * Turns the session into an SMS sign-in. Its tokens stay valid, so neither a request in
 * flight nor a lost response signs the client out.
 */
export async function stepUpSession(
  { pool, clock }: ServerContext,
  session: Session,
  code: string
): Promise<void> {
  if (session.signInMethod === 'sms') return;
  await redeemSmsCode(pool, session, code, clock.getTime());
  await runInTransaction(pool, async (client) => {
    await lockSessionAccount(client, session);
    await client.query(
      "UPDATE sessions SET sign_in_method = 'sms' WHERE id = $1",
      [session.id]
    );
    await revokeAccountSessions(client, session.accountId, {
      reason: 'signedInElsewhere',
      exceptSessionId: session.id,
    });
  });
}
