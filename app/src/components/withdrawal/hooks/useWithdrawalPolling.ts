import type { Withdrawal } from '@folego/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { invalidateDependentQueries } from '../utils/invalidateDependentQueries';
import { fetchWithdrawal } from '../utils/requestDelivery';
import type { WithdrawalReference } from '../utils/storedRequest';
import { isSettled } from '../utils/withdrawalStatus';
import { useRequestStore } from './useRequestStore';

// A Pix usually settles within seconds.
const FAST_POLLING = { intervalMs: 1000, durationMs: 5000 };
const SLOW_POLLING = { intervalMs: 10_000, durationMs: 120_000 };

type PollingPhase = 'fast' | 'slow' | 'ended';

/** Polls an unsettled withdrawal. After polling ends, focus and reconnection still refetch it. */
export function useWithdrawalPolling(reference: WithdrawalReference) {
  const api = useApi();
  const store = useRequestStore();
  const phase = usePollingPhase(reference.id);

  const query = useQuery({
    queryKey: queryKeys.withdrawal(reference.id),
    queryFn: async ({ client, queryKey }) => {
      const withdrawal = await fetchWithdrawal({ api, store }, reference);
      if (
        withdrawal.status !== client.getQueryData<Withdrawal>(queryKey)?.status
      ) {
        void invalidateDependentQueries(client);
      }
      return withdrawal;
    },
    retry: false,
    refetchInterval: ({ state }) => getPollingInterval(phase, state.data),
  });
  return { query, hasPollingEnded: phase === 'ended' };
}

function getPollingInterval(
  phase: PollingPhase,
  withdrawal: Withdrawal | undefined
): number | false {
  if (phase === 'ended' || (withdrawal && isSettled(withdrawal))) return false;
  return withdrawal && phase === 'fast'
    ? FAST_POLLING.intervalMs
    : SLOW_POLLING.intervalMs;
}

/** Starts over when `withdrawalId` changes. */
function usePollingPhase(withdrawalId: string): PollingPhase {
  const [phase, setPhase] = useState<PollingPhase>('fast');
  useEffect(() => {
    setPhase('fast');
    const timers = [
      setTimeout(() => setPhase('slow'), FAST_POLLING.durationMs),
      setTimeout(
        () => setPhase('ended'),
        FAST_POLLING.durationMs + SLOW_POLLING.durationMs
      ),
    ];
    return () => timers.forEach(clearTimeout);
  }, [withdrawalId]);
  return phase;
}
