import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { measureDistanceM } from '../../src/geo/coordinates.ts';
import { useTestServer } from '../../test/support/testServer.ts';
import { loadDevConfig } from '../config.ts';
import { seedStarterCatalog } from './seedStarterCatalog.ts';
import { readStarterCatalog } from './starterCatalog.ts';

// A starter pin marks the entrance or the nearest path; a sample pin marks the centre.
const MAX_BUILDING_OFFSET_M = 150;
const MAX_NATURE_OFFSET_M = 500;

const sampleDataDirectory = loadDevConfig().SAMPLE_DATA_DIR;
const { places, routes } = readStarterCatalog();
const samplePlaces = JSON.parse(
  readFileSync(join(sampleDataDirectory, 'places/places.geojson'), 'utf8'),
).features.map(({ id, geometry, properties }) => ({
  id,
  lon: geometry.coordinates[0],
  lat: geometry.coordinates[1],
  voivodeship: properties.voivodeship,
}));

function findNearestSamplePlace(place) {
  return samplePlaces
    .map((samplePlace) => ({ samplePlace, distanceM: measureDistanceM(place, samplePlace) }))
    .reduce((nearest, candidate) => (candidate.distanceM < nearest.distanceM ? candidate : nearest))
    .samplePlace;
}

describe('starter places against the sample catalog', () => {
  it.each(places.filter((place) => place.wikidataId))('$slug is near $wikidataId', (place) => {
    const samplePlace = samplePlaces.find(({ id }) => id === place.wikidataId);

    expect(measureDistanceM(place, samplePlace)).toBeLessThan(
      place.category === 'nature' ? MAX_NATURE_OFFSET_M : MAX_BUILDING_OFFSET_M,
    );
  });

  it('have the voivodeship of the nearest sample place', () => {
    const invalidPlaces = places.filter(
      (place) => findNearestSamplePlace(place).voivodeship !== place.voivodeship,
    );

    expect(invalidPlaces.map((place) => place.slug)).toEqual([]);
  });
});

describe('seedStarterCatalog with sample photos', () => {
  const server = useTestServer();
  const expectedCredit = expect.stringMatching(/.+ · .+/);
  beforeAll(async () => {
    await seedStarterCatalog({ ...server, sampleDataDirectory });
  });

  it('attaches a credited photo to each place that names one', async () => {
    const ids = places.filter((place) => place.samplePhotoFileName).map((place) => place.id);

    expect(await server.repositories.places.findByIds(ids)).toMatchObject(
      ids.map(() => ({ photoPath: expect.any(String), photoCredit: expectedCredit })),
    );
  });

  it('attaches an uncredited illustration to each other place', async () => {
    const ids = places.filter((place) => !place.samplePhotoFileName).map((place) => place.id);

    expect(await server.repositories.places.findByIds(ids)).toMatchObject(
      ids.map(() => ({ photoPath: expect.any(String), photoCredit: null })),
    );
  });

  it('uses a credited photo as the cover of each route', async () => {
    const { body } = await server.guest.get('/routes').expect(200);

    expect(body.items).toMatchObject(
      routes.map(() => ({ coverPath: expect.any(String), coverCredit: expectedCredit })),
    );
  });
});
