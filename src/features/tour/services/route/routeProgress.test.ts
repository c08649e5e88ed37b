import { createRoute } from '@test/records';
import { createPlaceAt, getPoint, MINUTE_MS, startTour } from '@test/tour/tourDriver';
import { encodePolyline } from '@/shared/geo';

const stops = [createPlaceAt('A', 0), createPlaceAt('B', 800), createPlaceAt('C', 1600)];
const settings = { shouldAnnounceApproach: false };

function createLeg(points, source = 'routed') {
  return { polyline: encodePolyline(points), source, distanceM: 0 };
}

function startRoute(places = stops, overrides = {}) {
  return startTour({ places, settings, route: createRoute({ places, ...overrides }) });
}

describe('the next stop', () => {
  test('is known before the first fix', async () => {
    const app = await startRoute();
    expect(app.getTour().nextStop).toMatchObject({ stopIndex: 0, distanceM: null });
  });

  test('has its distance along the line and its direction from the heading', async () => {
    const places = [stops[0], createPlaceAt('B', 500, 200)];
    const app = await startRoute(places, {
      legs: [createLeg([places[0], getPoint(500), places[1]])],
    });
    await app.travelTo(300);
    expect(app.getTour().nextStop).toMatchObject({
      stopIndex: 1,
      distanceM: expect.closeTo(400, -1),
      directionDeg: expect.closeTo(-45, 0),
    });
  });

  test.each([
    ['in the middle', 800, ['unplayed', 'played', 'unplayed']],
    ['at the end', 1600, ['unplayed', 'unplayed', 'played']],
  ])('is the first unplayed one after a start %s', async (_, eastM, stopStatuses) => {
    const app = await startRoute();
    await app.emitFix(getPoint(eastM));
    await app.standStill(MINUTE_MS);
    expect(app.getTour()).toMatchObject({ stopStatuses, nextStop: { stopIndex: 0 } });
  });

  test('moves on with Skip stop', async () => {
    const app = await startRoute();
    app.tourController.skipStop();
    expect(app.getTour()).toMatchObject({
      stopStatuses: ['skipped', 'unplayed', 'unplayed'],
      nextStop: { stopIndex: 1 },
    });
  });

  test('moves on once a stop out of range of the line has been passed', async () => {
    const places = stops.with(1, createPlaceAt('B', 800, 300));
    const app = await startRoute(places, { legs: createRoute({ places: stops }).legs });
    await app.travelTo(780);
    expect(app.getTour().nextStop.stopIndex).toBe(1);
    await app.travelTo(900);
    expect(app.getTour().nextStop.stopIndex).toBe(2);
  });

  test('is the first one at the start of a loop, where the line also ends', async () => {
    const app = await startRoute([createPlaceAt('A', 1200, -200), createPlaceAt('B', 1200, 1200)], {
      startLeg: createLeg([getPoint(0), getPoint(1000)]),
      legs: [createLeg([getPoint(1000), getPoint(1000, 1000)])],
      endLeg: createLeg([getPoint(1000, 1000), getPoint(0, 1000), getPoint(0)]),
    });
    await app.emitFix(getPoint(0, 150));
    await app.travelAlong([getPoint(0), getPoint(50)]);
    expect(app.getTour().stopStatuses).toEqual(['unplayed', 'unplayed']);
  });

  test('on the way back of an out-and-back line is passed only on the way back', async () => {
    const app = await startRoute([createPlaceAt('Turn', 1500), createPlaceAt('B', 500, 300)], {
      startLeg: createLeg([getPoint(0), getPoint(1500)]),
      legs: [createLeg([getPoint(1500), getPoint(500)])],
      endLeg: createLeg([getPoint(500), getPoint(0)]),
    });
    await app.travelAlong([getPoint(1500), getPoint(600)]);
    expect(app.getTour().stopStatuses).toEqual(['played', 'unplayed']);
    await app.travelTo(400);
    expect(app.getTour().stopStatuses).toEqual(['played', 'skipped']);
  });

  test('is, in Free Ride, the nearest place that can still play', async () => {
    const app = await startTour({ places: stops });
    await app.travelTo(100);
    expect(app.getTour().nextStop).toMatchObject({
      place: { id: 'B' },
      stopIndex: null,
      distanceM: expect.closeTo(700, 0),
    });
  });

  test.each([
    [2500, ['Next stop in 2.5 kilometres:', 'B']],
    [900, []],
  ])('at %d m is followed up after a clip with %j', async (eastM, expectedTexts) => {
    const app = await startRoute([stops[0], createPlaceAt('B', eastM)]);
    await app.standStill(MINUTE_MS);
    expect(app.getSpokenTexts()).toEqual(expectedTexts);
  });
});

test('after the last stop the app says so once, and keeps recording', async () => {
  const app = await startRoute();
  await app.travelTo(2500);
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('That was the last stop.')]);
  expect(app.getTour()).toMatchObject({ nextStop: null, distanceM: expect.closeTo(2500, -2) });
});

test("a pause during the last stop's clip does not lose that notice", async () => {
  const app = await startRoute(stops.slice(0, 2));
  await app.travelTo(800);
  app.tourController.pauseTour();
  app.tourController.resumeTour();
  await app.standStill(MINUTE_MS);
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('That was the last stop.')]);
});

describe('leaving the line', () => {
  const detour = [
    getPoint(300),
    getPoint(300, 130),
    getPoint(350, 90),
    getPoint(400, 130),
    getPoint(500),
    getPoint(600),
  ];
  const detourNotices = ['You are off the route.', 'You are back on the route.'];

  test.each([
    ['routed', detourNotices],
    ['imported', detourNotices],
    ['straight', []],
  ])('of a %s leg is spoken as %j', async (source, expectedTexts) => {
    const app = await startRoute(stops.slice(0, 2), {
      legs: [createLeg(stops.slice(0, 2), source)],
    });
    await app.travelAlong(detour);
    expect(app.getSpokenTexts()).toEqual(expectedTexts);
  });

  test("of a Free Ride's guide line is spoken too", async () => {
    const app = await startTour({
      guideLine: { name: 'Line', mode: 'bike', polyline: encodePolyline(stops) },
    });
    await app.travelAlong(detour);
    expect(app.getSpokenTexts()).toEqual(detourNotices);
  });

  test('is not spoken on the way to the route', async () => {
    const app = await startRoute();
    await app.emitFix(getPoint(400, 500));
    await app.travelTo(400);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  test('is not spoken for a single outlier', async () => {
    const app = await startRoute();
    await app.travelTo(400);
    await app.emitFix(getPoint(400, 300));
    await app.emitFix(getPoint(400));
    await app.standStill(10_000);
    expect(app.getSpokenTexts()).toEqual([]);
  });
});
