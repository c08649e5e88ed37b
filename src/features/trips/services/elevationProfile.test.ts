import { createTrackPoints } from '@test/offline/tracks';
import { createElevationProfile } from './elevationProfile';

function createProfileOf(pointCount, getElevationM) {
  return createElevationProfile(
    createTrackPoints(pointCount, (index) => ({ ele: getElevationM(index) })),
  );
}

test('has no profile without elevation', () => {
  expect(createProfileOf(100, () => null)).toBeNull();
});

test('sums each climb and descent', () => {
  const profile = createProfileOf(400, (index) => [200, 260, 220, 250][Math.floor(index / 100)]);

  expect(profile).toMatchObject({ minElevationM: 200, maxElevationM: 260 });
  expect(profile.ascentM).toBeCloseTo(90);
  expect(profile.descentM).toBeCloseTo(40);
});

test('counts a gentle slope in full', () => {
  expect(createProfileOf(1001, (index) => 200 + index / 20).ascentM).toBeCloseTo(50, 0);
});

test('counts no ascent for GPS noise on flat ground', () => {
  expect(createProfileOf(1000, (index) => 200 + 3 * Math.sin(index / 7)).ascentM).toBe(0);
});

test('ignores a short spike', () => {
  expect(
    createProfileOf(1000, (index) => (index >= 500 && index < 510 ? 320 : 200)).maxElevationM,
  ).toBe(200);
});

test('skips points without elevation', () => {
  expect(createProfileOf(100, (index) => (index % 2 ? null : 200)).minElevationM).toBe(200);
});

test('limits the chart of a long track to about 200 points', () => {
  const { chartPoints } = createProfileOf(15_000, () => 200);

  expect(chartPoints.length).toBeLessThanOrEqual(201);
  expect(chartPoints.at(-1).distanceFraction).toBe(1);
});
