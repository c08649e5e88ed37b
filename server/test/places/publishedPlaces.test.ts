import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createPlaceRequest,
  createPosition,
  expectRefusal,
  formatBboxAround,
  listIds,
  moveNorth,
  publishPlace,
  rejectPlace,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let curator;

beforeEach(async () => {
  curator = await server.createCurator();
});

function getPlacesAround(position, query = {}) {
  return server.guest.get('/places').query({ bbox: formatBboxAround(position), ...query });
}

function importPlaces(placeCount, getOverrides) {
  const requests = Array.from({ length: placeCount }, (_, index) =>
    createPlaceRequest(getOverrides(index)),
  );
  return server.services.placeImport.importPlaces(requests);
}

function spyOnListQuery() {
  const spy = vi.spyOn(server.repositories.places, 'listPublished');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('GET /places', () => {
  it('lists only the published places in the box', async () => {
    const place = await publishPlace(curator);
    await publishPlace(curator);
    await submitPlace(curator, moveNorth(place, 100));

    expect(listIds((await getPlacesAround(place)).body.items)).toEqual([place.id]);
  });

  it('hides the creator from every caller, because the response is shared', async () => {
    const place = await publishPlace(curator);

    const { body } = await curator.get('/places').query({ bbox: formatBboxAround(place) });

    expect(body.items).toEqual([{ ...place, createdBy: null }]);
  });

  it('pages by 500 without gaps or repeats', async () => {
    const position = createPosition();
    await importPlaces(503, (index) => ({
      name: `Nr ${index}`,
      ...moveNorth(position, index * 4),
    }));

    const firstPage = (await getPlacesAround(position)).body;
    const lastPage = (await getPlacesAround(position, { cursor: firstPage.nextCursor })).body;

    expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([
      500,
      3,
      null,
    ]);
    expect(new Set(listIds([...firstPage.items, ...lastPage.items])).size).toBe(503);
  });

  it('refuses a cursor that it did not issue', async () => {
    await expectRefusal(
      getPlacesAround(createPosition(), { cursor: 'abc' }),
      400,
      'invalid_cursor',
    );
  });

  it.each(['', '19,50,20', '20,50,19,51', '19,50,20,91', 'a,b,c,d'])(
    'refuses bbox=%s',
    async (bbox) => {
      await expectRefusal(server.guest.get('/places').query({ bbox }), 400, 'invalid_request');
    },
  );

  it('answers a client without gzip in plain JSON', async () => {
    const response = await getPlacesAround(await publishPlace(curator)).set(
      'Accept-Encoding',
      'identity',
    );

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body.items).toHaveLength(1);
  });
});

describe('caching', () => {
  it('answers a current ETag with 304 and no query', async () => {
    const { etag } = (await getPlacesAround(createPosition())).headers;
    const listQuery = spyOnListQuery();

    await getPlacesAround(createPosition()).set('If-None-Match', etag).expect(304);

    expect(listQuery).not.toHaveBeenCalled();
  });

  it('queries once for repeated requests', async () => {
    const position = createPosition();
    const listQuery = spyOnListQuery();

    await Promise.all([1, 2, 3].map(() => getPlacesAround(position).expect(200)));

    expect(listQuery).toHaveBeenCalledOnce();
  });

  it('keeps the ETag when a place is submitted', async () => {
    const position = createPosition();
    const { etag } = (await getPlacesAround(position)).headers;

    await submitPlace(curator, position);

    await getPlacesAround(position).set('If-None-Match', etag).expect(304);
  });

  it('drops an unpublished place at once', async () => {
    const place = await publishPlace(curator);
    const { etag } = (await getPlacesAround(place)).headers;

    await rejectPlace(curator, place);

    await getPlacesAround(place)
      .set('If-None-Match', etag)
      .expect(200, { items: [], nextCursor: null });
  });
});

describe('GET /places/clusters', () => {
  it('counts the places of the requested categories', async () => {
    const place = await publishPlace(curator, { category: 'nature' });
    await publishPlace(curator, { category: 'city', ...moveNorth(place, 30) });

    const { body } = await server.guest
      .get('/places/clusters')
      .query({ bbox: formatBboxAround(place), zoom: 12, categories: 'nature,other' });

    expect(body.items).toMatchObject([{ lat: place.lat, lon: place.lon, placeCount: 1 }]);
  });

  it('merges cells when the box is too large for the zoom', async () => {
    await importPlaces(20, (index) => ({ lat: 52, lon: 23 + index / 50 }));

    const { body } = await server.guest.get('/places/clusters?bbox=22.6,0,180,90&zoom=24');

    expect(body.items).toMatchObject([{ placeCount: 20 }]);
  });
});

describe('GET /places/search', () => {
  async function searchNames(query, position = {}) {
    const { body } = await server.guest
      .get('/places/search')
      .query({ query, lat: position.lat, lon: position.lon })
      .expect(200);
    return body.items.map((place) => place.name);
  }

  it('matches the starts of words, ignoring case, diacritics and order', async () => {
    await publishPlace(curator, { name: 'Kościół św. Łukasza' });

    expect(await searchNames('LUK kosciol')).toEqual(['Kościół św. Łukasza']);
  });

  it('matches a translated name', async () => {
    await publishPlace(curator, {
      name: 'Sukiennice',
      translations: { en: { name: 'Cloth Hall' } },
    });

    expect(await searchNames('cloth')).toEqual(['Sukiennice']);
  });

  it('does not find a pending place', async () => {
    await submitPlace(curator, { name: 'Wiatrak' });

    expect(await searchNames('wiatrak')).toEqual([]);
  });

  it('puts names that start with the query first', async () => {
    await publishPlace(curator, { name: 'Pod Wawelem' });
    await publishPlace(curator, { name: 'Wawel, wzgórze zamkowe' });

    expect(await searchNames('wawel')).toEqual(['Wawel, wzgórze zamkowe', 'Pod Wawelem']);
  });

  it.each([
    ['Kapliczka', 'kapliczka'],
    ['Drewniana dzwonnica', 'dzwonnica'],
  ])('puts the nearest of very many "%s" first for query=%s', async (name, query) => {
    await importPlaces(250, (index) => ({ name: `${name} ${index}` }));
    const place = await publishPlace(curator, { name: `${name} za rogiem` });

    expect((await searchNames(query, place))[0]).toBe(place.name);
  });

  it.each(['%', '_', '\\', "'"])('treats %s as text', async (query) => {
    await publishPlace(curator);

    expect(await searchNames(query)).toEqual([]);
  });
});
