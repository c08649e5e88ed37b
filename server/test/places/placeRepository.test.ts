import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getCellRange } from '../../src/features/places/clusterGrid.ts';
import { createPlaceRecord } from '../../src/features/places/placeChanges.ts';
import { getBoundingBoxAround } from '../../src/geo/coordinates.ts';
import { createPlaceRequest, listIds, moveNorth } from '../support/catalogFixtures.ts';
import { describeRepositoryContract, insertProfile } from '../support/repositoryContract.ts';

const CREATED_AT = '2026-06-01T10:00:00.000Z';
const LATER = '2026-06-02T10:00:00.000Z';

async function createPlace(overrides = {}) {
  const place = await createPlaceRecord(createPlaceRequest(), {
    authorId: null,
    changedAt: CREATED_AT,
  });
  return { ...place, status: 'published', ...overrides };
}

describeRepositoryContract('PlaceRepository', (repositories) => {
  async function insertPlace(overrides = {}) {
    const place = await createPlace(overrides);
    await repositories.places.insertPlaces([place]);
    return place;
  }

  function updatePlace(place, changes) {
    return repositories.places.updatePlace(
      { ...place, ...changes, updatedAt: LATER },
      place.updatedAt,
    );
  }

  function listClustersAt(position, zoom) {
    return repositories.places.listClusters(getCellRange(getBoundingBoxAround(position, 0), zoom), [
      'monument',
    ]);
  }

  it('returns a place as it was inserted', async () => {
    const translations = {
      en: { name: 'Mill', description: '', audioPath: 'a.m4a', audioDurationS: 9 },
    };
    const place = await insertPlace({ translations });

    expect(await repositories.places.findByIds([place.id, place.id, randomUUID()])).toEqual([
      place,
    ]);
  });

  it('inserts only new ids', async () => {
    const places = [await insertPlace(), await createPlace()];

    expect(await repositories.places.insertPlaces(places)).toEqual([places[1].id]);
  });

  it('limits concurrent pending inserts', async () => {
    const fields = { status: 'pending', createdBy: (await insertProfile(repositories)).id };

    const results = await Promise.all(
      [1, 2, 3].map(async () =>
        repositories.places.insertPendingPlace(await createPlace(fields), 2),
      ),
    );

    expect(results.sort()).toEqual(['inserted', 'inserted', 'limit_reached']);
  });

  it('reports an existing id before the limit', async () => {
    expect(await repositories.places.insertPendingPlace(await insertPlace(), 0)).toBe('id_exists');
  });

  it('updates a version once', async () => {
    const place = await insertPlace();

    expect([await updatePlace(place, {}), await updatePlace(place, {})]).toEqual([true, false]);
  });

  it.each([
    ['pending', 'published', true],
    ['published', 'published', true],
    ['published', 'rejected', true],
    ['pending', 'rejected', false],
  ])('updating %s to %s changes the version: %s', async (oldStatus, status, expected) => {
    const place = await insertPlace({ status: oldStatus });
    const version = await repositories.places.getCatalogVersion();

    await updatePlace(place, { status });

    expect((await repositories.places.getCatalogVersion()) !== version).toBe(expected);
  });

  it('pages places at one position by id', async () => {
    const place = await insertPlace();
    const ids = [place.id, (await insertPlace(moveNorth(place, 0))).id].sort();
    const bbox = getBoundingBoxAround(place, 0);

    const firstPage = await repositories.places.listPublished(bbox, null, 1);
    const secondPage = await repositories.places.listPublished(bbox, firstPage[0], 5);

    expect([listIds(firstPage), listIds(secondPage)]).toEqual([[ids[0]], [ids[1]]]);
  });

  it.each([5, 6, 8, 11, 12])('clusters the places of one cell at zoom %d', async (zoom) => {
    // A corner of a cell at each of these zooms.
    const corner = { lat: 49, lon: 45 + zoom * 2.8125 };
    await insertPlace(corner);
    await insertPlace({ ...corner, lat: 49.002 });
    await insertPlace({ ...corner, lat: 48.999 });
    await insertPlace({ ...corner, status: 'rejected' });

    expect(await listClustersAt(corner, zoom)).toEqual([
      {
        lat: expect.closeTo(49.001, 6),
        lon: corner.lon,
        placeCount: 2,
        bbox: [corner.lon, 49, corner.lon, 49.002],
      },
    ]);
  });

  it('moves a place between clusters', async () => {
    const place = await insertPlace();
    const newPosition = moveNorth(place, 2000);

    await updatePlace(place, newPosition);

    expect(await listClustersAt(place, 12)).toEqual([]);
    expect(await listClustersAt(newPosition, 12)).toMatchObject([{ placeCount: 1 }]);
  });

  it('finds a place by its new name', async () => {
    const place = await insertPlace();
    await updatePlace(place, { name: 'Brama Floriańska' });

    const matches = await repositories.places.findPublishedByName({
      terms: ['florian', 'bra'],
      near: null,
    });

    expect(listIds(matches)).toEqual([place.id]);
  });

  it('finds a place once in overlapping boxes', async () => {
    const place = await insertPlace({ status: 'rejected' });
    await insertPlace(moveNorth(place, 50));
    const boxes = [10, 20].map((radiusM) => getBoundingBoxAround(place, radiusM));

    expect(await repositories.places.findInBoundingBoxes(boxes)).toEqual([place]);
  });

  it("finds a place by a translation's audio", async () => {
    const place = await insertPlace({
      translations: { en: { name: 'Mill', audioPath: 'en.m4a' } },
    });

    expect(await repositories.places.findByMediaPaths(['en.m4a', 'other.jpg'])).toEqual([place]);
  });

  it("pages a creator's places newest first", async () => {
    const createdBy = (await insertProfile(repositories)).id;
    const olderPlace = await insertPlace({ createdBy });
    const { id } = await insertPlace({ createdBy, createdAt: LATER });

    expect(await repositories.places.listByCreator(createdBy, { timestamp: LATER, id }, 5)).toEqual(
      [olderPlace],
    );
  });

  it('pages pending places oldest first', async () => {
    const [first, second] = await Promise.all(
      [1, 2, 3].map((day) =>
        insertPlace({ status: 'pending', createdAt: `2030-01-0${day}T00:00:00.000Z` }),
      ),
    );

    expect(
      await repositories.places.listPending({ timestamp: first.createdAt, id: first.id }, 1),
    ).toEqual([second]);
  });

  it("rejects only a creator's pending places", async () => {
    const createdBy = (await insertProfile(repositories)).id;
    const pendingPlace = await insertPlace({ status: 'pending', createdBy });
    const otherPlaces = [
      await insertPlace({ createdBy }),
      await insertPlace({ status: 'pending' }),
    ];
    const changes = { rejectReason: 'Withdrawn', updatedAt: LATER };

    await repositories.places.rejectPendingByCreator(createdBy, changes);

    expect(await repositories.places.findByIds(listIds([pendingPlace, ...otherPlaces]))).toEqual(
      expect.arrayContaining([{ ...pendingPlace, ...changes, status: 'rejected' }, ...otherPlaces]),
    );
  });

  it('keeps only the published places of an erased creator, anonymised', async () => {
    const createdBy = (await insertProfile(repositories)).id;
    const places = await Promise.all(
      ['published', 'pending', 'rejected'].map((status) => insertPlace({ status, createdBy })),
    );

    await repositories.places.eraseCreator(createdBy);

    expect(await repositories.places.findByIds(listIds(places))).toEqual([
      { ...places[0], createdBy: null },
    ]);
  });
});
