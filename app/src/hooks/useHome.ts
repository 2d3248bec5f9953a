import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../services/queryKeys';
import { useApi } from './useApi';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';

export function useHome() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.home,
    queryFn: () => api.callEndpoint('getHome'),
  });
  useRefetchOnScreenFocus(query.refetch);
  return query;
}
