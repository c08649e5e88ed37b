import { measureDistanceM } from '@/shared/geo';
import { createPoint } from '@test/routes/gpxFiles';
import { createPlace, createRoute } from '@test/records';
import { createLegPlanner } from './legPlanner';
import { toRouteStop } from './routeConstructors';
import { createLeg, decodeRouteLine, listRouteLegs } from './routeLine';

function createStop(eastM, northM = 0) {
  return toRouteStop(createPlace(createPoint(eastM, northM)));
}

function listLegDistancesM(geometry) {
  return listRouteLegs(geometry).map(({ distanceM }) => Math.round(distanceM / 10) * 10);
}

const routedRoute = createRoute({ places: [createStop(1000), createStop(2000), createStop(4000)] });
const stops = routedRoute.stops.map((stop, baseIndex) => ({ stop, baseIndex }));

describe('a route between stops', () => {
  const { planLegs, insertStop } = createLegPlanner(routedRoute);

  test('keeps its legs and joins an added stop with a straight one', () => {
    const { legs } = planLegs(insertStop(stops, createStop(1500)));

    expect(legs).toMatchObject([...routedRoute.legs, { source: 'straight', distanceM: 2500 }]);
  });

  test('bridges a removed stop with a straight leg', () => {
    expect(planLegs([stops[0], stops[2]]).legs).toMatchObject([{ source: 'straight' }]);
  });

  test('keeps its line when it is reversed', () => {
    expect(decodeRouteLine(planLegs(stops.toReversed()))).toEqual(
      decodeRouteLine(routedRoute).reverse(),
    );
  });
});

describe('a route on an imported line', () => {
  const { planLegs, insertStop } = createLegPlanner({
    ...routedRoute,
    startLeg: createLeg([createPoint(500), createPoint(1000)], 'imported'),
    endLeg: createLeg([createPoint(4000), createPoint(7000)], 'imported'),
  });

  test('keeps the whole line when the first stop is removed', () => {
    expect(listLegDistancesM(planLegs(stops.slice(1)))).toEqual([1500, 2000, 3000]);
  });

  test('joins the legs around a removed stop', () => {
    expect(planLegs([stops[0], stops[2]]).legs).toMatchObject([{ source: 'imported' }]);
  });

  test('inserts a place beside the line in riding order, without a detour', () => {
    expect(listLegDistancesM(planLegs(insertStop(stops, createStop(2400, 300))))).toEqual([
      500, 1000, 400, 1600, 3000,
    ]);
  });

  test('inserts in riding order after a reversal', () => {
    const geometry = planLegs(insertStop(stops.toReversed(), createStop(2400, 300)));

    expect(listLegDistancesM(geometry)).toEqual([3000, 1600, 400, 1000, 500]);
  });

  test('starts at the far end when it is reversed', () => {
    const [startPoint] = decodeRouteLine(planLegs(stops.toReversed()));

    expect(measureDistanceM(startPoint, createPoint(7000))).toBeLessThan(1);
  });

  test('leaves the line for a place far from it', () => {
    const { legs } = planLegs(insertStop(stops, createStop(2400, 900)));

    expect(legs.map(({ source }) => source)).toEqual(['imported', 'imported', 'straight']);
  });
});
