import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { queryKeys } from './queryKeys';
import { hasErrorCode, isRefusal } from './requestError';

const MAX_QUERY_RETRIES = 1;
// Mutation variables include passwords and SMS codes, so they leave memory promptly.
const MUTATION_GC_TIME_MS = 1000;

const ACCOUNT_SCOPED_KEYS = [
  queryKeys.account,
  queryKeys.matchedEmployments,
  queryKeys.articles,
];

/** Matches every query whose data depends on which employment is linked. */
export const employmentQueryFilter: QueryFilters = {
  predicate: ({ queryKey }) =>
    ACCOUNT_SCOPED_KEYS.every(([name]) => name !== queryKey[0]),
};

export function createQueryClient(): QueryClient {
  // The navigator follows the account, so reloading it leads to Employer Link.
  function reloadAccountIfUnlinked(error: unknown) {
    if (hasErrorCode(error, 'EMPLOYMENT_NOT_LINKED')) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reloadAccountIfUnlinked }),
    mutationCache: new MutationCache({ onError: reloadAccountIfUnlinked }),
    defaultOptions: {
      queries: {
        // A collected query would also leave the persisted cache.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < MAX_QUERY_RETRIES && !isRefusal(error),
      },
      // With the default networkMode, an offline mutation would be replayed on reconnection.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
  return queryClient;
}
