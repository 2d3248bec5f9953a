import { getSecurityHold, type SecurityHold } from '@folego/core';
import type { Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';

/** Returns the hold that ends last among the employments that protect the account. */
export async function selectSecurityHold(
  database: Queryable,
  accountId: string,
  now: Date
): Promise<SecurityHold | null> {
  const { rows } = await database.query({
    name: 'select-account-hold',
    text: `SELECT max(blocked_at) AS "blockedAt", max(hold_until) AS "holdUntil"
           FROM protected_accounts JOIN employments ON employments.id = employment_id
           WHERE account_id = $1`,
    values: [accountId],
  });
  return getSecurityHold(rows[0], now);
}

export async function assertNoSecurityHold(
  database: Queryable,
  accountId: string,
  now: Date
): Promise<void> {
  const hold = await selectSecurityHold(database, accountId, now);
  if (!hold) return;
  throw new ApiError(
    'SECURITY_HOLD',
    `The employment is on hold until ${hold.holdUntil ?? 'the provider lifts its block'}`,
    hold
  );
}
