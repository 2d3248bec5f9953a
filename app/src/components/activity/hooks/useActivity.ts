import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { useRefetchOnScreenFocus } from '../../../hooks/useRefetchOnScreenFocus';
import { queryKeys } from '../../../services/queryKeys';

export const ACTIVITY_FILTERS = [
  'all',
  'processing',
  'paid',
  'repaid',
  'failed',
] as const;
export type ActivityFilter = (typeof ACTIVITY_FILTERS)[number];

export function useActivity(filter: ActivityFilter) {
  const api = useApi();
  const status = filter === 'all' ? undefined : filter;
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.activity, filter],
    queryFn: ({ pageParam }) =>
      api.callEndpoint('getActivity', {
        query: { status, cursor: pageParam ?? undefined },
      }),
    // Null rather than undefined, because page parameters are persisted as JSON.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnScreenFocus(query.refetch);
  return query;
}
