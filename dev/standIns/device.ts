import type {
  DeviceAuthenticationResult,
  DeviceServices,
  KeyValueStore,
  PermissionStatus,
} from '../../app/src/services/deviceServices';
import { createCameraStandIn } from './camera';
import { createEmitter } from './emitter';
import { createNotificationStandIn } from './notifications';
import { createTokenStoreStandIn } from './storage';

/** What the device answers. Assign to a field to change it. */
export interface DeviceBehavior {
  authenticationResult:
    DeviceAuthenticationResult | Promise<DeviceAuthenticationResult>;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** What a `requestable` permission becomes when the app requests it. */
  permissionPromptResult: PermissionStatus;
  clipboardText: string;
}

/** What the app asked the device to do, oldest first. */
interface DeviceRecords {
  authenticationPromptTitles: string[];
  sharedTexts: string[];
  hapticFeedbackKinds: string[];
  settingsOpenCount: number;
}

interface DeviceOptions extends Pick<
  DeviceServices,
  'locale' | 'keyValueStore' | 'DatePicker'
> {
  /** Holds the tokens. Like the Keychain, it is separate from `keyValueStore`. */
  secureStore: KeyValueStore;
}

export type DeviceStandIn = ReturnType<typeof createDeviceStandIn>;

/** A phone's capabilities for the tests and the browser preview. `services` goes to the app. */
export function createDeviceStandIn({
  secureStore,
  ...options
}: DeviceOptions) {
  const state: DeviceBehavior & DeviceRecords & { isOnline: boolean } = {
    isOnline: true,
    authenticationResult: 'success',
    cameraPermission: 'granted',
    notificationPermission: 'granted',
    permissionPromptResult: 'granted',
    clipboardText: '',
    authenticationPromptTitles: [],
    sharedTexts: [],
    hapticFeedbackKinds: [],
    settingsOpenCount: 0,
  };
  const connectivityChanges = createEmitter<boolean>();
  const notifications = createNotificationStandIn();
  const camera = createCameraStandIn();

  async function requestPermission(
    name: 'cameraPermission' | 'notificationPermission'
  ) {
    if (state[name] === 'requestable')
      state[name] = state.permissionPromptResult;
    return state[name];
  }

  const services: DeviceServices = {
    ...options,
    generateUuid: () => crypto.randomUUID(),
    tokenStore: createTokenStoreStandIn(secureStore),
    notifications: notifications.service,
    BarcodeCamera: camera.BarcodeCamera,
    authenticator: {
      async authenticateUser({ title }) {
        state.authenticationPromptTitles.push(title);
        return state.authenticationResult;
      },
    },
    permissions: {
      requestCameraPermission: () => requestPermission('cameraPermission'),
      getNotificationPermission: async () => state.notificationPermission,
      requestNotificationPermission: () =>
        requestPermission('notificationPermission'),
      async openSystemSettings() {
        state.settingsOpenCount += 1;
      },
    },
    connectivity: {
      onConnectivityChange(listener) {
        listener(state.isOnline);
        return connectivityChanges.addListener(listener);
      },
    },
    clipboard: {
      readText: async () => state.clipboardText,
      async writeText(text) {
        state.clipboardText = text;
      },
    },
    share: {
      async shareText(text) {
        state.sharedTexts.push(text);
      },
    },
    haptics: {
      triggerFeedback(kind) {
        state.hapticFeedbackKinds.push(kind);
      },
    },
  };

  function setOnline(isOnline: boolean) {
    state.isOnline = isOnline;
    connectivityChanges.emitEvent(isOnline);
  }

  return Object.assign(state, { services, notifications, camera, setOnline });
}
