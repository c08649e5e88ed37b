import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../simulator/types';

interface SwitchRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function SwitchRow({ label, isChecked, onChange }: SwitchRowProps): ReactElement {
  return (
    <label className="simulator-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SettingSwitchProps {
  simulator: Simulator;
  name: 'isLocked' | 'isAirplaneMode' | 'isMetered' | 'isAutoRideEnabled' | 'hasGpsSignal';
  label: string;
}

export function SettingSwitch({ simulator, name, label }: SettingSwitchProps): ReactElement {
  const isChecked = useStore(simulator.store, (state) => state[name]);
  return (
    <SwitchRow
      label={label}
      isChecked={isChecked}
      onChange={(value) => simulator.updateSettings({ [name]: value })}
    />
  );
}
