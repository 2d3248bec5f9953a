import type { KeyValueStore } from '../../../app/src/services/deviceServices';
import { createDeviceStandIn, type DeviceStandIn } from '../../standIns/device';
import type { DeviceSettings } from '../deviceSettings';
import { BrowserDatePicker } from './BrowserDatePicker';

function createBrowserStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    async clear() {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key));
    },
  };
}

/** A stand-in device whose storage survives a reload, and whose clipboard is the browser's. */
export function createBrowserDevice({
  locale,
  ...initialState
}: DeviceSettings): DeviceStandIn {
  const device = createDeviceStandIn({
    locale,
    keyValueStore: createBrowserStore('folego.storage.'),
    secureStore: createBrowserStore('folego.keychain.'),
    DatePicker: BrowserDatePicker,
  });
  device.services.clipboard = {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  };
  return Object.assign(device, initialState);
}
