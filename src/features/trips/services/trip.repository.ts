import pLimit from 'p-limit';
import { z } from 'zod';
import type { FileStore } from '@/platform';
import { zTrip } from '@/shared/api';
import { createRecordDirectory } from '@/shared/utils/recordDirectory';
import type { StoredFormat } from '@/shared/utils/storedFormat';
import type { LocalTrip } from '../types';
import type { TrackRepository } from './track.repository';

const tripFormat: StoredFormat<LocalTrip> = {
  name: 'trip',
  version: 1,
  schema: zTrip.extend({ ownerId: z.string().nullable(), trackPath: z.string().nullable() }),
};

/** The trips of every account on this phone. */
export interface TripRepository {
  restoreTrips(): Promise<void>;
  findTrip(tripId: string): LocalTrip | undefined;
  /** Newest first. */
  listTrips(ownerId: string | null): LocalTrip[];
  /** Ignores a trip that this process has deleted, so a late response cannot restore it. */
  writeTrip(trip: LocalTrip): Promise<void>;
  /** Deletes the track too. */
  deleteTrip(tripId: string): Promise<void>;
  /** Lets `writeTrip` accept a deleted trip again. */
  clearTombstone(tripId: string): void;
}

export function createTripRepository(
  fileStore: FileStore,
  tracks: TrackRepository,
  onChange: () => void,
): TripRepository {
  const directory = createRecordDirectory(fileStore, 'trips', tripFormat);
  const tripById = new Map<string, LocalTrip>();
  const deletedTripIds = new Set<string>();
  const runExclusively = pLimit(1);

  return {
    async restoreTrips() {
      for (const trip of await directory.readRecords()) tripById.set(trip.id, trip);
      onChange();
    },

    findTrip: (tripId) => tripById.get(tripId),

    listTrips: (ownerId) =>
      [...tripById.values()]
        .filter((trip) => trip.ownerId === ownerId)
        .sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1)),

    writeTrip: (trip) =>
      runExclusively(async () => {
        if (deletedTripIds.has(trip.id)) return;
        await directory.writeRecord(trip);
        tripById.set(trip.id, trip);
        onChange();
      }),

    deleteTrip: (tripId) =>
      runExclusively(async () => {
        await tracks.deleteTrack(tripId);
        await directory.deleteRecord(tripId);
        deletedTripIds.add(tripId);
        tripById.delete(tripId);
        onChange();
      }),

    clearTombstone: (tripId) => void deletedTripIds.delete(tripId),
  };
}
