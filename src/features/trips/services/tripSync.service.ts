import { z } from 'zod';
import type { SyncQueue } from '@/features/sync';
import { ApiError, selectAccountId, zTrip, zTripList, type ApiClient } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type { LocalTrip } from '../types';
import type { TrackRepository } from './track.repository';
import type { TripRepository } from './trip.repository';
import { getTripName } from './tripSummary';

export interface TripDependencies extends CoreServices {
  syncQueue: SyncQueue;
}

interface TripSync {
  enqueueTrip(kind: 'saveTrip' | 'deleteTrip', trip: LocalTrip): Promise<void>;
  /** Adds trips that other devices saved and removes those that they deleted. */
  pullTrips(accountId: string): Promise<void>;
}

export function createTripSync(
  { apiClient, sessionStore, i18n, syncQueue }: TripDependencies,
  trips: TripRepository,
  tracks: TrackRepository,
): TripSync {
  async function uploadTrip(tripId: string, client: ApiClient): Promise<void> {
    const trip = trips.findTrip(tripId);
    if (!trip) throw new Error(`No stored trip has tripId=${tripId}`);
    const { path: trackPath } = await client.uploadMedia(await tracks.prepareUpload(tripId));
    try {
      const body = { ...trip, ownerId: undefined, trackPath };
      await trips.writeTrip(
        await client.fetchJson({ method: 'POST', path: '/trips', body }, zTrip),
      );
    } catch (error) {
      // An earlier attempt arrived, and another device has deleted the trip since.
      if (error instanceof ApiError && error.code === 'record_deleted')
        await trips.deleteTrip(tripId);
      else throw error;
    }
  }

  function listQueuedDeletions(): string[] {
    const { items } = syncQueue.store.getState();
    return items.filter(({ kind }) => kind === 'deleteTrip').map(({ recordId }) => recordId);
  }

  syncQueue.registerHandler('saveTrip', {
    payloadSchema: z.null(),
    sendItem: ({ recordId }, client) => uploadTrip(recordId, client),
  });
  syncQueue.registerHandler('deleteTrip', {
    payloadSchema: z.null(),
    async sendItem({ recordId }, client) {
      await client.sendRequest({ method: 'DELETE', path: `/trips/${recordId}` });
      // The files still exist if the process was killed right after it queued the item.
      await trips.deleteTrip(recordId);
    },
    discardItem: async ({ recordId }) => trips.clearTombstone(recordId),
  });

  return {
    async enqueueTrip(kind, trip) {
      if (trip.ownerId === null) return;
      const request = { kind, recordId: trip.id, label: getTripName(trip, i18n), payload: null };
      await syncQueue.enqueueItem(request, trip.ownerId);
    },

    async pullTrips(accountId) {
      // Both are read first: the response may predate an upload or deletion that ends meanwhile.
      const deletedTripIds = new Set(listQueuedDeletions());
      const syncedTrips = trips.listTrips(accountId).filter(({ trackPath }) => trackPath !== null);
      const serverTrips = await apiClient.fetchAllPages({ path: '/trips' }, zTripList);

      for (const trip of serverTrips) {
        if (selectAccountId(sessionStore.getState()) !== accountId) return;
        if (!deletedTripIds.has(trip.id) && !trips.findTrip(trip.id)?.trackPath) {
          await trips.writeTrip(trip);
        }
      }
      const serverTripIds = new Set(serverTrips.map(({ id }) => id));
      for (const { id } of syncedTrips) {
        if (!serverTripIds.has(id)) await trips.deleteTrip(id);
      }
    },
  };
}
