import { employeeEndpoints } from '@folego/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import type { KeyValueStore } from './deviceServices';
import type { queryKeys } from './queryKeys';

export const QUERY_CACHE_KEY = 'queryCache';

/** The schema of each query's data, by the first element of its key. */
const DATA_SCHEMAS: Record<string, z.ZodType> = {
  account: employeeEndpoints.getAccount.response,
  matchedEmployments: employeeEndpoints.matchEmployments.response,
  home: employeeEndpoints.getHome.response,
  commissions: employeeEndpoints.getCommissions.response,
  bills: employeeEndpoints.getBills.response,
  articles: employeeEndpoints.getArticles.response,
  alerts: employeeEndpoints.getAlerts.response,
  withdrawal: employeeEndpoints.getAdvance.response,
  activity: z
    .object({
      pages: z.array(employeeEndpoints.getActivity.response),
      pageParams: z.array(z.unknown()),
    })
    // A refetch requests every restored page in turn.
    .transform(({ pages, pageParams }) => ({
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    })),
} satisfies Record<keyof typeof queryKeys, z.ZodType>;

/** Drops each query whose data an earlier app version stored in another shape. */
function parsePersistedClient(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const queries = client.clientState.queries.flatMap((query) => {
    const result = DATA_SCHEMAS[String(query.queryKey[0])]?.safeParse(
      query.state.data
    );
    if (!result?.success) return [];
    const state = {
      ...query.state,
      data: result.data,
      status: 'success' as const,
      error: null,
    };
    return [{ ...query, state }];
  });
  return { ...client, clientState: { queries, mutations: [] } };
}

export function createPersistOptions(
  storage: KeyValueStore
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      deserialize: parsePersistedClient,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // By default a query whose last refetch failed is left out, although it has data.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
