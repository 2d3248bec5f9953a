import type { Withdrawal } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { AppNavigation, AppStackRoutes } from '../../../navigation/routes';
import { queryKeys } from '../../../services/queryKeys';

function getVisibleReceiptId(navigation: AppNavigation): string | null {
  const route = navigation.getState()?.routes.at(-1);
  if (route?.name !== 'Receipt' || !focusManager.isFocused()) return null;
  return (route.params as AppStackRoutes['Receipt']).id;
}

/** Returns a predicate: whether a withdrawal's Receipt is visible or has shown its final status. */
export function useSeenOutcomes(): (withdrawalId: string) => boolean {
  const navigation = useNavigation<AppNavigation>();
  const queryClient = useQueryClient();
  const [seenIds] = useState(() => new Set<string>());

  // The employee can close a Receipt before the alert about its outcome arrives.
  useEffect(() => {
    function recordVisibleOutcome() {
      const id = getVisibleReceiptId(navigation);
      if (id === null) return;
      const withdrawal = queryClient.getQueryData<Withdrawal>(
        queryKeys.withdrawal(id)
      );
      if (withdrawal?.settledAt) seenIds.add(id);
    }
    const subscriptions = [
      navigation.addListener('state', recordVisibleOutcome),
      queryClient.getQueryCache().subscribe(recordVisibleOutcome),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, queryClient, seenIds]);

  return (id) => seenIds.has(id) || getVisibleReceiptId(navigation) === id;
}
