import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LocationPermission } from '@/platform';
import type { Simulator } from '../simulator/types';
import { SwitchRow } from './switches';

const PERMISSIONS: { name: LocationPermission; label: string }[] = [
  { name: 'foreground', label: 'Location while in use' },
  { name: 'background', label: 'Location always' },
  { name: 'notifications', label: 'Notifications' },
];

export function PermissionSection({ simulator }: { simulator: Simulator }): ReactElement {
  const access = useStore(simulator.store, (state) => state.access);
  return (
    <details>
      <summary>Permissions</summary>
      {PERMISSIONS.map(({ name, label }) => (
        <label key={name} className="simulator-row">
          {label}
          <select
            value={access[name]}
            onChange={(event) => simulator.setAccess({ [name]: event.target.value })}
          >
            <option value="granted">Allowed</option>
            <option value="undetermined">Not asked yet</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      ))}
      <SwitchRow
        label="Precise location"
        isChecked={access.isPrecise}
        onChange={(isPrecise) => simulator.setAccess({ isPrecise })}
      />
      <SwitchRow
        label="Location services"
        isChecked={access.isServiceEnabled}
        onChange={(isServiceEnabled) => simulator.setAccess({ isServiceEnabled })}
      />
    </details>
  );
}
