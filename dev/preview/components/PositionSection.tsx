import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../simulator/types';
import { SettingSwitch } from './switches';

export function PositionSection({ simulator }: { simulator: Simulator }): ReactElement {
  const { lat, lon } = useStore(simulator.store, (state) => state.position);

  function setPosition(form: FormData): void {
    simulator.stopRide();
    simulator.updateSettings({
      position: { lat: Number(form.get('lat')), lon: Number(form.get('lon')) },
      // An automatic ride would move the phone back to its line.
      isAutoRideEnabled: false,
    });
  }

  return (
    <details>
      <summary>
        Position
        <small>
          {lat.toFixed(4)}, {lon.toFixed(4)}
        </small>
      </summary>
      <form className="simulator-row" action={setPosition}>
        <CoordinateInput name="lat" label="Latitude" limitDeg={85} />
        <CoordinateInput name="lon" label="Longitude" limitDeg={180} />
        <button>Set</button>
      </form>
      <SettingSwitch simulator={simulator} name="hasGpsSignal" label="GPS signal" />
    </details>
  );
}

interface CoordinateInputProps {
  name: string;
  label: string;
  limitDeg: number;
}

function CoordinateInput({ name, label, limitDeg }: CoordinateInputProps): ReactElement {
  return (
    <input
      className="simulator-wide"
      type="number"
      step="any"
      required
      name={name}
      aria-label={label}
      placeholder={label}
      min={-limitDeg}
      max={limitDeg}
    />
  );
}
