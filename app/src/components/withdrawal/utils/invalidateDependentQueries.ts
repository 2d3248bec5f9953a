import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../services/queryKeys';

const DEPENDENT_QUERY_KEYS = [
  queryKeys.home,
  queryKeys.activity,
  queryKeys.bills,
  queryKeys.alerts,
];

/** Refetches everything that a new, settled or refused withdrawal can have made stale. */
export async function invalidateDependentQueries(
  queryClient: QueryClient
): Promise<void> {
  await Promise.all(
    DEPENDENT_QUERY_KEYS.map((queryKey) =>
      queryClient.invalidateQueries({ queryKey })
    )
  );
}
