import type { Home } from '@folego/core';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../services/queryKeys';
import { useApi } from './useApi';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';
import { useToday } from './useToday';

export function useHome() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.home,
    async queryFn({ client }) {
      const home = await api.callEndpoint('getHome');
      // The sales list itemises Home's commission totals, so the two refresh together.
      void client.invalidateQueries({ queryKey: queryKeys.commissions });
      return home;
    },
  });
  useRefetchOnScreenFocus(query.refetch);
  return query;
}

/** Returns the employer's current date, which is after `home.today` if `home` is from an earlier day. */
export function useHomeToday(home: Home): string {
  return useToday(home.today, queryKeys.home);
}
