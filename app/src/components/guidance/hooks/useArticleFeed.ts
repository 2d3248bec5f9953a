import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { createFeedQuery } from '../utils/feedQuery';

/** The feed carries every body, so mounting does not refetch a cached feed that has `articleId`. */
export function useArticleFeed(articleId?: string) {
  return useQuery({
    ...createFeedQuery(useApi()),
    refetchOnMount: ({ state }) =>
      !state.data?.articles.some(({ id }) => id === articleId),
  });
}

/** A read invalidates the feed until it is sent, so this fetches only while one is unsent. */
export function useUnsentReadSync(): void {
  useQuery({
    ...createFeedQuery(useApi()),
    enabled: ({ state }) => state.isInvalidated,
  });
}
