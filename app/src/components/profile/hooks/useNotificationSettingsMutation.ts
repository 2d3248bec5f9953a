import type { Account, NotificationSettings } from '@folego/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';

export function useNotificationSettingsMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Partial<NotificationSettings>) =>
      api.callEndpoint('setNotificationSettings', { body }),
    onSuccess: (_response, changes) => {
      queryClient.setQueryData<Account>(
        queryKeys.account,
        (account) =>
          account && {
            ...account,
            notifications: { ...account.notifications, ...changes },
          }
      );
      // This also cancels an account request that began before the change.
      void queryClient.invalidateQueries({ queryKey: queryKeys.account });
      void queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
    },
  });
}
