import type {
  DeviceAuthenticationResult,
  PermissionStatus,
} from '../../app/src/services/deviceServices';
import type { DeviceStandIn } from '../standIns/device';

declare global {
  interface Window {
    /** Set by the phone page, so that the panel around it can control the device. */
    device?: DeviceStandIn;
  }
}

/** The panel's choices. They are stored so that they also apply to a cold start of the app. */
export interface DeviceSettings {
  locale: string;
  isOnline: boolean;
  authenticationResult: DeviceAuthenticationResult;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
}

const STORAGE_KEY = 'folego.deviceSettings';

const DEFAULT_SETTINGS: DeviceSettings = {
  locale: 'pt-BR',
  isOnline: true,
  authenticationResult: 'success',
  cameraPermission: 'granted',
  notificationPermission: 'granted',
};

export function readDeviceSettings(): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function writeDeviceSettings(settings: DeviceSettings): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
