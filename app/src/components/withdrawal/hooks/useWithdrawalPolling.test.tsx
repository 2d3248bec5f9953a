import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ApiContext } from '../../../hooks/useApi';
import { createQueryClient } from '../../../services/queryClient';
import { RequestError } from '../../../services/requestError';
import { createRequestStore } from '../utils/requestStore';
import { RequestStoreContext } from './useRequestStore';
import { useWithdrawalPolling } from './useWithdrawalPolling';

/** Returns the second of each GET in the first 3 minutes. `respond` receives that second. */
async function recordPollSeconds(respond) {
  const pollSeconds = [];
  const api = {
    async callEndpoint() {
      pollSeconds.push(Date.now() / 1000);
      return respond(Date.now() / 1000);
    },
  };
  const queryClient = createQueryClient();
  const store = createRequestStore({ getItem: async () => null });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>
        <RequestStoreContext value={store}>{children}</RequestStoreContext>
      </ApiContext>
    </QueryClientProvider>
  );

  // The receipt and the background recovery observe the same withdrawal.
  const reference = { kind: 'advance', id: 'advance-1' };
  renderHook(
    () => [useWithdrawalPolling(reference), useWithdrawalPolling(reference)],
    { wrapper }
  );
  for (let second = 0; second < 180; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  return pollSeconds;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('an accepted request is polled every second for 5 s, then every 10 s for 2 min', async () => {
  expect(await recordPollSeconds(() => ({ status: 'processing' }))).toEqual([
    0, 1, 2, 3, 4, 5, 15, 25, 35, 45, 55, 65, 75, 85, 95, 105, 115, 125,
  ]);
});

test('an unacknowledged request is polled every 10 s for 2 min', async () => {
  const pollSeconds = await recordPollSeconds(() =>
    Promise.reject(new RequestError('NETWORK_ERROR', null))
  );

  expect(pollSeconds).toEqual([
    0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120,
  ]);
});

test('polling stops at a final status', async () => {
  expect(
    await recordPollSeconds((second) => ({
      status: second < 2 ? 'requested' : 'paid',
    }))
  ).toEqual([0, 1, 2]);
});
