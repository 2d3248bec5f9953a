import type { AppStateStatus } from 'react-native';
import type { DeviceAuthenticator, Unsubscribe } from './deviceServices';

const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Its `authenticateUser` shows the device's prompt, and a success also unlocks the app. */
export interface AppLock extends DeviceAuthenticator {
  isLocked(): boolean;
  onLockChange(listener: () => void): Unsubscribe;
  handleAppStateChange(status: AppStateStatus): void;
}

export function createAppLock(
  authenticator: DeviceAuthenticator,
  isInitiallyLocked: boolean
): AppLock {
  const listeners = new Set<() => void>();
  let isLocked = isInitiallyLocked;
  let isAuthenticationDue = isInitiallyLocked;
  let backgroundTimestamp: number | null = null;
  let isAwaitingPrompt = false;

  function publishLockState() {
    if (isLocked === isAuthenticationDue) return;
    isLocked = isAuthenticationDue;
    listeners.forEach((listener) => listener());
  }

  return {
    isLocked: () => isLocked,

    onLockChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    handleAppStateChange(status) {
      if (status === 'background') backgroundTimestamp ??= Date.now();
      if (status !== 'active' || backgroundTimestamp === null) return;
      const elapsedMs = Date.now() - backgroundTimestamp;
      backgroundTimestamp = null;
      // A negative interval means that the clock was set back.
      if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS)
        isAuthenticationDue = true;
      // On Android the prompt itself sends the app to the background, so its result decides.
      // That holds for one return only: a prompt started as the app leaves may never settle.
      if (isAwaitingPrompt) isAwaitingPrompt = false;
      else publishLockState();
    },

    async authenticateUser(prompt) {
      isAwaitingPrompt = true;
      try {
        const result = await authenticator.authenticateUser(prompt);
        if (result === 'success') {
          isAuthenticationDue = false;
          if (backgroundTimestamp !== null) backgroundTimestamp = Date.now();
        }
        return result;
      } finally {
        isAwaitingPrompt = false;
        publishLockState();
      }
    },
  };
}
