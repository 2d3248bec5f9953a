import type { DeviceServices } from '../deviceServices';

interface RevocableServices {
  services: DeviceServices;
  /** Turns later writes into no-ops, and resolves once the writes in progress have settled. */
  revokeWrites(): Promise<void>;
}

/** Wraps `services` so that a response arriving after sign-out cannot store anything. */
export function createRevocableServices(
  services: DeviceServices
): RevocableServices {
  const { tokenStore, keyValueStore, notifications } = services;
  const pendingWrites = new Set<Promise<void>>();
  let isRevoked = false;

  async function guardWrite(startWrite: () => Promise<void>) {
    if (isRevoked) return;
    const write = startWrite();
    pendingWrites.add(write);
    try {
      await write;
    } finally {
      pendingWrites.delete(write);
    }
  }

  return {
    services: {
      ...services,
      tokenStore: {
        readTokens: () => tokenStore.readTokens(),
        writeTokens: (tokens) =>
          guardWrite(() => tokenStore.writeTokens(tokens)),
        clearTokens: () => guardWrite(() => tokenStore.clearTokens()),
      },
      keyValueStore: {
        getItem: (key) => keyValueStore.getItem(key),
        setItem: (key, value) =>
          guardWrite(() => keyValueStore.setItem(key, value)),
        removeItem: (key) => guardWrite(() => keyValueStore.removeItem(key)),
        clear: () => guardWrite(() => keyValueStore.clear()),
      },
      notifications: {
        onNotificationPress: (listener) =>
          notifications.onNotificationPress(listener),
        displayNotification: (notification) =>
          guardWrite(() => notifications.displayNotification(notification)),
        replaceSchedule: (schedule) =>
          guardWrite(() => notifications.replaceSchedule(schedule)),
        cancelAllNotifications: () =>
          guardWrite(() => notifications.cancelAllNotifications()),
      },
    },
    async revokeWrites() {
      isRevoked = true;
      await Promise.allSettled([...pendingWrites]);
    },
  };
}
