import type { Account } from '@folego/core';
import { useQuery } from '@tanstack/react-query';
import { employmentQueryFilter } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { useApi } from './useApi';

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: async ({ client }) => {
      const account = await api.callEndpoint('getAccount');
      const cachedAccount = client.getQueryData<Account>(queryKeys.account);
      // The link can also change on another device, or through payroll.
      if (cachedAccount?.employment?.id !== account.employment?.id) {
        client.removeQueries(employmentQueryFilter);
      }
      return account;
    },
  });
}
