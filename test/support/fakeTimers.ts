import { act } from '@testing-library/react-native';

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

afterEach(() => jest.useRealTimers());
