import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../deviceServices';

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // configure() drops existing listeners, so it precedes every subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Android ignores reachabilityUrl otherwise.
    useNativeReachability: false,
  });

  return {
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // null means that the check is pending, which must not show as offline.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
