import type { StoreApi } from 'zustand/vanilla';
import type { GpxFile, LatLon } from '@/platform';
import type { Trip } from '@/shared/api';

export interface TrackPoint extends LatLon {
  /** ISO 8601 time in UTC. */
  t: string;
  /** Elevation in metres. */
  ele: number | null;
  /** Horizontal accuracy in metres. */
  acc: number;
  /** The step from the previous point is neither measured nor drawn. */
  isAfterGap?: boolean;
}

export interface LocalTrip extends Omit<Trip, 'ownerId' | 'trackPath'> {
  /** Null for a guest's trip. */
  ownerId: string | null;
  /** The server's media path. Null until the trip is synced. */
  trackPath: string | null;
}

export interface TripState {
  /** Trips visible to the current account or guest, newest first. */
  trips: LocalTrip[];
  /** Trips without an owner. A signed-in user's list has them only after `adoptGuestTrips`. */
  guestTrips: LocalTrip[];
}

export interface TripService {
  store: StoreApi<TripState>;
  restoreState(): Promise<void>;
  /** Constant cost per call. Safe after a kill that left a truncated last line. */
  appendTrackPoints(tripId: string, points: TrackPoint[]): Promise<void>;
  /** Skips corrupt lines. Downloads the track of a trip that another device recorded. */
  loadTrack(tripId: string): Promise<TrackPoint[]>;
  /** Deletes the track of a discarded tour. */
  deleteTrack(tripId: string): Promise<void>;
  /**
   * Stores the trip, with `previewPolylines` derived from its track, and queues it for its owner.
   * Idempotent by `trip.id`.
   */
  saveTrip(trip: LocalTrip): Promise<void>;
  deleteTrip(trip: LocalTrip): Promise<void>;
  /** Applies other devices' changes. Rejects with `ApiError`; does nothing without a session. */
  refreshTrips(): Promise<void>;
  /** Gives the guest's trips to the current account and queues them. */
  adoptGuestTrips(): Promise<void>;
  exportGpx(trip: LocalTrip): Promise<GpxFile>;
  deleteAccountData(accountId: string): Promise<void>;
}
