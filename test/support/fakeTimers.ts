import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { waitUntil } from './waitUntil';

/**
 * Call before `renderApp`. Time keeps passing at its real rate, which the server and its database
 * need, and `advanceTime` skips ahead. An in-process server's clock skips with it.
 */
export function enableFakeTimers(now = Date.now()) {
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'hrtime',
    ],
  });
}

/** A request in flight times out if `durationMs` exceeds its timeout. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Skips one second at a time, letting each query finish so that the skip cannot time it out. */
export async function advanceSeconds(secondCount) {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const endTime = Date.now() + secondCount * 1000;
  while (Date.now() < endTime) {
    await waitUntil(() => client.isFetching() === 0);
    await advanceTime(1000);
  }
  await waitUntil(() => client.isFetching() === 0);
}

afterEach(() => jest.useRealTimers());
