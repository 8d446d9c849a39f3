import type { LocationPermission } from '@goodspoke/mobile/src/platform/location';
import { type ReactNode, useState } from 'react';
import type { DeviceSettings } from '../phone/browserDevice';
import type { PhoneSimulator } from '../phone/PhoneSimulator';

const LOCATION_LABELS: Record<LocationPermission, string> = {
  background: 'Allow all the time',
  foreground: 'Only while using the app',
  approximate: 'Approximate only',
  denied: 'Don’t allow',
  services_disabled: 'Location switched off',
};
const SWITCHES = [
  ['areNotificationsAllowed', 'Allow notifications'],
  ['isAirplaneMode', 'Airplane mode'],
  ['isDiskFull', 'Storage full'],
] as const;

export function DeviceSettingsForm({ simulator }: { simulator: PhoneSimulator }): ReactNode {
  const [settings, setSettings] = useState(() => simulator.getSettings());

  function updateSettings(update: Partial<DeviceSettings>): void {
    simulator.updateSettings(update);
    setSettings(simulator.getSettings());
  }

  return (
    <fieldset>
      <label>
        Location permission
        <select
          value={settings.locationAnswer}
          onChange={({ target }) =>
            updateSettings({ locationAnswer: target.value as LocationPermission })
          }
        >
          {Object.entries(LOCATION_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={({ target }) => updateSettings({ [name]: target.checked })}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
