import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { describeRepositoryContract, insertProfile } from '../support/repositoryContract.ts';

const CREATED_AT = '2026-06-01T10:00:00.000Z';
const LEG = { distanceM: 10, polyline: '_p~iF~ps|U', source: 'imported' };

describeRepositoryContract('RouteRepository', (repositories) => {
  let routes, ownerId;

  beforeEach(async () => {
    routes = repositories.routes;
    ownerId = (await insertProfile(repositories)).id;
  });

  async function insertRoute(overrides = {}) {
    const route = {
      id: randomUUID(),
      ownerId,
      isCurated: false,
      name: 'Planty',
      description: '',
      language: 'pl',
      translations: { en: { name: 'Planty Park', description: '' } },
      mode: 'walk',
      stopIds: [randomUUID(), randomUUID()],
      legs: [LEG],
      startLeg: LEG,
      endLeg: null,
      coverPath: `${randomUUID()}.jpg`,
      coverCredit: null,
      sourceRouteId: null,
      shareToken: null,
      hasRevokedLink: false,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...overrides,
    };
    await routes.insertRoute(route);
    return route;
  }

  it('returns a route as it was inserted', async () => {
    const route = await insertRoute();

    expect(await routes.findById(route.id)).toEqual(route);
  });

  it('refuses an id that exists', async () => {
    expect(await routes.insertRoute(await insertRoute())).toBe(false);
  });

  it('remembers a deleted id', async () => {
    const route = await insertRoute();

    await routes.deleteById(route.id);

    expect(await routes.isDeleted(route.id)).toBe(true);
    expect(await routes.insertRoute(route)).toBe(false);
  });

  it('updates a version once', async () => {
    const route = { ...(await insertRoute()), updatedAt: '2026-06-02T10:00:00.000Z' };

    const results = await Promise.all([1, 2].map(() => routes.updateRoute(route, CREATED_AT)));

    expect(results.sort()).toEqual([false, true]);
  });

  it('does not restore a cleared share token on update', async () => {
    const route = await insertRoute({ shareToken: randomUUID() });
    await routes.clearShareToken(route.id);

    await routes.updateRoute(route, CREATED_AT);

    expect(await routes.findById(route.id)).toMatchObject({
      shareToken: null,
      hasRevokedLink: true,
    });
  });

  it('keeps the first share token', async () => {
    const { id } = await insertRoute();
    await routes.ensureShareToken(id, 'first');

    expect(await routes.ensureShareToken(id, 'second')).toBe('first');
  });

  it("clears an owner's share tokens, except of curated routes", async () => {
    const ownRoute = await insertRoute({ shareToken: randomUUID() });
    const curatedRoute = await insertRoute({ shareToken: randomUUID(), isCurated: true });

    await routes.clearShareTokensOfOwner(ownerId);

    expect(await routes.findByShareToken(ownRoute.shareToken)).toBeNull();
    expect(await routes.findByShareToken(curatedRoute.shareToken)).toEqual(curatedRoute);
  });

  it('pages curated and own routes oldest first', async () => {
    const otherOwnerId = (await insertProfile(repositories)).id;
    const [first, , curatedRoute, ownRoute] = await Promise.all(
      [{}, { ownerId: otherOwnerId }, { ownerId: null, isCurated: true }, {}, {}].map(
        (fields, index) => insertRoute({ ...fields, createdAt: `203${index}-01-01T00:00:00.000Z` }),
      ),
    );

    const page = await routes.listCuratedAndOwn(
      ownerId,
      { timestamp: first.createdAt, id: first.id },
      2,
    );

    expect(page).toEqual([curatedRoute, ownRoute]);
  });

  it('keeps only the curated routes of an erased owner, anonymised', async () => {
    const ownRoute = await insertRoute();
    const curatedRoute = await insertRoute({ isCurated: true });

    await routes.eraseOwner(ownerId);

    expect(await routes.findById(ownRoute.id)).toBeNull();
    expect(await routes.findById(curatedRoute.id)).toEqual({ ...curatedRoute, ownerId: null });
  });

  it.each([
    [{}, false],
    [{ isCurated: true }, true],
    [{ shareToken: 'cover' }, true],
  ])('lets a guest read the cover of a route with %o: %s', async (fields, expected) => {
    const { coverPath } = await insertRoute(fields);

    expect(await routes.hasReadableRouteWithCover(coverPath, null)).toBe(expected);
  });

  it('lets the owner read the cover of a private route', async () => {
    expect(await routes.hasReadableRouteWithCover((await insertRoute()).coverPath, ownerId)).toBe(
      true,
    );
  });

  it('finds the referenced covers', async () => {
    const { coverPath } = await insertRoute();
    await insertRoute({ coverPath });

    expect(await routes.findReferencedCoverPaths([coverPath, 'other.jpg'])).toEqual([coverPath]);
  });
});
