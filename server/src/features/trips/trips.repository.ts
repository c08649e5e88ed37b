import { sql } from 'kysely';
import { runLockedTransaction, type Database } from '../../database/database.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { Trip } from './trips.schema.ts';

/** A trip id that is in use. `trip` is null once the trip has been deleted. */
export interface TripRecord {
  ownerId: string;
  trip: Trip | null;
}

export interface TripRepository {
  findTripRecord(id: string): Promise<TripRecord | null>;
  /** Atomically stores the trip and returns null, or returns the record that has its id. */
  insertTrip(trip: Trip): Promise<TripRecord | null>;
  /** Lists by startedAt and id, descending. */
  listTrips(ownerId: string, after: TimeCursor | null, limit: number): Promise<Trip[]>;
  /**
   * Atomically marks the id as deleted, unless another owner has it, and returns the record as it
   * was before. An unused id is marked too, since its POST may still be in flight.
   */
  markTripDeleted(id: string, ownerId: string): Promise<TripRecord | null>;
  deleteTripsByOwner(ownerId: string): Promise<void>;
  /** Returns those of `paths` that are the track of a trip. */
  findReferencedTrackPaths(paths: string[]): Promise<string[]>;
}

async function findTripRecord(database: Database, id: string): Promise<TripRecord | null> {
  const trip = await database
    .selectFrom('trips')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (trip) return { ownerId: trip.ownerId, trip };
  const tombstone = await database
    .selectFrom('deletedTrips')
    .select('ownerId')
    .where('id', '=', id)
    .executeTakeFirst();
  return tombstone ? { ownerId: tombstone.ownerId, trip: null } : null;
}

export function createPostgresTripRepository(database: Database): TripRepository {
  return {
    findTripRecord: (id) => findTripRecord(database, id),

    insertTrip(trip) {
      return runLockedTransaction(database, [`trip:${trip.id}`], async (transaction) => {
        const record = await findTripRecord(transaction, trip.id);
        if (record) return record;
        await transaction
          .insertInto('trips')
          .values({
            ...trip,
            playbackLog: JSON.stringify(trip.playbackLog),
            unplayedPlaces: JSON.stringify(trip.unplayedPlaces),
          })
          .execute();
        return null;
      });
    },

    listTrips(ownerId, after, limit) {
      let query = database.selectFrom('trips').selectAll().where('ownerId', '=', ownerId);
      if (after)
        query = query.where(sql<boolean>`(started_at, id) < (${after.timestamp}, ${after.id})`);
      return query.orderBy('startedAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
    },

    markTripDeleted(id, ownerId) {
      return runLockedTransaction(database, [`trip:${id}`], async (transaction) => {
        const record = await findTripRecord(transaction, id);
        if (record && record.ownerId !== ownerId) return record;
        await transaction.deleteFrom('trips').where('id', '=', id).execute();
        await transaction
          .insertInto('deletedTrips')
          .values({ id, ownerId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        return record;
      });
    },

    async deleteTripsByOwner(ownerId) {
      await database.deleteFrom('trips').where('ownerId', '=', ownerId).execute();
      await database.deleteFrom('deletedTrips').where('ownerId', '=', ownerId).execute();
    },

    async findReferencedTrackPaths(paths) {
      const rows = await database
        .selectFrom('trips')
        .select('trackPath')
        .distinct()
        .where(sql<boolean>`track_path = ANY(${paths})`)
        .execute();
      return rows.map((row) => row.trackPath);
    },
  };
}
