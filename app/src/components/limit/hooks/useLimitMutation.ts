import { listBalances, type Home, type PersonalLimit } from '@folego/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { isRefusal } from '../../../services/requestError';

const MAX_RETRIES = 1;

export function useLimitMutation() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (monthlyLimitCents: number | null) =>
      api.callEndpoint('setAdvanceLimit', { body: { monthlyLimitCents } }),
    // The request is idempotent, so repeating it recovers a lost response.
    retry: (retryCount, error) => retryCount < MAX_RETRIES && !isRefusal(error),
    onSuccess(personalLimit) {
      queryClient.setQueryData<Home>(
        queryKeys.home,
        (home) => home && applyPersonalLimit(home, personalLimit)
      );
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
    },
  });
}

function applyPersonalLimit(home: Home, personalLimit: PersonalLimit): Home {
  const summary = { ...home, personalLimit };
  return { ...summary, balances: listBalances(summary) };
}
