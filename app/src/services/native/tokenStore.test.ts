import { setGenericPassword } from 'react-native-keychain';
import { tokenStore } from './tokenStore';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(async () => {
  setGenericPassword.mockImplementation(
    async (username, password, { service }) =>
      mockEntries.set(service, { username, password })
  );
  await tokenStore.writeTokens(TOKENS);
});

test('readTokens returns the tokens that were written', async () => {
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});

test('readTokens returns null after clearTokens', async () => {
  await tokenStore.clearTokens();

  expect(await tokenStore.readTokens()).toBeNull();
});

test('writeTokens restricts the entry to this device while unlocked', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly'
  );
});
