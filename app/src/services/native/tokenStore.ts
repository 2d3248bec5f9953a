import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureTokenStore, StoredTokens } from '../deviceServices';

const KEYCHAIN_ENTRY = { service: 'br.com.folego.tokens' };

export const tokenStore: SecureTokenStore = {
  async readTokens() {
    const entry = await getGenericPassword(KEYCHAIN_ENTRY);
    return entry ? (JSON.parse(entry.password) as StoredTokens) : null;
  },
  async writeTokens(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      ...KEYCHAIN_ENTRY,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearTokens() {
    await resetGenericPassword(KEYCHAIN_ENTRY);
  },
};
