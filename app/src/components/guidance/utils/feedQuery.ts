// A read is never undone, so the persisted feed is also the queue of reads that the server lacks.
import type { ArticleFeed } from '@folego/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../../services/apiClient';
import { queryKeys } from '../../../services/queryKeys';

/** Returns `feed` with the reads of the cached feed added. */
export function addCachedReads(
  queryClient: QueryClient,
  feed: ArticleFeed
): ArticleFeed {
  const cachedFeed = queryClient.getQueryData<ArticleFeed>(queryKeys.articles);
  const articles = feed.articles.map((article) => {
    const cachedArticle = cachedFeed?.articles.find(
      ({ id }) => id === article.id
    );
    return {
      ...article,
      readAt: article.readAt ?? cachedArticle?.readAt ?? null,
    };
  });
  return { ...feed, articles };
}

async function syncFeed(
  api: ApiClient,
  queryClient: QueryClient
): Promise<ArticleFeed> {
  const serverFeed = await api.callEndpoint('getArticles');
  const feed = addCachedReads(queryClient, serverFeed);
  const unsentReads = feed.articles.filter(
    ({ readAt }, index) => readAt !== serverFeed.articles[index]?.readAt
  );
  for (const { id } of unsentReads) {
    await api.callEndpoint('markArticleRead', { params: { id } });
    void queryClient.invalidateQueries({ queryKey: queryKeys.home });
  }
  return feed;
}

/** Each fetch also sends the cached reads that the server lacks. */
export function createFeedQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.articles,
    queryFn: ({ client }) => syncFeed(api, client),
  });
}
