import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';

/** The feed carries every body, so mounting does not refetch a cached feed that has `articleId`. */
export function useArticleFeed(articleId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.articles,
    queryFn: () => api.callEndpoint('getArticles'),
    refetchOnMount: ({ state }) =>
      !state.data?.articles.some(({ id }) => id === articleId),
  });
}
