import type { Page } from '../../http/common.schema.ts';
import type { CreateResult } from '../../http/createResult.ts';
import { ApiError } from '../../http/errors.ts';
import { createPage, decodeCursor, timeCursorSchema } from '../../http/pagination.ts';
import type { TripRecord, TripRepository } from './trips.repository.ts';
import type { CreateTripRequest, Trip } from './trips.schema.ts';

const PAGE_SIZE = 100;

interface TripDependencies {
  trips: TripRepository;
  /** Throws `invalid_media_reference` unless the path is a track that this user uploaded. */
  assertOwnTrack: (ownerId: string, path: string) => Promise<void>;
  deleteTrackIfUnreferenced: (path: string) => Promise<void>;
}

export interface TripService {
  listTrips(ownerId: string, cursor: string | undefined): Promise<Page<Trip>>;
  createTrip(ownerId: string, request: CreateTripRequest): Promise<CreateResult<Trip>>;
  deleteTrip(ownerId: string, id: string): Promise<void>;
}

/** Returns the trip that an earlier request of the same user stored under this id. */
function getRepeatedTrip(record: TripRecord, { id, ownerId }: Trip): Trip {
  if (record.ownerId !== ownerId) throw new ApiError('id_conflict', `Trip id=${id} is in use`);
  if (!record.trip) throw new ApiError('record_deleted', `Trip id=${id} has been deleted`);
  return record.trip;
}

export function createTripService({
  trips,
  assertOwnTrack,
  deleteTrackIfUnreferenced,
}: TripDependencies): TripService {
  return {
    async listTrips(ownerId, cursor) {
      const after = decodeCursor(cursor, timeCursorSchema);
      const rows = await trips.listTrips(ownerId, after, PAGE_SIZE + 1);
      return createPage(rows, PAGE_SIZE, ({ id, startedAt }) => ({ timestamp: startedAt, id }));
    },

    async createTrip(ownerId, request) {
      const trip: Trip = {
        ...request,
        ownerId,
        startedAt: new Date(request.startedAt).toISOString(),
        endedAt: new Date(request.endedAt).toISOString(),
      };
      // A retry is recognised before the track check, because a deleted trip has no track.
      let record = await trips.findTripRecord(trip.id);
      if (!record) {
        await assertOwnTrack(ownerId, trip.trackPath);
        record = await trips.insertTrip(trip);
      }
      return record
        ? { record: getRepeatedTrip(record, trip), isCreated: false }
        : { record: trip, isCreated: true };
    },

    async deleteTrip(ownerId, id) {
      const record = await trips.markTripDeleted(id, ownerId);
      if (record && record.ownerId !== ownerId) {
        throw new ApiError('not_found', `Trip id=${id} does not exist`);
      }
      if (record?.trip) await deleteTrackIfUnreferenced(record.trip.trackPath);
    },
  };
}
