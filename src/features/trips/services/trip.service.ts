import { createStore } from 'zustand/vanilla';
import { selectAccountId } from '@/shared/api';
import type { LocalTrip, TrackPoint, TripService, TripState } from '../types';
import { createGpxFile } from './gpxExport';
import { createTrackRepository } from './track.repository';
import { createPreviewPolylines } from './trackGeometry';
import { createTripRepository } from './trip.repository';
import { getTripName } from './tripSummary';
import { createTripSync, type TripDependencies } from './tripSync.service';

export function createTripService(dependencies: TripDependencies): TripService {
  const { adapters, sessionStore, i18n } = dependencies;
  const store = createStore<TripState>(() => ({ trips: [], guestTrips: [] }));
  const tracks = createTrackRepository(dependencies);
  const trips = createTripRepository(adapters.fileStore, tracks, publishTrips);
  const tripSync = createTripSync(dependencies, trips, tracks);

  function getAccountId(): string | null {
    return selectAccountId(sessionStore.getState());
  }

  function publishTrips(): void {
    store.setState({
      trips: trips.listTrips(getAccountId()),
      guestTrips: trips.listTrips(null),
    });
  }

  async function completeTrip(trip: LocalTrip): Promise<LocalTrip> {
    const points = await tracks.readTrack(trip.id);
    return {
      ...trip,
      distanceM: Math.round(trip.distanceM),
      durationS: Math.round(trip.durationS),
      previewPolylines: points ? createPreviewPolylines(points) : trip.previewPolylines,
    };
  }

  async function loadTrack(tripId: string): Promise<TrackPoint[]> {
    const points = await tracks.readTrack(tripId);
    const mediaPath = trips.findTrip(tripId)?.trackPath;
    return points ?? (mediaPath ? tracks.downloadTrack(tripId, mediaPath) : []);
  }

  sessionStore.subscribe(publishTrips);

  return {
    store,
    loadTrack,
    restoreState: trips.restoreTrips,
    appendTrackPoints: tracks.appendPoints,
    deleteTrack: tracks.deleteTrack,
    refreshTrips: tripSync.pullTrips,

    async saveTrip(trip) {
      await tripSync.storeAndEnqueueTrip(trips.findTrip(trip.id) ?? (await completeTrip(trip)));
    },

    async deleteTrip(trip) {
      // Also for an unsynced trip, whose upload may have arrived without a response.
      await tripSync.enqueueTrip('deleteTrip', trip);
      await trips.deleteTrip(trip.id);
    },

    async adoptGuestTrips() {
      const ownerId = getAccountId();
      for (const trip of trips.listTrips(null)) {
        await tripSync.storeAndEnqueueTrip({ ...trip, ownerId });
      }
    },

    async exportGpx(trip) {
      return createGpxFile({ ...trip, name: getTripName(trip, i18n) }, await loadTrack(trip.id));
    },

    async deleteAccountData(accountId) {
      for (const { id } of trips.listTrips(accountId)) await trips.deleteTrip(id);
    },
  };
}
