import NetInfo from '@react-native-community/netinfo';
import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('creating the service points the reachability check at /health', () => {
  createConnectivityService('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected=%s and isInternetReachable=%s report isOnline=%s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createConnectivityService('https://api.example.com').onConnectivityChange(
      listener
    );
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable });

    expect(listener.mock.calls).toEqual([[expected]]);
  }
);
