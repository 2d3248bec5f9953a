import type { AppStateStatus } from 'react-native';
import type { DeviceAuthenticator, Unsubscribe } from './deviceServices';

const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Its `authenticateUser` shows the device's prompt, and a success also unlocks the app. */
export interface AppLock extends DeviceAuthenticator {
  isLocked(): boolean;
  /** Whether a prompt has yet to settle. */
  isPromptPending(): boolean;
  onLockChange(listener: () => void): Unsubscribe;
  handleAppStateChange(status: AppStateStatus): void;
}

export function createAppLock(
  authenticator: DeviceAuthenticator,
  isInitiallyLocked: boolean
): AppLock {
  const listeners = new Set<() => void>();
  let isLocked = isInitiallyLocked;
  let backgroundTimestamp: number | null = null;
  let isPromptPending = false;

  function setLocked(value: boolean) {
    isLocked = value;
    listeners.forEach((listener) => listener());
  }

  return {
    isLocked: () => isLocked,
    isPromptPending: () => isPromptPending,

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
      if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS) setLocked(true);
    },

    async authenticateUser(prompt) {
      isPromptPending = true;
      try {
        const result = await authenticator.authenticateUser(prompt);
        if (result === 'success') {
          // On Android the prompt itself sends the app to the background.
          if (backgroundTimestamp !== null) backgroundTimestamp = Date.now();
          setLocked(false);
        }
        return result;
      } finally {
        isPromptPending = false;
      }
    },
  };
}
