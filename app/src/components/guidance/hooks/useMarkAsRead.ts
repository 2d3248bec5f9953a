import type { Article, ArticleFeed } from '@folego/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeys } from '../../../services/queryKeys';

function addReadAt(feed: ArticleFeed, articleId: string): ArticleFeed {
  const readAt = new Date().toISOString();
  return {
    ...feed,
    articles: feed.articles.map((article) =>
      article.id === articleId ? { ...article, readAt } : article
    ),
  };
}

/** Marks `article` as read in the cached feed, whose next fetch sends the read. */
export function useMarkAsRead(article: Article | undefined): void {
  const queryClient = useQueryClient();
  const handleOpen = useEffectEvent(() => {
    if (!article || article.readAt) return;
    queryClient.setQueryData<ArticleFeed>(
      queryKeys.articles,
      (feed) => feed && addReadAt(feed, article.id)
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.articles });
  });
  useEffect(() => handleOpen(), [article?.id]);
}
