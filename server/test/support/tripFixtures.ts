import { randomUUID } from 'node:crypto';
import { createTrack, uploadFile, type TestClient } from './mediaFixtures.ts';

/** Has only the required fields, unless `fields` adds others. */
export function createTripRequest(fields = {}) {
  return {
    id: randomUUID(),
    mode: 'bike',
    startedAt: '2027-05-01T08:00:00.000Z',
    endedAt: '2027-05-01T09:00:00.000Z',
    distanceM: 14_200,
    durationS: 3400,
    playedPlaceIds: [],
    trackPath: `${randomUUID()}.jsonl`,
    ...fields,
  };
}

/** The optional fields of a trip, naming a route and places that do not exist. */
export function createTripDetails() {
  const placeId = randomUUID();
  return {
    routeId: randomUUID(),
    routeName: 'Wzdłuż Wisły',
    playedPlaceIds: [placeId],
    previewPolylines: ['_p~iF~ps|U', '{\\}@'],
    playbackLog: [
      {
        placeId,
        triggeredAt: '2027-05-01T08:10:00.000Z',
        distanceToPlaceM: 71.5,
        outcome: 'completed',
      },
    ],
    unplayedPlaces: [{ placeId: randomUUID(), reason: 'not_reached', distanceM: null }],
  };
}

export async function saveTrip(client: TestClient, fields = {}) {
  const trackPath = await uploadFile(client, createTrack());
  const response = await client
    .post('/trips')
    .send(createTripRequest({ trackPath, ...fields }))
    .expect(201);
  return response.body;
}
