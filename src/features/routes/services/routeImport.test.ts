import { measureLineLengthM } from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';
import { createGpxText, createPoint, createTrackXml } from '@test/routes/gpxFiles';
import { createPlace } from '@test/records';
import { createPickedFile } from '../../../../dev/standIns/standInDialogs';
import { MAX_GPX_SIZE_BYTES } from './gpx/parseGpx';
import { findPlacesAlongLine } from './placesAlongLine';
import { createImportedLine, createImportedRoute, readGpxLines, selectStops } from './routeImport';
import { decodeRouteLine, listStopDistancesM } from './routeLine';

const STRAIGHT_LINE = [createPoint(0), createPoint(6000)];

function createPlaceAt(name, eastM, northM = 20) {
  return createPlace({ name, ...createPoint(eastM, northM) });
}

function findPlaces(points, places) {
  return findPlacesAlongLine(createLineIndex(points), places, 80);
}

function importRoute(points, places) {
  const line = createImportedLine('Test track', points);
  const fields = { id: 'route', name: line.name, mode: 'bike', language: 'en' };
  return createImportedRoute(fields, line, selectStops(findPlaces(line.points, places)));
}

function listStopNames(route) {
  return route.stops.map(({ name }) => name);
}

describe('reading a file', () => {
  test('refuses a larger file without reading it', async () => {
    const file = { name: 'a.gpx', sizeBytes: MAX_GPX_SIZE_BYTES + 1, readBytes: jest.fn() };

    await expect(readGpxLines(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('names an unnamed track after its file', async () => {
    const file = createPickedFile('Day 2.GPX', createGpxText(createTrackXml(STRAIGHT_LINE, '')));

    expect(await readGpxLines(file)).toMatchObject([{ name: 'Day 2' }]);
  });

  test('a single point is no line', async () => {
    const file = createPickedFile('a.gpx', createGpxText(createTrackXml([createPoint(0)])));

    await expect(readGpxLines(file)).rejects.toMatchObject({ code: 'noLine' });
  });

  test('shortens a long name without splitting a character', () => {
    expect(createImportedLine(`${'a'.repeat(79)}🚲`, STRAIGHT_LINE).name).toBe('a'.repeat(79));
  });
});

describe('places along the line', () => {
  const places = [
    createPlaceAt('Far', 100, 520),
    createPlaceAt('Off', 200, 480),
    createPlaceAt('Near', 300, 70),
  ];

  test('offers places up to 500 m from the line', () => {
    expect(findPlaces(STRAIGHT_LINE, places).map(({ place }) => place.name)).toEqual([
      'Off',
      'Near',
    ]);
  });

  test('selects those within the trigger radius', () => {
    expect(listStopNames(importRoute(STRAIGHT_LINE, places))).toEqual(['Near']);
  });

  test('does not offer a pending place', () => {
    expect(findPlaces(STRAIGHT_LINE, [createPlace({ status: 'pending' })])).toEqual([]);
  });

  test('selects the first 50', () => {
    const manyPlaces = Array.from({ length: 55 }, (_, index) =>
      createPlaceAt(`Place ${index}`, index * 100),
    );

    expect(importRoute(STRAIGHT_LINE, manyPlaces).stopIds).toEqual(
      manyPlaces.slice(0, 50).map(({ id }) => id),
    );
  });

  test('orders the stops of a loop as they are ridden', () => {
    const loop = [
      createPoint(0),
      createPoint(400),
      createPoint(400, 400),
      createPoint(0, 400),
      createPoint(0, 5),
    ];
    const loopPlaces = [
      createPlaceAt('West', -20, 200),
      createPlaceAt('North', 200, 420),
      createPlaceAt('Start', -5, 30),
      createPlaceAt('East', 420, 200),
    ];

    expect(listStopNames(importRoute(loop, loopPlaces))).toEqual([
      'Start',
      'East',
      'North',
      'West',
    ]);
  });

  test('puts the stops of an out-and-back line on the way out, although the way back is closer', () => {
    const outAndBack = [
      createPoint(0),
      createPoint(3000),
      createPoint(3000, 10),
      createPoint(0, 10),
    ];
    const route = importRoute(outAndBack, [
      createPlaceAt('Second', 2000),
      createPlaceAt('First', 1000),
    ]);

    expect(listStopNames(route)).toEqual(['First', 'Second']);
    expect(listStopDistancesM(route)).toEqual([1000, 2000]);
  });
});

test('simplification keeps a part that doubles back along a straight road', () => {
  const points = [0, 500, 1000, 900, 800, 1500, 2000].map((eastM) => createPoint(eastM));

  expect(createImportedLine('Test track', points).lengthM).toBeCloseTo(2400, 0);
});

test('the route keeps the parts of the line before its first stop and after its last', () => {
  const route = importRoute(STRAIGHT_LINE, [
    createPlaceAt('A', 2000, 70),
    createPlaceAt('B', 3000, -70),
  ]);

  expect(route.distanceM).toBe(6000);
  expect(measureLineLengthM(decodeRouteLine(route))).toBeCloseTo(6000, -1);
});
