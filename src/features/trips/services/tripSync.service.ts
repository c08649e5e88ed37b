import { z } from 'zod';
import type { SyncQueue } from '@/features/sync';
import { hasErrorCode, zTrip, zTripList, type ApiClient } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type { LocalTrip } from '../types';
import type { TrackRepository } from './track.repository';
import type { TripRepository } from './trip.repository';
import { getTripName } from './tripSummary';

export interface TripDependencies extends CoreServices {
  syncQueue: SyncQueue;
}

type TripSyncKind = 'saveTrip' | 'deleteTrip';

interface TripSync {
  /** Ignores a guest's trip. */
  enqueueTrip(kind: TripSyncKind, trip: LocalTrip): Promise<void>;
  storeAndEnqueueTrip(trip: LocalTrip): Promise<void>;
  /** Adds trips that other devices saved and removes those that they deleted. */
  pullTrips(): Promise<void>;
}

export function createTripSync(
  { apiClient, sessionStore, i18n, syncQueue }: TripDependencies,
  trips: TripRepository,
  tracks: TrackRepository,
): TripSync {
  async function postTrip(trip: LocalTrip, client: ApiClient): Promise<void> {
    try {
      const body = { ...trip, ownerId: undefined };
      await trips.writeTrip(
        await client.fetchJson({ method: 'POST', path: '/trips', body }, zTrip),
      );
    } catch (error) {
      // Another device has deleted the trip.
      if (hasErrorCode(error, 'record_deleted')) await trips.deleteTrip(trip.id);
      else throw error;
    }
  }

  async function uploadTrip(tripId: string, client: ApiClient): Promise<void> {
    const trip = trips.findTrip(tripId);
    if (!trip) throw new Error(`No stored trip has tripId=${tripId}`);
    const { path: trackPath } = await client.uploadMedia(await tracks.prepareUpload(tripId));
    await postTrip({ ...trip, trackPath }, client);
  }

  async function enqueueTrip(kind: TripSyncKind, trip: LocalTrip): Promise<void> {
    if (trip.ownerId === null) return;
    const request = { kind, recordId: trip.id, label: getTripName(trip, i18n), payload: null };
    await syncQueue.enqueueItem(request, trip.ownerId);
  }

  async function storeAndEnqueueTrip(trip: LocalTrip): Promise<void> {
    await trips.writeTrip(trip);
    if (trips.findTrip(trip.id)?.trackPath === null) await enqueueTrip('saveTrip', trip);
  }

  /**
   * A synced trip is missing from the list after its deletion, but also after the server was
   * restored from an older backup. Posting it again tells the two apart.
   */
  async function resolveUnlistedTrip(trip: LocalTrip, client: ApiClient): Promise<void> {
    if (!(await tracks.readTrack(trip.id))) return trips.deleteTrip(trip.id);
    try {
      await postTrip(trip, client);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_media_reference')) throw error;
      await storeAndEnqueueTrip({ ...trip, trackPath: null });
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
    enqueueTrip,
    storeAndEnqueueTrip,

    async pullTrips() {
      const { profile, sessionToken } = sessionStore.getState();
      if (!profile || !sessionToken) return;
      const client = apiClient.bindSessionToken(sessionToken);
      // Both are read first: the response may predate an upload or deletion that ends meanwhile.
      const deletedTripIds = new Set(listQueuedDeletions());
      const syncedTrips = trips.listTrips(profile.id).filter(({ trackPath }) => trackPath !== null);
      const serverTrips = await client.fetchAllPages({ path: '/trips' }, zTripList);

      for (const trip of serverTrips) {
        // After an account deletion, the late response must not store its trips again.
        if (sessionStore.getState().profile?.id !== profile.id) return;
        if (!deletedTripIds.has(trip.id) && !trips.findTrip(trip.id)?.trackPath) {
          await trips.writeTrip(trip);
        }
      }
      const serverTripIds = new Set(serverTrips.map(({ id }) => id));
      for (const trip of syncedTrips) {
        if (!serverTripIds.has(trip.id)) await resolveUnlistedTrip(trip, client);
      }
    },
  };
}
