import type { StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@/createAppServices';
import type { LatLon, LocationAccess, LocationPermission, TrackingOptions } from '@/platform';

export interface RidePoint extends LatLon {
  elevationM?: number | null;
}

export interface Ride {
  name: string;
  points: RidePoint[];
  speedKmh: number;
}

export interface OutputEntry {
  kind: 'clip' | 'chime' | 'speech' | 'link' | 'file';
  /** A clip's media path, the spoken text, a shared URL or a shared file's name. */
  value: string;
  /** The name of the place that was being narrated. */
  placeName: string | null;
  timeMs: number;
}

export interface SimulatorSettings {
  position: RidePoint;
  accuracyM: number;
  hasGpsSignal: boolean;
  access: LocationAccess;
  isLocked: boolean;
  isAirplaneMode: boolean;
  isMetered: boolean;
  /** Simulated seconds per real second during a ride. */
  timeScale: number;
  /** Starts the ride when a tour starts. */
  isAutoRideEnabled: boolean;
  /** Plays clips and speech without sound in simulated time, instead of aloud in real time. */
  isAudioAccelerated: boolean;
}

export interface SimulatorState extends SimulatorSettings {
  ride: { name: string; lengthM: number; travelledM: number };
  isRiding: boolean;
  tracking: TrackingOptions | null;
  /** What the phone played and shared since the page loaded, oldest first. */
  outputLog: OutputEntry[];
}

export type SimulatorStore = StoreApi<SimulatorState>;

export interface Simulator {
  store: SimulatorStore;
  apiUrl: string;
  updateSettings(changes: Partial<SimulatorSettings>): void;
  /** Changes access as the system settings do: the app leaves the foreground and returns. */
  setAccess(changes: Partial<LocationAccess>): void;
  setPromptAnswer(permission: LocationPermission, answer: 'granted' | 'denied'): void;
  /** Moves the position to the first point of `ride`. */
  loadRide(ride: Ride): void;
  /** Makes the loaded ride continue from `position`, if its line passes there. */
  skipRideTo(position: LatLon): void;
  /** Starts again from the first point when the ride is complete. */
  startRide(speedKmh?: number): void;
  stopRide(): void;
  /** Lets simulated time pass as quickly as possible. */
  skipTime(durationMs: number): Promise<void>;
  isAudioFocusHeld(): boolean;
}

/** Set by browser tests before the page loads. */
interface PreviewOptions {
  apiUrl: string;
  /** Initial values. Settings stored by an earlier page load take precedence. */
  settings: Partial<SimulatorSettings>;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** `services` and `simulator` are exposed for browser tests and the developer console. */
    services?: AppServices;
    simulator?: Simulator;
  }
}
