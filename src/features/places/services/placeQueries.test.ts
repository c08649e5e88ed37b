import * as fc from 'fast-check';
import { createBounds, measureDistanceM, movePoint } from '@/shared/geo';
import { setUpPlaceService } from '@test/places/placeServiceSetup';
import { createPlace, MAIN_SQUARE } from '@test/records';

const CELL_CORNER = { lat: 50, lon: 20 };
const FAST_CHECK_OPTIONS = { seed: 7, numRuns: 100 };

const pointArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 12_000 }), fc.integer({ min: 0, max: 359_999 }))
  .map(([distanceM, bearingMilliDeg]) => movePoint(CELL_CORNER, distanceM, bearingMilliDeg / 1000));
const radiusArbitrary = fc.integer({ min: 30, max: 20_000 });
const scatteredPlaces = Array.from({ length: 400 }, (_, index) =>
  createPlace({
    ...movePoint(CELL_CORNER, 600 * Math.sqrt(index), index * 137.5),
    category: index % 9 ? 'city' : 'nature',
  }),
);

async function loadPlaces(places) {
  const { placeService } = await setUpPlaceService({ places });
  await placeService.refreshCells(placeService.getCellIds(createBounds(places, 1000)));
  return placeService;
}

function scanPlaces(center, radiusM) {
  return scatteredPlaces
    .map((place) => ({ place, distanceM: measureDistanceM(center, place) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

const getPlaceId = ({ place }) => place.id;

test('findPlacesWithin equals a linear scan across cell edges', async () => {
  const placeService = await loadPlaces(scatteredPlaces);
  await fc.assert(
    fc.property(pointArbitrary, radiusArbitrary, (center, radiusM) => {
      const expectedIds = scanPlaces(center, radiusM).map(getPlaceId);
      expect(placeService.findPlacesWithin(center, radiusM).map(getPlaceId)).toEqual(expectedIds);
    }),
    FAST_CHECK_OPTIONS,
  );
});

test('findNearestPlace equals a linear scan across cell edges', async () => {
  const placeService = await loadPlaces(scatteredPlaces);
  const isNature = (place) => place.category === 'nature';
  await fc.assert(
    fc.property(pointArbitrary, radiusArbitrary, (center, radiusM) => {
      const expected = scanPlaces(center, radiusM).find(({ place }) => isNature(place));
      expect(placeService.findNearestPlace(center, radiusM, isNature)).toEqual(expected);
    }),
    FAST_CHECK_OPTIONS,
  );
});

test('findNearestPlace examines only a small part of the loaded places', async () => {
  const placeService = await loadPlaces(scatteredPlaces);
  const predicate = jest.fn(() => true);
  placeService.findNearestPlace(MAIN_SQUARE, 20_000, predicate);
  expect(predicate.mock.calls.length).toBeLessThan(scatteredPlaces.length / 10);
});

test('findNearestPlace accepts an unlimited distance', async () => {
  const place = createPlace();
  const placeService = await loadPlaces([place]);
  expect(placeService.findNearestPlace({ lat: 54, lon: 15 }, Infinity, () => true).place).toEqual(
    place,
  );
});

test('a place on the corner of four cells is found once', async () => {
  const placeService = await loadPlaces([createPlace(CELL_CORNER)]);
  expect(placeService.findPlacesWithin(CELL_CORNER, 80)).toHaveLength(1);
});
