import type { Article, ArticleFeed } from '@folego/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from '../../../hooks/useApi';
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

/** Marks `article` as read, optimistically. After a failure, the next refetch shows it as unread. */
export function useMarkAsRead(article: Article | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate: markAsRead } = useMutation({
    // The request is idempotent, so offline it can wait for the connection.
    networkMode: 'online',
    mutationFn: (id: string) =>
      api.callEndpoint('markArticleRead', { params: { id } }),
    onMutate: (id) => {
      queryClient.setQueryData<ArticleFeed>(
        queryKeys.articles,
        (feed) => feed && addReadAt(feed, id)
      );
    },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.articles });
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
    },
  });

  const handleOpen = useEffectEvent(() => {
    if (article && !article.readAt) markAsRead(article.id);
  });
  useEffect(() => handleOpen(), [article?.id]);
}
