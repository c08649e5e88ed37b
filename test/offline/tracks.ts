import { movePoint } from '@/shared/geo';
import { createTrip, MAIN_SQUARE } from '../records';

const START_TIME_MS = Date.parse(createTrip().startedAt);

/** A ride due east at 18 km/h, with a point every 10 m. */
export function createTrackPoints(pointCount, getOverrides = (_index) => ({})) {
  return Array.from({ length: pointCount }, (_, index) => ({
    t: new Date(START_TIME_MS + index * 2000).toISOString(),
    ...movePoint(MAIN_SQUARE, index * 10, 90),
    ele: 210,
    acc: 5,
    ...getOverrides(index),
  }));
}

/** Stores a track and its trip, as a tour does. Resolves to the trip. */
export async function recordTrip(
  { tripService, sessionStore },
  { points = createTrackPoints(20), ...overrides } = {},
) {
  const trip = createTrip({ ownerId: sessionStore.getState().profile?.id ?? null, ...overrides });
  await tripService.appendTrackPoints(trip.id, points);
  await tripService.saveTrip(trip);
  return trip;
}

/** Replies of a server that accepts every trip of `profile`. */
export function createTripReplies(profile) {
  return {
    'POST /media': ({ body }) => ({
      path: `${body.get('id')}.jsonl`,
      kind: 'track',
      audioDurationS: null,
    }),
    'POST /trips': ({ body }) => ({ ...body, ownerId: profile.id }),
    'DELETE /trips/:id': '',
  };
}
