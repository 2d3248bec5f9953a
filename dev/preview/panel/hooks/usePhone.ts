import { useEffect, useRef, useState } from 'react';
import type { DeviceStandIn } from '../../../standIns/device';
import {
  readDeviceSettings,
  writeDeviceSettings,
  type DeviceSettings,
} from '../../deviceSettings';

const POLL_INTERVAL_MS = 250;

/** Connects the panel to the device inside the iframe that receives `frameRef`. */
export function usePhone() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(readDeviceSettings);
  const [{ device }, setPollResult] = useState<{ device?: DeviceStandIn }>({});

  // The device is mutable and a reload replaces it, so each poll renders the panel again.
  useEffect(() => {
    const interval = setInterval(
      () => setPollResult({ device: frameRef.current?.contentWindow?.device }),
      POLL_INTERVAL_MS
    );
    return () => clearInterval(interval);
  }, []);

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
  }

  function updateSettings(changes: Partial<DeviceSettings>) {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    writeDeviceSettings(nextSettings);
    const { locale, isOnline, ...behavior } = nextSettings;
    // The app reads these two at launch.
    if (changes.locale || changes.notificationPermission) restartApp();
    else if (device) Object.assign(device, behavior).setOnline(isOnline);
  }

  return { frameRef, device, settings, updateSettings, restartApp };
}
