import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createMemoryStore } from '../../../dev/standIns/storage';
import { ACCOUNT, createFixtures } from '../../../test/fakeServer/fixtures';
import { HOME } from '../../../test/fakeServer/homeFixture';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { createPersistOptions } from './queryPersistence';

/** Saves `queryClient`, and returns a new client restored `elapsedDays` later. */
async function saveAndRestore(queryClient, elapsedDays = 0) {
  const options = createPersistOptions(createMemoryStore());
  await persistQueryClientSave({ ...options, queryClient });
  jest.advanceTimersByTime(elapsedDays * 86_400_000);
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

let queryClient;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, HOME);
});
afterEach(() => jest.useRealTimers());

test('a cache that is 400 days old is restored', async () => {
  const restoredClient = await saveAndRestore(queryClient, 400);
  expect(restoredClient.getQueryData(queryKeys.home)).toEqual(HOME);
});

test('a restored query with no observer is never garbage-collected', async () => {
  const restoredClient = await saveAndRestore(queryClient);
  jest.runAllTimers();
  expect(restoredClient.getQueryData(queryKeys.home)).toEqual(HOME);
});

test('a query whose refetch failed is restored with its data and without the error', async () => {
  await queryClient.prefetchQuery({
    queryKey: queryKeys.home,
    queryFn: () => Promise.reject(new Error('Request failed')),
    retry: false,
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(queryKeys.home)).toMatchObject({
    data: HOME,
    status: 'success',
    error: null,
  });
});

test('only the query whose data has an older shape is dropped', async () => {
  const { workDays, ...olderHome } = HOME;
  queryClient.setQueryData(queryKeys.home, olderHome);
  queryClient.setQueryData(queryKeys.account, ACCOUNT);

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(queryKeys.home)).toBeUndefined();
  expect(restoredClient.getQueryData(queryKeys.account)).toEqual(ACCOUNT);
});

test('only the first page of Activity is restored', async () => {
  const page = createFixtures().getActivity;
  const queryKey = [...queryKeys.activity, 'paid'];
  queryClient.setQueryData(queryKey, {
    pages: [page, page],
    pageParams: [null, 'cursor'],
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(queryKey)).toEqual({
    pages: [page],
    pageParams: [null],
  });
});
