import { AppState, NativeModules } from 'react-native';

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
  AppState.currentState = 'active';
  nativeModule.isSensorAvailable.mockResolvedValue({ available: true });
  nativeModule.simplePrompt.mockResolvedValue({ success: true });
});

test('the prompt allows the device PIN and has no untranslated label', async () => {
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
  ['Muitas tentativas.', 'active', 'lockedOut'],
  ['Operação cancelada.', 'background', 'cancelled'],
  ['Domain=com.apple.LocalAuthentication Code=-8', 'inactive', 'lockedOut'],
  ['Domain=com.apple.LocalAuthentication Code=-4', 'inactive', 'cancelled'],
])(
  'a prompt rejected with "%s" while %s returns %s',
  async (message, appState, expected) => {
    AppState.currentState = appState;
    nativeModule.simplePrompt.mockRejectedValue(new Error(message));

    expect(await authenticateUser()).toBe(expected);
  }
);

test('a device with no credential returns noScreenLock', async () => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available: false });

  expect(await authenticateUser()).toBe('noScreenLock');
});
