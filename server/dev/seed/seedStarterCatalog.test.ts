import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/support/testServer.ts';
import { createInMemoryRepositories } from '../repositories/createInMemoryRepositories.ts';
import { seedStarterCatalog } from './seedStarterCatalog.ts';
import { readStarterCatalog } from './starterCatalog.ts';

const { places, routes } = readStarterCatalog();
const clothHall = places.find((place) => place.slug === 'cloth-hall');
const royalRoad = routes.find((route) => route.slug === 'royal-road');

function seedServer({ services, repositories, mediaDirectory }) {
  return seedStarterCatalog({
    services,
    repositories,
    mediaDirectory,
    sampleDataDirectory: 'missing-directory',
  });
}

describe.each([
  ['on PostgreSQL', () => ({})],
  ['in memory', () => ({ repositories: createInMemoryRepositories() })],
])('seedStarterCatalog %s', (_storageName, getOverrides) => {
  const server = useTestServer(getOverrides);
  beforeAll(async () => {
    await seedServer(server);
  });

  it('publishes every place', async () => {
    const { body } = await server.guest.get('/places?bbox=14.1,49,24.2,54.9').expect(200);

    expect(body.items).toHaveLength(places.length);
  });

  it('serves a separate clip for each language', async () => {
    const { body: place } = await server.guest.get(`/places/${clothHall.id}`).expect(200);

    expect(place.translations.en.audioPath).not.toBe(place.audioPath);
    for (const { audioPath } of [place, place.translations.en]) {
      await server.guest.get(`/media/${audioPath}`).expect(200).expect('Content-Type', /audio/);
    }
  });

  it('uses the illustration as the photo when there are no sample photos', async () => {
    const { body: place } = await server.guest.get(`/places/${clothHall.id}`).expect(200);
    const { body: photoBytes } = await server.guest.get(`/media/${place.photoPath}`).expect(200);

    expect(place.photoCredit).toBeNull();
    expect(await sharp(photoBytes).metadata()).toMatchObject({ width: 780, height: 520 });
  });

  it('serves a thumbnail of the illustration', async () => {
    const { body: place } = await server.guest.get(`/places/${clothHall.id}`).expect(200);
    const { body: thumbnailBytes } = await server.guest
      .get(`/media/${place.photoPath}?variant=thumbnail`)
      .expect(200);

    expect(await sharp(thumbnailBytes).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
  });

  it('stores one upload per illustration, shared by the places that name it', async () => {
    const storedPlaces = await server.repositories.places.findByIds(places.map(({ id }) => id));
    const photoPaths = new Set(storedPlaces.map((place) => place.photoPath));

    expect(photoPaths).not.toContain(null);
    expect(photoPaths.size).toBe(new Set(places.map((place) => place.illustrationFileName)).size);
  });

  it('lists the routes in id order', async () => {
    const { body } = await server.guest.get('/routes').expect(200);

    expect(body.items.map((route) => route.id)).toEqual(routes.map((route) => route.id).sort());
  });

  it('stores the drawn legs as imported', async () => {
    const { body: route } = await server.guest.get(`/routes/${royalRoad.id}`).expect(200);

    expect(route.legs.map((leg) => leg.source)).toEqual(royalRoad.legs.map(() => 'imported'));
  });

  it('uses the illustration as the cover when there are no sample photos', async () => {
    const { body: route } = await server.guest.get(`/routes/${royalRoad.id}`).expect(200);
    const { body: coverBytes } = await server.guest.get(`/media/${route.coverPath}`).expect(200);

    expect(route.coverCredit).toBeNull();
    expect(await sharp(coverBytes).metadata()).toMatchObject({ width: 780, height: 520 });
  });

  it('stores nothing on a second run', async () => {
    const filePaths = await readdir(server.mediaDirectory, { recursive: true });

    const summary = await seedServer(server);

    const emptySummary = { importedCount: 0, skipReasons: [] };
    expect(summary).toEqual({ places: emptySummary, routes: emptySummary });
    expect(await readdir(server.mediaDirectory, { recursive: true })).toEqual(filePaths);
  });
});

describe('seedStarterCatalog beside an existing catalog', () => {
  const server = useTestServer();

  it('reports a duplicate place and the route that needs it, and imports the rest', async () => {
    const { category, lat, lon, pl } = clothHall;
    await server.services.placeImport.importPlaces([
      { id: randomUUID(), category, lat, lon, ...pl },
    ]);

    expect(await seedServer(server)).toEqual({
      places: {
        importedCount: places.length - 1,
        skipReasons: [expect.stringContaining('slug=cloth-hall: duplicate')],
      },
      routes: {
        importedCount: routes.length - 1,
        skipReasons: [expect.stringContaining('slug=royal-road')],
      },
    });
  });
});
