import type { ProfileType } from '@folego/core';
import type { Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';

export interface GuidanceState {
  profileType: ProfileType;
  /** Maps an article id to the time it was first read. */
  articleReads: Record<string, string>;
}

export async function selectGuidanceState(
  database: Queryable,
  accountId: string
): Promise<GuidanceState> {
  const { rows } = await database.query<GuidanceState>({
    name: 'select-guidance-state',
    text: `SELECT profile_type AS "profileType", article_reads AS "articleReads"
           FROM accounts WHERE id = $1`,
    values: [accountId],
  });
  if (!rows[0])
    throw new ApiError('UNAUTHENTICATED', 'The account was deleted');
  return rows[0];
}

export async function updateProfileType(
  database: Queryable,
  accountId: string,
  profileType: ProfileType
): Promise<void> {
  await database.query('UPDATE accounts SET profile_type = $2 WHERE id = $1', [
    accountId,
    profileType,
  ]);
}

export async function recordArticleRead(
  database: Queryable,
  accountId: string,
  articleId: string,
  readAt: Date
): Promise<void> {
  // The right operand of || takes precedence, so an existing readAt is kept.
  await database.query(
    'UPDATE accounts SET article_reads = $2::jsonb || article_reads WHERE id = $1',
    [accountId, { [articleId]: readAt }]
  );
}
