import type { DeviceServices, StoredTokens } from '../deviceServices';

// iOS keeps Keychain entries after an uninstall but deletes the key-value store,
// so tokens without this marker belong to an earlier installation.
const SESSION_MARKER_KEY = 'hasSession';

type SessionStores = Pick<DeviceServices, 'tokenStore' | 'keyValueStore'>;

export async function writeStoredSession(
  { tokenStore, keyValueStore }: SessionStores,
  tokens: StoredTokens
): Promise<void> {
  // If the last sign-out failed to clear it, the store still holds that account's data.
  await keyValueStore.clear();
  await tokenStore.writeTokens(tokens);
  await keyValueStore.setItem(SESSION_MARKER_KEY, 'true');
}

/** Never rejects: if one store fails, `readStoredSession` clears it on the next launch. */
export async function clearStoredSession(
  services: DeviceServices
): Promise<void> {
  await Promise.allSettled([
    services.tokenStore.clearTokens(),
    services.keyValueStore.clear(),
    services.notifications.cancelAllNotifications(),
  ]);
}

/** Returns the stored tokens, or null after clearing the remains of an incomplete session. */
export async function readStoredSession(
  services: DeviceServices
): Promise<StoredTokens | null> {
  const marker = await services.keyValueStore.getItem(SESSION_MARKER_KEY);
  const tokens = marker ? await services.tokenStore.readTokens() : null;
  if (!tokens) await clearStoredSession(services);
  return tokens;
}
