import { NativeModules } from 'react-native';

const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
// The library reads its native module at import time.
NativeModules.ReactNativeBiometrics = nativeModule;
const { authenticator } = require('./authenticator');

function authenticateUser() {
  return authenticator.authenticateUser({
    title: 'Confirmar',
    cancelLabel: 'Cancelar',
    passcodeLabel: 'Usar a senha',
  });
}

beforeEach(() => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available: true });
  nativeModule.simplePrompt.mockResolvedValue({ success: true });
});

test('the native prompt receives allowDeviceCredentials with the given labels', async () => {
  await authenticateUser();

  expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith({
    allowDeviceCredentials: true,
    promptMessage: 'Confirmar',
    cancelButtonText: 'Cancelar',
    fallbackPromptMessage: 'Usar a senha',
  });
});

test.each([
  [true, 'success'],
  [false, 'cancelled'],
])(
  'a prompt resolved with success=%s returns %s',
  async (success, expected) => {
    nativeModule.simplePrompt.mockResolvedValue({ success });

    expect(await authenticateUser()).toBe(expected);
  }
);

test.each([
  ['1', 'unavailable'],
  ['2', 'unavailable'],
  ['3', 'cancelled'],
  ['5', 'cancelled'],
  ['7', 'lockedOut'],
  ['8', 'unavailable'],
  ['9', 'lockedOut'],
  ['Error displaying local biometric prompt: null', 'unavailable'],
])('an Android rejection with code %s returns %s', async (code, expected) => {
  nativeModule.simplePrompt.mockRejectedValue({ code, message: 'Erro.' });

  expect(await authenticateUser()).toBe(expected);
});

test.each([
  [-1, 'unavailable'],
  [-4, 'cancelled'],
  [-8, 'lockedOut'],
  [-9, 'cancelled'],
  [-1004, 'cancelled'],
])(
  'an iOS rejection with LAError %i returns %s',
  async (errorCode, expected) => {
    nativeModule.simplePrompt.mockRejectedValue({
      code: 'biometric_error',
      message: `Error Domain=com.apple.LocalAuthentication Code=${errorCode} "Erro."`,
    });

    expect(await authenticateUser()).toBe(expected);
  }
);

test('a rejected availability check returns unavailable', async () => {
  nativeModule.isSensorAvailable.mockRejectedValue(new Error('No context'));

  expect(await authenticateUser()).toBe('unavailable');
});

test('a device with no credential returns noScreenLock', async () => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available: false });

  expect(await authenticateUser()).toBe('noScreenLock');
});
