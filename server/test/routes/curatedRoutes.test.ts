import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createRoute,
  expectRefusal,
  postRoute,
  publishPlaces,
  putRoute,
  shareRoute,
} from '../support/catalogFixtures.ts';
import { createPhoto, uploadFile } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let user, stops, curator, route, routeUrl;

beforeAll(async () => {
  user = await server.createUser();
  stops = await publishPlaces(await server.createCurator(), 2);
});

beforeEach(async () => {
  curator = await server.createCurator();
  route = await createRoute(curator, stops, { isCurated: true });
  routeUrl = `/routes/${route.id}`;
});

describe('curated route', () => {
  it('is listed for a guest without an owner', async () => {
    expect((await server.guest.get('/routes')).body.items).toContainEqual({
      ...route,
      ownerId: null,
    });
  });

  it('cannot be created by a user', async () => {
    await expectRefusal(postRoute(user, stops, { isCurated: true }), 403, 'forbidden');
  });

  it('cannot be edited by a user', async () => {
    await expectRefusal(putRoute(user, route, { isCurated: false }), 403, 'forbidden');
  });

  it('cannot be deleted by a user', async () => {
    await expectRefusal(user.delete(routeUrl), 403, 'forbidden');
  });

  it('cannot have its link revoked by a user', async () => {
    await expectRefusal(user.delete(`${routeUrl}/share`), 403, 'forbidden');
  });

  it('can be edited by another curator', async () => {
    await putRoute(await server.createCurator(), route, { name: 'Droga Królewska' }).expect(200);
  });

  it("remains when its author's account is erased", async () => {
    await server.services.eraseCatalogData(curator.profile.id);

    await server.guest.get(routeUrl).expect(200);
  });

  it('passes its cover on to a copy', async () => {
    const cover = { coverPath: await uploadFile(curator, createPhoto()), coverCredit: 'CC0' };
    await putRoute(curator, route, cover).expect(200);

    expect(await createRoute(user, stops, { sourceRouteId: route.id })).toMatchObject(cover);
  });

  it('is not restored by an import after a curator deleted it', async () => {
    await curator.delete(routeUrl).expect(204);

    await server.services.routes.importCuratedRoute(route);

    await server.guest.get(routeUrl).expect(404);
  });
});

describe('PUT isCurated', () => {
  it("publishes a curator's own route", async () => {
    const ownRoute = await createRoute(curator, stops);

    await putRoute(curator, ownRoute, { isCurated: true }).expect(200);

    await server.guest.get(`/routes/${ownRoute.id}`).expect(200);
  });

  it("does not publish a user's own route", async () => {
    await expectRefusal(
      putRoute(user, await createRoute(user, stops), { isCurated: true }),
      403,
      'forbidden',
    );
  });

  it("withdraws a route into the curator's own", async () => {
    const { body } = await putRoute(curator, route, { isCurated: false }).expect(200);

    expect(body.ownerId).toBe(curator.profile.id);
    await server.guest.get(routeUrl).expect(404);
  });

  it('ends the share link of a withdrawn route', async () => {
    const shareToken = await shareRoute(user, route);

    await putRoute(curator, route, { isCurated: false }).expect(200);

    await server.guest.get(`/shared/${shareToken}`).expect(404);
  });
});
