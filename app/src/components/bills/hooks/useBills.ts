import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';

export function useBills() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.bills,
    queryFn: () => api.callEndpoint('getBills'),
  });
}
