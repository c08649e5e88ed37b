import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { decodePolyline, encodePolyline } from '../../src/geo/polyline.ts';
import {
  createRoute,
  expectRefusal,
  listIds,
  moveNorth,
  postRoute,
  publishPlaces,
  putRoute,
} from '../support/catalogFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const ORIGIN = { lat: 50, lon: 19 };
/** 0.01 degrees of latitude. */
const SUPPLIED_LEG = {
  polyline: encodePolyline([ORIGIN, { lat: 50.01, lon: 19 }]),
  distanceM: 1112,
  source: 'imported',
};

const findPath = vi.fn(async ({ from, to }) => [from, moveNorth(from, -500), to]);
const server = useTestServer(() => ({ legRouter: { findPath } }));
let owner, stops;

beforeAll(async () => {
  owner = await server.createCurator();
  stops = await publishPlaces(owner, 4);
});

beforeEach(() => {
  findPath.mockReset();
});

function listRoutedPairs() {
  return findPath.mock.calls.map(([{ from, to }]) =>
    [from, to].map(({ id }) => listIds(stops).indexOf(id)),
  );
}

describe('new route', () => {
  it('has each leg routed in its mode', async () => {
    const { legs } = await createRoute(owner, stops, { mode: 'walk' });

    expect(legs.map((leg) => leg.source)).toEqual(['routed', 'routed', 'routed']);
    expect(findPath.mock.calls.map(([{ mode }]) => mode)).toEqual(['walk', 'walk', 'walk']);
  });

  it('has a straight leg where there is no path', async () => {
    findPath.mockResolvedValueOnce(null);

    const { legs } = await createRoute(owner, stops);

    expect(legs[0]).toMatchObject({
      source: 'straight',
      polyline: encodePolyline(stops.slice(0, 2)),
    });
  });

  it('has a supplied leg measured by the server', async () => {
    const legs = [{ polyline: SUPPLIED_LEG.polyline, distanceM: 1 }, null, null];

    expect((await createRoute(owner, stops, { legs })).legs[0]).toEqual(SUPPLIED_LEG);
  });

  it('is as long as all its legs, with those before and after the stops', async () => {
    const fields = { startLeg: SUPPLIED_LEG, legs: [SUPPLIED_LEG], endLeg: SUPPLIED_LEG };

    expect((await createRoute(owner, stops.slice(0, 2), fields)).distanceM).toBe(3 * 1112);
  });

  it('has its legs routed when they are sent as an empty list', async () => {
    expect((await createRoute(owner, stops, { legs: [] })).legs).toHaveLength(3);
  });

  it('is refused with the wrong number of legs', async () => {
    await expectRefusal(postRoute(owner, stops, { legs: [null] }), 422, 'invalid_leg');
  });

  it.each([
    ['empty', ''],
    ['truncated', SUPPLIED_LEG.polyline.slice(0, -2)],
    ['at precision 6', encodePolyline([{ lat: 500, lon: 190 }])],
    ['longer than 5,000 km', encodePolyline([ORIGIN, { lat: -50, lon: 19 }])],
  ])('is refused with a polyline that is %s', async (_label, polyline) => {
    await expectRefusal(postRoute(owner, stops, { startLeg: { polyline } }), 422, 'invalid_leg');
  });
});

describe('edit of a route with an imported and a routed leg', () => {
  let route;

  beforeEach(async () => {
    route = await createRoute(owner, stops.slice(0, 3), {
      legs: [SUPPLIED_LEG, null],
      startLeg: SUPPLIED_LEG,
      endLeg: SUPPLIED_LEG,
    });
    findPath.mockClear();
  });

  async function editRoute(changes) {
    return (await putRoute(owner, route, changes).expect(200)).body;
  }

  it('routes only the leg to an added stop', async () => {
    const { legs } = await editRoute({
      stopIds: [stops[3].id, ...route.stopIds],
      legs: [null, null, null],
    });

    expect(legs.slice(1)).toEqual(route.legs);
    expect(listRoutedPairs()).toEqual([[3, 0]]);
  });

  it('routes only the routed leg again in another mode', async () => {
    await editRoute({ mode: 'walk' });

    expect(listRoutedPairs()).toEqual([[1, 2]]);
  });

  it('reverses the imported leg with the stops', async () => {
    const { legs } = await editRoute({ stopIds: route.stopIds.toReversed() });

    expect(decodePolyline(legs[1].polyline)).toEqual(
      decodePolyline(SUPPLIED_LEG.polyline).reverse(),
    );
  });

  it('drops an omitted outer leg only where its stop changed', async () => {
    expect(await editRoute({ stopIds: listIds(stops) })).toMatchObject({
      startLeg: SUPPLIED_LEG,
      endLeg: null,
    });
  });

  it('removes an outer leg that is sent as null', async () => {
    expect((await editRoute({ startLeg: null })).startLeg).toBeNull();
  });

  describe('that sends the whole response back', () => {
    it('keeps every leg when nothing has changed', async () => {
      expect(await editRoute(route)).toEqual(route);
    });

    it('routes the legs of reordered stops', async () => {
      await editRoute({ ...route, stopIds: listIds([stops[0], stops[2], stops[1]]) });

      expect(listRoutedPairs()).toEqual([
        [0, 2],
        [2, 1],
      ]);
    });

    it('drops the legs of a removed stop', async () => {
      expect(await editRoute({ ...route, stopIds: route.stopIds.slice(1) })).toMatchObject({
        startLeg: null,
        legs: route.legs.slice(1),
      });
    });

    it('routes the routed leg again in another mode', async () => {
      await editRoute({ ...route, mode: 'walk' });

      expect(listRoutedPairs()).toEqual([[1, 2]]);
    });
  });
});
