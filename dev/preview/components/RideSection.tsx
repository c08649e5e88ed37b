import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatDistance } from '@/shared/i18n/format';
import { pickGpxRide } from '../simulator/pickGpxRide';
import { SAMPLE_RIDES } from '../simulator/sampleRides';
import type { Simulator } from '../simulator/types';
import { SettingSwitch } from './switches';

const TIME_SCALES = [1, 10, 30, 100];

export function RideSection({ simulator }: { simulator: Simulator }): ReactElement {
  const { ride, isRiding, timeScale } = useStore(simulator.store);
  const [gpxErrorMessage, setGpxErrorMessage] = useState<string | null>(null);
  const rideNames = new Set([...SAMPLE_RIDES.map(({ name }) => name), ride.name]);

  function selectSampleRide(rideName: string): void {
    const sampleRide = SAMPLE_RIDES.find(({ name }) => name === rideName);
    if (sampleRide) simulator.loadRide(sampleRide);
  }

  function selectGpxRide(): void {
    setGpxErrorMessage(null);
    pickGpxRide().then(
      (gpxRide) => gpxRide && simulator.loadRide(gpxRide),
      (error: Error) => setGpxErrorMessage(error.message),
    );
  }

  return (
    <section>
      <div className="simulator-row">
        <select
          className="simulator-wide"
          aria-label="Line to ride"
          value={ride.name}
          onChange={(event) => selectSampleRide(event.target.value)}
        >
          {[...rideNames].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <button onClick={selectGpxRide}>GPX file…</button>
      </div>
      {gpxErrorMessage && <p role="alert">{gpxErrorMessage}</p>}
      <div className="simulator-row">
        <button
          className="simulator-primary"
          onClick={() => (isRiding ? simulator.stopRide() : simulator.startRide())}
        >
          {isRiding ? 'Stop' : 'Ride'}
        </button>
        <label className="simulator-wide">
          <small>
            {formatDistance(ride.travelledM, 'en')} of {formatDistance(ride.lengthM, 'en')}
          </small>
          <progress value={ride.travelledM} max={ride.lengthM} />
        </label>
        <select
          aria-label="Time scale"
          title="Time runs at normal speed while a clip plays"
          value={timeScale}
          onChange={(event) => simulator.updateSettings({ timeScale: Number(event.target.value) })}
        >
          {TIME_SCALES.map((scale) => (
            <option key={scale} value={scale}>
              {scale}×
            </option>
          ))}
        </select>
      </div>
      <SettingSwitch
        simulator={simulator}
        name="isAutoRideEnabled"
        label="Ride when a tour starts"
      />
    </section>
  );
}
