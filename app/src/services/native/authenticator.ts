import ReactNativeBiometrics from 'react-native-biometrics';
import type {
  DeviceAuthenticationResult,
  DeviceAuthenticator,
} from '../deviceServices';

/** Android's BiometricPrompt codes are positive, and iOS's LAError codes are negative. */
const RESULT_BY_ERROR_CODE: Record<string, DeviceAuthenticationResult> = {
  '3': 'cancelled', // ERROR_TIMEOUT
  '5': 'cancelled', // ERROR_CANCELED
  '7': 'lockedOut', // ERROR_LOCKOUT
  '9': 'lockedOut', // ERROR_LOCKOUT_PERMANENT
  '-4': 'cancelled', // systemCancel
  '-8': 'lockedOut', // biometryLockout
  '-9': 'cancelled', // appCancel
  '-1004': 'cancelled', // notInteractive
};

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

/** On iOS the code is only in the message. On Android the library's patch puts it in `code`. */
function classifyPromptError(error: unknown): DeviceAuthenticationResult {
  const { code, message } = error as Error & { code: string };
  const iosCode = /\bCode=(-\d+)/.exec(message)?.[1];
  return RESULT_BY_ERROR_CODE[iosCode ?? code] ?? 'unavailable';
}

export const authenticator: DeviceAuthenticator = {
  async authenticateUser({ title, cancelLabel, passcodeLabel }) {
    try {
      const { available } = await biometrics.isSensorAvailable();
      if (!available) return 'noScreenLock';

      const { success } = await biometrics.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success ? 'success' : 'cancelled';
    } catch (error) {
      return classifyPromptError(error);
    }
  },
};
