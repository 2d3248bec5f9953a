import type { Article } from '@folego/core';

/**
 * `id` keys the stored read state, so it must not change. `body` states no rate, bracket or
 * threshold that is revised periodically; its amounts are worked examples.
 */
export type ArticleSource = Omit<Article, 'readingMinutes' | 'readAt'>;
