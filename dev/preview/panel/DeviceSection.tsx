import type { DeviceSettings } from '../deviceSettings';
import { Section } from './Section';
import { SelectRow } from './SelectRow';

const AUTHENTICATION_LABELS = {
  success: 'Succeeds',
  cancelled: 'Is cancelled',
  lockedOut: 'Is locked out',
  noScreenLock: 'Is not set up',
  unavailable: 'Fails',
};
const PERMISSION_LABELS = { granted: 'Allowed', blocked: 'Denied' };
const LOCALE_LABELS = { 'pt-BR': 'Português', 'en': 'English' };

interface DeviceSectionProps {
  settings: DeviceSettings;
  onChange: (changes: Partial<DeviceSettings>) => void;
  onRestart: () => void;
}

export function DeviceSection({
  settings,
  onChange,
  onRestart,
}: DeviceSectionProps) {
  return (
    <Section
      title="Device"
      accessory={
        <button className="action" onClick={onRestart}>
          Restart app
        </button>
      }
    >
      <label className="row">
        Offline
        <input
          type="checkbox"
          checked={!settings.isOnline}
          onChange={(event) => onChange({ isOnline: !event.target.checked })}
        />
      </label>
      <SelectRow
        label="PIN or biometrics"
        value={settings.authenticationResult}
        options={AUTHENTICATION_LABELS}
        onChange={(authenticationResult) => onChange({ authenticationResult })}
      />
      <SelectRow
        label="Camera"
        value={settings.cameraPermission}
        options={PERMISSION_LABELS}
        onChange={(cameraPermission) => onChange({ cameraPermission })}
      />
      <SelectRow
        label="Notifications"
        value={settings.notificationPermission}
        options={PERMISSION_LABELS}
        onChange={(notificationPermission) =>
          onChange({ notificationPermission })
        }
      />
      <SelectRow
        label="Language"
        value={settings.locale}
        options={LOCALE_LABELS}
        onChange={(locale) => onChange({ locale })}
      />
    </Section>
  );
}
