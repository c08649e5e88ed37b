import type { TripRecord, TripRepository } from '../../src/features/trips/trips.repository.ts';
import type { Trip } from '../../src/features/trips/trips.schema.ts';
import { deleteMatching, listNewestFirst } from './collections.ts';

export function createInMemoryTripRepository(): TripRepository {
  const records = new Map<string, TripRecord>();

  function listAllTrips(): Trip[] {
    return [...records.values()].flatMap((record) => record.trip ?? []);
  }

  return {
    findTripRecord: async (id) => records.get(id) ?? null,

    async insertTrip(trip) {
      const record = records.get(trip.id) ?? null;
      if (!record) records.set(trip.id, { ownerId: trip.ownerId, trip });
      return record;
    },

    async listTrips(ownerId, after, limit) {
      const ownTrips = listAllTrips().filter((trip) => trip.ownerId === ownerId);
      return listNewestFirst(ownTrips, (trip) => trip.startedAt, after, limit);
    },

    async markTripDeleted(id, ownerId) {
      const record = records.get(id) ?? null;
      if (!record || record.ownerId === ownerId) records.set(id, { ownerId, trip: null });
      return record;
    },

    async deleteTripsByOwner(ownerId) {
      deleteMatching(records, (record) => record.ownerId === ownerId);
    },

    async findReferencedTrackPaths(paths) {
      const trackPaths = new Set(listAllTrips().map((trip) => trip.trackPath));
      return paths.filter((path) => trackPaths.has(path));
    },
  };
}
