import type { ProfileType } from '@folego/core';
import type { Queryable } from '../database/pool';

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
