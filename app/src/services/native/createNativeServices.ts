import type { AppSettings, DeviceServices } from '../deviceServices';
import { authenticator } from './authenticator';
import { BarcodeCamera } from './BarcodeCamera';
import { clipboard } from './clipboard';
import { createConnectivityService } from './connectivity';
import { DatePicker } from './DatePicker';
import { generateUuid } from './generateUuid';
import { haptics } from './haptics';
import { keyValueStore } from './keyValueStore';
import { createNotificationService } from './notifications';
import { permissions } from './permissions';
import { share } from './share';
import { tokenStore } from './tokenStore';

/** Call once, at module scope: Notifee needs its handlers before any render. */
export function createNativeServices(settings: AppSettings): DeviceServices {
  return {
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    generateUuid,
    tokenStore,
    keyValueStore,
    authenticator,
    permissions,
    notifications: createNotificationService(),
    connectivity: createConnectivityService(settings.apiUrl),
    clipboard,
    share,
    haptics,
    BarcodeCamera,
    DatePicker,
  };
}
