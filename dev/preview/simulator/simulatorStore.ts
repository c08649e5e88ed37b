import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { FULL_LOCATION_ACCESS } from '../../standIns/standInLocationProvider';
import { createLineCursor } from './lineCursor';
import { DEFAULT_RIDE } from './sampleRides';
import type { SimulatorSettings, SimulatorState, SimulatorStore } from './types';

const DEFAULT_SETTINGS: SimulatorSettings = {
  position: createLineCursor(DEFAULT_RIDE.points).advanceBy(0),
  accuracyM: 8,
  hasGpsSignal: true,
  access: FULL_LOCATION_ACCESS,
  isLocked: false,
  isAirplaneMode: false,
  isMetered: false,
  timeScale: 10,
  isAutoRideEnabled: true,
  isAudioAccelerated: false,
};

/** A page reload stands for an app restart, so the phone's own settings survive it. */
export function createSimulatorStore(settings: Partial<SimulatorSettings> = {}): SimulatorStore {
  const initialState: SimulatorState = {
    ...DEFAULT_SETTINGS,
    ...settings,
    ride: { name: '', lengthM: 0, travelledM: 0 },
    isRiding: false,
    tracking: null,
    outputLog: [],
  };
  return createStore(
    persist(() => initialState, {
      name: 'simulator/settings',
      version: 1,
      partialize: ({ ride, isRiding, tracking, outputLog, isLocked, ...storedSettings }) =>
        storedSettings,
    }),
  );
}
