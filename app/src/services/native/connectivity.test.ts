import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { installAppStateStandIn } from '../../../../test/support/appState';

// NetInfo's own code runs, on a stand-in for the native module that it reads at import time.
let nativeState;
NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => nativeState,
};
const { createConnectivityService } = require('./connectivity');

const CONNECTED_STATE = Platform.select({
  ios: { isConnected: true },
  android: { isConnected: true, isInternetReachable: true },
});
const PROBE_ERROR = new TypeError('Network request failed');

const sendProbe = jest.spyOn(globalThis, 'fetch');
let listener;
let setAppState;
let unsubscribe;

function emitNativeState(state) {
  nativeState = state;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** NetInfo probes every 60 s while the last probe succeeded. */
async function failProbes(durationMs) {
  sendProbe.mockRejectedValue(PROBE_ERROR);
  await jest.advanceTimersByTimeAsync(60_000 + durationMs);
  sendProbe.mockResolvedValue({ status: 204 });
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendProbe.mockReset().mockResolvedValue({ status: 204 });
  nativeState = CONNECTED_STATE;
  setAppState = installAppStateStandIn();
  listener = jest.fn();
  unsubscribe = createConnectivityService(
    'https://api.example.com'
  ).onConnectivityChange(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('the probe is a HEAD request to /health/live', () => {
  expect(sendProbe).toHaveBeenLastCalledWith(
    'https://api.example.com/health/live',
    expect.objectContaining({ method: 'HEAD' })
  );
});

test('a disconnected network reports offline at once', () => {
  emitNativeState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a reconnected network reports online at once', () => {
  emitNativeState({ isConnected: false });
  emitNativeState(CONNECTED_STATE);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test.each([
  ['fails', () => Promise.reject(PROBE_ERROR)],
  ['times out', () => new Promise(() => {})],
])('one probe that %s never reports offline', async (_name, respond) => {
  sendProbe.mockImplementationOnce(respond);
  await jest.advanceTimersByTimeAsync(180_000);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('probes answered with 503 never report offline', async () => {
  sendProbe.mockResolvedValue({ status: 503 });
  await jest.advanceTimersByTimeAsync(180_000);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('a network that Android has not validated never reports offline while probes succeed', async () => {
  emitNativeState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(180_000);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test.each([
  [19_999, true],
  [20_000, false],
])(
  'probes that fail for %i ms report isOnline %s',
  async (durationMs, expected) => {
    await failProbes(durationMs);

    expect(listener).toHaveBeenLastCalledWith(expected);
  }
);

test('the first successful probe after failed ones reports online', async () => {
  await failProbes(20_000);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a return to the foreground after failed probes reports online at once', async () => {
  setAppState('background');
  await failProbes(20_000);

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});
