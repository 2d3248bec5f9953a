import { employeeEndpoints } from '@folego/core';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService, Unsubscribe } from '../deviceServices';

/** By then NetInfo has repeated a failed probe: it waits 5 s, and the request times out at 15 s. */
const OFFLINE_DELAY_MS = 20_000;

function subscribeToConnectivity(
  apiUrl: string,
  listener: (isOnline: boolean) => void
): Unsubscribe {
  let offlineTimer: ReturnType<typeof setTimeout> | null = null;

  function reportState(isOnline: boolean) {
    cancelOfflineTimer();
    listener(isOnline);
  }

  function cancelOfflineTimer() {
    if (offlineTimer !== null) clearTimeout(offlineTimer);
    offlineTimer = null;
  }

  function handleNetInfoState({
    isConnected,
    isInternetReachable,
  }: NetInfoState) {
    // null means that a check is pending, which must not show as offline.
    if (isConnected === false) reportState(false);
    else if (isInternetReachable !== false) reportState(true);
    else
      offlineTimer ??= setTimeout(() => reportState(false), OFFLINE_DELAY_MS);
  }

  // configure() drops existing listeners, so it precedes the subscription.
  NetInfo.configure({
    reachabilityUrl: apiUrl + employeeEndpoints.getLiveness.path,
    // Android ignores reachabilityUrl otherwise.
    useNativeReachability: false,
    // Over HTTPS, a response with any status proves the connection.
    async reachabilityTest() {
      // NetInfo emits Android's own reachability too, and a later success does not replace it.
      reportState(true);
      return true;
    },
  });
  const removeNetInfoListener = NetInfo.addEventListener(handleNetInfoState);
  // The system can block the app's network in the background, which outdates the last probe.
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return () => {
    removeNetInfoListener();
    appStateSubscription.remove();
    cancelOfflineTimer();
  };
}

/** Supports one listener at a time, because NetInfo's configuration is global. */
export function createConnectivityService(apiUrl: string): ConnectivityService {
  return {
    onConnectivityChange: (listener) =>
      subscribeToConnectivity(apiUrl, listener),
  };
}
