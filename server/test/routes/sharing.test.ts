import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { encodePolyline } from '../../src/geo/polyline.ts';
import { createRoute, publishPlaces, putRoute, shareRoute } from '../support/catalogFixtures.ts';
import { PUBLIC_BASE_URL, useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let recipient, stops, owner, route, shareToken;

beforeAll(async () => {
  stops = await publishPlaces(await server.createCurator(), 2);
  recipient = await server.createUser();
});

beforeEach(async () => {
  owner = await server.createUser();
  route = await createRoute(owner, stops, { legs: [{ polyline: encodePolyline(stops) }] });
  shareToken = await shareRoute(owner, route);
});

function getSharedRoute() {
  return server.guest.get(`/shared/${shareToken}`);
}

function revokeLink() {
  return owner.delete(`/routes/${route.id}/share`).expect(204);
}

function copyRoute(sourceShareToken) {
  return createRoute(recipient, stops, { sourceRouteId: route.id, sourceShareToken });
}

describe('share link', () => {
  it('shows the route without its owner', () =>
    getSharedRoute().expect(200, { ...route, ownerId: null }));

  it('is the same on a second request', async () => {
    const url = `${PUBLIC_BASE_URL}/links/routes/${shareToken}`;

    await owner.post(`/routes/${route.id}/share`).expect(200, { shareToken, url });
  });

  it('shows later edits', async () => {
    await putRoute(owner, route, { name: 'Do Tyńca' }).expect(200);

    expect((await getSharedRoute()).body.name).toBe('Do Tyńca');
  });

  it('does not give access by id', () => recipient.get(`/routes/${route.id}`).expect(404));

  it('stays revoked when the route is shared again', async () => {
    await revokeLink();
    await shareRoute(owner, route);

    await getSharedRoute().expect(404);
  });

  it('ends with the route', async () => {
    await owner.delete(`/routes/${route.id}`).expect(204);

    await getSharedRoute().expect(404);
  });

  it('ends when the owner requests deletion', async () => {
    await owner.delete('/me');

    await getSharedRoute().expect(404);
  });
});

describe('copy of a shared route', () => {
  it('belongs to the recipient and names its source', async () => {
    expect(await copyRoute()).toMatchObject({
      ownerId: recipient.profile.id,
      sourceRouteId: route.id,
      shareToken: null,
    });
  });

  it("keeps the source's geometry", async () => {
    expect((await copyRoute()).legs).toEqual(route.legs);
  });

  it('takes nothing from the source after the link was revoked', async () => {
    await revokeLink();

    expect((await copyRoute(shareToken)).legs).toMatchObject([{ source: 'straight' }]);
  });

  it('takes nothing by id from a source that was revoked and shared again', async () => {
    await revokeLink();
    await shareRoute(owner, route);

    expect((await copyRoute()).legs).toMatchObject([{ source: 'straight' }]);
  });

  it('keeps the geometry of a source that was shared again, given its new token', async () => {
    await revokeLink();

    expect((await copyRoute(await shareRoute(owner, route))).legs).toEqual(route.legs);
  });

  it("does not pass the source's id on through its own link", async () => {
    const copyShareToken = await shareRoute(recipient, await copyRoute());

    expect((await server.guest.get(`/shared/${copyShareToken}`)).body.sourceRouteId).toBeNull();
  });

  it("remains when the source's owner is erased", async () => {
    const copy = await copyRoute();

    await server.services.eraseCatalogData(owner.profile.id);

    await recipient.get(`/routes/${copy.id}`).expect(200, copy);
  });
});
