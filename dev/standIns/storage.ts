import type {
  KeyValueStore,
  SecureTokenStore,
} from '../../app/src/services/deviceServices';

const TOKENS_KEY = 'tokens';

export function createMemoryStore(
  entries = new Map<string, string>()
): KeyValueStore {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    clear: async () => entries.clear(),
  };
}

export function createTokenStoreStandIn(
  store: KeyValueStore
): SecureTokenStore {
  return {
    readTokens: async () =>
      JSON.parse((await store.getItem(TOKENS_KEY)) ?? 'null'),
    writeTokens: (tokens) => store.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => store.removeItem(TOKENS_KEY),
  };
}
