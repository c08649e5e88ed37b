import { describe, expect, it } from 'vitest';
import { expectRefusal } from './support/catalogFixtures.ts';
import { createPhoto, uploadFile } from './support/mediaFixtures.ts';
import { useTestServer } from './support/testServer.ts';
import { createTripDetails, createTripRequest, saveTrip } from './support/tripFixtures.ts';

const server = useTestServer();

async function createUserWithTrip(fields = {}) {
  const user = await server.createUser();
  return { user, trip: await saveTrip(user, fields) };
}

const postTrip = (client, request) => client.post('/trips').send(request);

describe('POST /trips', () => {
  it('saves a trip with only the required fields as a Free Ride', async () => {
    const { user, trip } = await createUserWithTrip();

    expect(trip).toMatchObject({ ownerId: user.profile.id, routeId: null, playbackLog: [] });
  });

  it('keeps every field of a trip whose route and places no longer exist', async () => {
    const details = createTripDetails();
    const { user } = await createUserWithTrip(details);

    const response = await user.get('/trips').expect(200);

    expect(response.body.items).toMatchObject([details]);
  });

  it('converts timestamps with an offset to UTC', async () => {
    const { trip } = await createUserWithTrip({ startedAt: '2027-05-01T10:00:00+02:00' });

    expect(trip.startedAt).toBe('2027-05-01T08:00:00.000Z');
  });

  it('rounds a fractional distance and duration', async () => {
    const { trip } = await createUserWithTrip({ distanceM: 2013.6, durationS: 480.2 });

    expect(trip).toMatchObject({ distanceM: 2014, durationS: 480 });
  });

  it('answers a repeat with the stored trip', async () => {
    const { user, trip } = await createUserWithTrip();

    await user
      .post('/trips')
      .send({ ...trip, distanceM: 1 })
      .expect(200, trip);
  });

  it("refuses the id of another user's trip", async () => {
    const { trip } = await createUserWithTrip();

    await expectRefusal(postTrip(await server.createUser(), trip), 409, 'id_conflict');
  });

  it("refuses another user's track", async () => {
    const { trip } = await createUserWithTrip();
    const request = createTripRequest({ trackPath: trip.trackPath });

    await expectRefusal(
      postTrip(await server.createUser(), request),
      422,
      'invalid_media_reference',
    );
  });

  it('refuses a photo as the track', async () => {
    const user = await server.createUser();
    const trackPath = await uploadFile(user, createPhoto());

    await expectRefusal(
      postTrip(user, createTripRequest({ trackPath })),
      422,
      'invalid_media_reference',
    );
  });

  it('refuses an end before the start', async () => {
    const request = createTripRequest({ endedAt: '2027-05-01T07:59:59Z' });

    await expectRefusal(postTrip(await server.createUser(), request), 422, 'validation_failed');
  });
});

describe('GET /trips', () => {
  it("hides other users' trips, even from a curator", async () => {
    await createUserWithTrip();
    const curator = await server.createCurator();

    await curator.get('/trips').expect(200, { items: [], nextCursor: null });
  });

  it('returns 101 trips in two pages', async () => {
    const { user, trip } = await createUserWithTrip();
    for (let index = 0; index < 100; index += 1) {
      await server.repositories.trips.insertTrip({ ...trip, ...createTripRequest() });
    }

    const { body: firstPage } = await user.get('/trips');
    const { body: lastPage } = await user.get('/trips').query({ cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(101);
    expect(lastPage).toEqual({ items: [expect.anything()], nextCursor: null });
  });
});

describe('DELETE /trips/:id', () => {
  it('removes the trip and its track', async () => {
    const { user, trip } = await createUserWithTrip();

    await user.delete(`/trips/${trip.id}`).expect(204);

    await user.get('/trips').expect(200, { items: [], nextCursor: null });
    await user.get(`/media/${trip.trackPath}`).expect(404);
  });

  it('keeps a track that another trip references', async () => {
    const { user, trip } = await createUserWithTrip();
    await saveTrip(user, { trackPath: trip.trackPath });

    await user.delete(`/trips/${trip.id}`).expect(204);

    await user.get(`/media/${trip.trackPath}`).expect(200);
  });

  it('is idempotent', async () => {
    const { user, trip } = await createUserWithTrip();
    await user.delete(`/trips/${trip.id}`).expect(204);

    await user.delete(`/trips/${trip.id}`).expect(204);
  });

  it('keeps a late retry of the POST from restoring the trip', async () => {
    const { user, trip } = await createUserWithTrip();

    await user.delete(`/trips/${trip.id}`).expect(204);

    await expectRefusal(postTrip(user, trip), 410, 'record_deleted');
  });
});
