import type { LatLon, Unsubscribe } from '../types';

export interface LocationFix extends LatLon {
  timeMs: number;
  /** Always positive: adapters drop a fix whose accuracy is unknown. */
  accuracyM: number;
  elevationM: number | null;
}

/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationAccess {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** Permission for the Android tour notification. Always `granted` on iOS. */
  notifications: PermissionStatus;
  isPrecise: boolean;
  isServiceEnabled: boolean;
}

export type LocationPermission = 'foreground' | 'background' | 'notifications';

export interface TrackingOptions {
  /** When false, fixes arrive only while the app is in the foreground. */
  isBackgroundAllowed: boolean;
  notificationTitle: string;
  notificationBody: string;
}

/** A batch can be unordered, stale or repeated, and calls can overlap. */
export type TrackingListener = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestPermission(permission: LocationPermission): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Foreground fixes for maps, independent of tour tracking. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Call while the entry module loads: the background task can run without a React tree. */
  setTrackingListener(listener: TrackingListener): void;
  /** Call in the foreground only. A second call replaces the first one's options. */
  startTracking(options: TrackingOptions): Promise<void>;
  /** Also removes a registration left by an earlier process. */
  stopTracking(): Promise<void>;
}
