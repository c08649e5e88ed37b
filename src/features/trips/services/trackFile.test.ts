import * as fc from 'fast-check';
import { decodeTrackFile, encodeTrackFile, encodeTrackPoints } from './trackFile';

function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
}

const pointsArbitrary = fc.array(
  fc.record(
    {
      t: fc.nat().map((timeS) => new Date(timeS * 1000).toISOString()),
      lat: createDecimalArbitrary(-90, 90),
      lon: createDecimalArbitrary(-180, 180),
      ele: fc.option(createDecimalArbitrary(-100, 3000)),
      acc: createDecimalArbitrary(1, 50),
      isAfterGap: fc.constant(true),
    },
    { requiredKeys: ['t', 'lat', 'lon', 'ele', 'acc'] },
  ),
);

test('decodes the points that it encoded', async () => {
  await fc.assert(
    fc.property(pointsArbitrary, (points) => {
      expect(decodeTrackFile(encodeTrackFile(points))).toEqual(points);
    }),
    { seed: 1 },
  );
});

test('loses only the truncated point when recording continues after a kill', async () => {
  await fc.assert(
    fc.property(pointsArbitrary, fc.nat(), pointsArbitrary, (points, offset, laterPoints) => {
      const text = encodeTrackFile(points);
      const length = offset % (text.length + 1);
      const completePoints = points.filter(
        (_, index) => encodeTrackFile(points.slice(0, index + 1)).length <= length,
      );

      const decodedPoints = decodeTrackFile(text.slice(0, length) + encodeTrackPoints(laterPoints));

      expect(decodedPoints).toEqual([...completePoints, ...laterPoints]);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('skips a corrupt line between points', async () => {
  const lineArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  await fc.assert(
    fc.property(pointsArbitrary, lineArbitrary, pointsArbitrary, (points, line, laterPoints) => {
      const text = `${encodeTrackFile(points)}\n${line}${encodeTrackPoints(laterPoints)}`;

      expect(decodeTrackFile(text)).toEqual([...points, ...laterPoints]);
    }),
    { seed: 3 },
  );
});

test('refuses a file of another format version', () => {
  expect(() => decodeTrackFile('{"formatVersion":2}')).toThrow('received 2');
});
