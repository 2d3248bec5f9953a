import { AppState } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { DeviceAuthenticator } from '../deviceServices';

/** LAError's systemCancel (-4), appCancel (-9) and notInteractive (-1004). */
const IOS_INTERRUPTION_PATTERN = /\bCode=-(4|9|1004)\b/;

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

/**
 * The library rejects both on a lockout and when the system closes the prompt.
 * Android's rejection holds only localized text, so the app state decides there.
 */
function isSystemInterruption(error: unknown) {
  return (
    AppState.currentState === 'background' ||
    IOS_INTERRUPTION_PATTERN.test(String(error))
  );
}

export const authenticator: DeviceAuthenticator = {
  async authenticateUser({ title, cancelLabel, passcodeLabel }) {
    const { available } = await biometrics.isSensorAvailable();
    if (!available) return 'noScreenLock';

    try {
      const { success } = await biometrics.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success ? 'success' : 'cancelled';
    } catch (error) {
      return isSystemInterruption(error) ? 'cancelled' : 'lockedOut';
    }
  },
};
