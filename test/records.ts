import { randomUUID } from 'node:crypto';
import { encodePolyline, measureDistanceM, movePoint } from '@/shared/geo';

export const MAIN_SQUARE = { lat: 50.0617, lon: 19.9373 };

const TIMESTAMP = '2027-01-01T10:00:00.000Z';

export function createProfile(overrides = {}) {
  return {
    id: randomUUID(),
    email: 'rider@example.test',
    displayName: 'Rider',
    role: 'user',
    defaultMode: 'bike',
    triggerRadiusM: null,
    createdAt: TIMESTAMP,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function createPlace(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Cloth Hall',
    description: 'A market hall in the Main Square.',
    audioPath: null,
    audioDurationS: null,
    language: 'en',
    translations: {},
    category: 'monument',
    ...MAIN_SQUARE,
    address: 'Rynek Główny 3, Kraków',
    photoPath: null,
    photoCredit: null,
    textCredit: null,
    status: 'published',
    rejectReason: null,
    createdBy: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

function createStop({
  id,
  name,
  language,
  translations,
  category,
  lat,
  lon,
  photoPath,
  audioDurationS,
}) {
  return {
    id,
    name,
    language,
    translations,
    category,
    lat,
    lon,
    photoPath,
    audioDurationS,
    isAvailable: true,
  };
}

function createLeg(from, to) {
  return {
    distanceM: Math.round(measureDistanceM(from, to)),
    polyline: encodePolyline([from, to]),
    source: 'routed',
  };
}

/** A curated route through `places`, with a direct leg between each pair. */
export function createRoute({
  places = [createPlace(), createPlace({ name: 'Wawel', ...movePoint(MAIN_SQUARE, 800, 180) })],
  ...overrides
} = {}) {
  const legs = places.slice(1).map((place, index) => createLeg(places[index], place));
  return {
    id: randomUUID(),
    ownerId: null,
    isCurated: true,
    name: 'The Royal Road',
    description: '',
    language: 'en',
    translations: {},
    mode: 'bike',
    stopIds: places.map(({ id }) => id),
    stops: places.map(createStop),
    legs,
    startLeg: null,
    endLeg: null,
    distanceM: legs.reduce((sumM, leg) => sumM + leg.distanceM, 0),
    coverPath: null,
    coverCredit: null,
    sourceRouteId: null,
    shareToken: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createTrip(overrides = {}) {
  return {
    id: randomUUID(),
    ownerId: null,
    routeId: null,
    routeName: null,
    mode: 'bike',
    startedAt: TIMESTAMP,
    endedAt: '2027-01-01T10:30:00.000Z',
    distanceM: 7500,
    durationS: 1800,
    playedPlaceIds: [],
    trackPath: null,
    previewPolylines: [],
    playbackLog: [],
    unplayedPlaces: [],
    ...overrides,
  };
}
