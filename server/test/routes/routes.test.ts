import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  approvePlace,
  createRoute,
  expectRefusal,
  listIds,
  postRoute,
  publishPlaces,
  putRoute,
  rejectPlace,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let curator, stops, owner, route, routeUrl;

beforeAll(async () => {
  curator = await server.createCurator();
  stops = await publishPlaces(curator, 3);
});

beforeEach(async () => {
  owner = await server.createUser();
  route = await createRoute(owner, stops, { translations: { en: { name: 'Along the Vistula' } } });
  routeUrl = `/routes/${route.id}`;
});

describe('POST /routes', () => {
  it('stores the route for its owner', () =>
    owner.get(routeUrl).expect(200, { ...route, ownerId: owner.profile.id }));

  it('hides the route even from a curator', () => curator.get(routeUrl).expect(404));

  it('embeds a summary of each stop', () => {
    expect(route.stops).toMatchObject(
      stops.map(({ id, name, lat, lon }) => ({ id, name, lat, lon, isAvailable: true })),
    );
  });

  it('answers a repeat with the stored route', () =>
    postRoute(owner, stops, { id: route.id }).expect(200, route));

  it("refuses the id of another user's route", async () => {
    await expectRefusal(postRoute(curator, stops, { id: route.id }), 409, 'id_conflict');
  });

  it.each([[[]], [[0]], [[0, 0]]])('refuses the stop indexes %j as too few', async (indexes) => {
    const routeStops = indexes.map((index) => stops[index]);

    await expectRefusal(postRoute(owner, routeStops), 422, 'too_few_stops');
  });

  it.each([
    [50, undefined],
    [51, 'too_many_stops'],
  ])('answers %d stops with the error code %s', async (length, expected) => {
    const routeStops = Array.from({ length }, (_, index) => stops[index % 3]);

    expect((await postRoute(owner, routeStops)).body.code).toBe(expected);
  });

  it('refuses a pending place as a stop', async () => {
    await expectRefusal(
      postRoute(owner, [stops[0], await submitPlace(owner)]),
      422,
      'stop_unavailable',
    );
  });

  it('refuses an unknown place as a stop', async () => {
    await expectRefusal(
      postRoute(owner, [stops[0], { id: randomUUID() }]),
      422,
      'stop_unavailable',
    );
  });

  it("refuses another user's photo as the cover", async () => {
    const coverPath = await uploadFile(curator, createPhoto());

    await expectRefusal(postRoute(owner, stops, { coverPath }), 422, 'invalid_media_reference');
  });
});

describe('GET /routes', () => {
  it("pages through the caller's routes alone", async () => {
    const routes = await Promise.all(Array.from({ length: 50 }, () => createRoute(owner, stops)));

    const firstPage = (await owner.get('/routes')).body;
    const lastPage = (await owner.get('/routes').query({ cursor: firstPage.nextCursor })).body;

    expect(listIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(
      listIds([route, ...routes]).sort(),
    );
  });
});

describe('PUT /routes/:id', () => {
  it('stores the change under a later updatedAt', async () => {
    await putRoute(owner, route, { name: 'Do Tyńca' }).expect(200);

    const { body } = await owner.get(routeUrl);

    expect(body.name).toBe('Do Tyńca');
    expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(route.updatedAt));
  });

  it('accepts a response sent back as it is', () =>
    owner.put(routeUrl).send(route).expect(200, route));

  it('refuses an edit of a stale version', async () => {
    await putRoute(owner, route, { name: 'First device' }).expect(200);

    await expectRefusal(putRoute(owner, route, { name: 'Second device' }), 409, 'route_conflict');
  });

  it('accepts a stale version whose content equals what is stored', async () => {
    const changes = { stopIds: route.stopIds.toReversed(), mode: 'walk' };
    const { body } = await putRoute(owner, route, changes).expect(200);

    await putRoute(owner, route, changes).expect(200, body);
  });

  it('accepts one of several concurrent edits', async () => {
    const responses = await Promise.all(
      ['One', 'Two', 'Three'].map((name) => putRoute(owner, route, { name })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
  });

  it('keeps omitted translations', async () => {
    expect((await putRoute(owner, route, { mode: 'walk' })).body.translations).toEqual(
      route.translations,
    );
  });

  it('drops omitted translations on a rename', async () => {
    expect((await putRoute(owner, route, { name: 'Do Tyńca' })).body.translations).toEqual({});
  });
});

describe('deleted route', () => {
  beforeEach(async () => {
    await owner.delete(routeUrl).expect(204);
  });

  it('is gone', () => owner.get(routeUrl).expect(404));

  it('can be deleted again', () => owner.delete(routeUrl).expect(204));

  it('is not restored by a retried POST', async () => {
    await expectRefusal(postRoute(owner, stops, { id: route.id }), 410, 'record_deleted');
  });

  it('is not restored by a PUT', async () => {
    await expectRefusal(putRoute(owner, route), 410, 'record_deleted');
  });
});

describe('unpublished stop', () => {
  let creator, place;

  beforeEach(async () => {
    creator = await server.createUser();
    place = await approvePlace(curator, await submitPlace(creator));
    route = (await putRoute(owner, route, { stopIds: [stops[0].id, place.id] }).expect(200)).body;
    await rejectPlace(curator, place);
  });

  it('stays in the route as unavailable', async () => {
    expect((await owner.get(routeUrl)).body.stops[1]).toMatchObject({
      name: place.name,
      isAvailable: false,
    });
  });

  it('does not block an edit', () => putRoute(owner, route, { mode: 'walk' }).expect(200));

  it("keeps its position once erased with its creator's account", async () => {
    await server.services.eraseCatalogData(creator.profile.id);

    const { lat, lon } = place;
    expect((await owner.get(routeUrl)).body.stops[1]).toMatchObject({
      name: '',
      lat,
      lon,
      isAvailable: false,
    });
  });
});
