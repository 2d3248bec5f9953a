import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { useRefetchOnScreenFocus } from '../../../utils/useRefetchOnScreenFocus';

export function useHome() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.home,
    queryFn: () => api.callEndpoint('getHome'),
  });
  useRefetchOnScreenFocus(query.refetch);
  return query;
}
