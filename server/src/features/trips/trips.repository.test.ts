import { expect, it } from 'vitest';
import {
  describeRepositoryContract,
  insertProfile,
} from '../../../test/support/repositoryContract.ts';
import { createTripDetails, createTripRequest } from '../../../test/support/tripFixtures.ts';

describeRepositoryContract('TripRepository', (repositories) => {
  async function createTrip(fields = {}) {
    const { id: ownerId } = await insertProfile(repositories);
    return createTripRequest({ ...createTripDetails(), ownerId, ...fields });
  }

  async function insertTrip(fields = {}) {
    const trip = await createTrip(fields);
    await repositories.trips.insertTrip(trip);
    return trip;
  }

  it('stores one of several concurrent inserts and returns it to the others', async () => {
    const trip = await createTrip();

    const records = await Promise.all([1, 2, 3].map(() => repositories.trips.insertTrip(trip)));

    const expectedRecord = { ownerId: trip.ownerId, trip };
    expect(records.filter(Boolean)).toEqual([expectedRecord, expectedRecord]);
  });

  it("lists an owner's trips, newest first", async () => {
    const newerTrip = await insertTrip();
    const olderTrip = await insertTrip({
      ownerId: newerTrip.ownerId,
      startedAt: '2027-04-01T08:00:00.000Z',
    });

    expect(await repositories.trips.listTrips(newerTrip.ownerId, null, 10)).toEqual([
      newerTrip,
      olderTrip,
    ]);
  });

  it('pages through trips that started at the same time', async () => {
    const { ownerId } = await insertTrip();
    await insertTrip({ ownerId });

    const [first] = await repositories.trips.listTrips(ownerId, null, 1);
    const rest = await repositories.trips.listTrips(
      ownerId,
      { timestamp: first.startedAt, id: first.id },
      10,
    );

    expect([first, ...rest]).toEqual(await repositories.trips.listTrips(ownerId, null, 10));
  });

  it.each([
    ['stored', insertTrip],
    ['not yet stored', createTrip],
  ])('keeps a deleted trip that was %s from being inserted', async (_state, prepareTrip) => {
    const trip = await prepareTrip();

    await repositories.trips.markTripDeleted(trip.id, trip.ownerId);

    expect(await repositories.trips.insertTrip(trip)).toEqual({
      ownerId: trip.ownerId,
      trip: null,
    });
  });

  it("does not delete another owner's trip", async () => {
    const [trip, otherTrip] = [await insertTrip(), await insertTrip()];

    const record = await repositories.trips.markTripDeleted(trip.id, otherTrip.ownerId);

    expect(record.trip).toEqual(trip);
    expect(await repositories.trips.findTripRecord(trip.id)).toEqual(record);
  });

  it('erases only the trips of the given owner', async () => {
    const [trip, otherTrip] = [await insertTrip(), await insertTrip()];

    await repositories.trips.deleteTripsByOwner(trip.ownerId);

    expect(await repositories.trips.findTripRecord(trip.id)).toBeNull();
    expect(await repositories.trips.findTripRecord(otherTrip.id)).not.toBeNull();
  });

  it('finds the paths that a trip references', async () => {
    const { trackPath } = await insertTrip();

    expect(await repositories.trips.findReferencedTrackPaths([trackPath, 'other.jsonl'])).toEqual([
      trackPath,
    ]);
  });
});
