import * as fc from 'fast-check';
import { createPoint } from '@test/routes/gpxFiles';
import { createLineIndex } from './lineIndex';
import { measureDistanceM } from './point';

const OUT_AND_BACK = [createPoint(0), createPoint(500), createPoint(1000), createPoint(0, 10)];

test('measures the distance to the line and along it, between two distant vertices', () => {
  const lineIndex = createLineIndex([createPoint(0), createPoint(2000)]);

  expect(lineIndex.findPasses(createPoint(700, 60), 80)).toMatchObject([
    { distanceToLineM: expect.closeTo(60, 0), distanceAlongM: expect.closeTo(700, 0) },
  ]);
});

test('finds no pass outside the radius', () => {
  expect(createLineIndex(OUT_AND_BACK).findPasses(createPoint(1070, 70), 80)).toEqual([]);
});

test('finds both passes of an out-and-back line, in line order', () => {
  const passes = createLineIndex(OUT_AND_BACK).findPasses(createPoint(700, 30), 80);

  expect(passes.map(({ distanceAlongM }) => Math.round(distanceAlongM))).toEqual([700, 1300]);
});

test('counts a turn inside the radius as one pass', () => {
  expect(createLineIndex(OUT_AND_BACK).findPasses(createPoint(980, 30), 80)).toHaveLength(1);
});

test('a line without segments has no length and no passes', () => {
  const lineIndex = createLineIndex([createPoint(0)]);

  expect([lineIndex.lengthM, lineIndex.findPasses(createPoint(0), 80)]).toEqual([0, []]);
});

test('the closest pass is at least as close as every vertex', async () => {
  const offsetM = fc.integer({ min: -1000, max: 1000 });
  const point = fc.tuple(offsetM, offsetM).map(([eastM, northM]) => createPoint(eastM, northM));
  await fc.assert(
    fc.property(fc.array(point, { minLength: 2, maxLength: 40 }), point, (line, target) => {
      const pass = createLineIndex(line).findClosestPass(target, 3000);
      const vertexDistancesM = line.map((vertex) => measureDistanceM(vertex, target));

      expect(measureDistanceM(pass.closestPoint, target)).toBeLessThan(
        Math.min(...vertexDistancesM) + 1,
      );
    }),
    { seed: 1 },
  );
});
