import { MAIN_SQUARE } from '@test/records';
import { decodePolyline, encodePolyline, measureLineLengthM, simplifyLine } from './line';
import { movePoint } from './point';

const lineEnd = movePoint(MAIN_SQUARE, 200, 90);

function createBentLine(offsetM) {
  return [MAIN_SQUARE, movePoint(movePoint(MAIN_SQUARE, 100, 90), offsetM, 0), lineEnd];
}

test('measures a line as the sum of its segments', () => {
  expect(measureLineLengthM([MAIN_SQUARE, lineEnd, MAIN_SQUARE])).toBeCloseTo(400);
});

test('simplification removes a point within the tolerance', () => {
  expect(simplifyLine(createBentLine(4), 5)).toEqual([MAIN_SQUARE, lineEnd]);
});

test('simplification keeps a point beyond the tolerance', () => {
  expect(simplifyLine(createBentLine(6), 5)).toHaveLength(3);
});

test('simplification keeps the length of a line that spans several chunks', () => {
  const points = Array.from({ length: 1201 }, (_, index) => movePoint(MAIN_SQUARE, index * 10, 0));

  expect(measureLineLengthM(simplifyLine(points, 5))).toBeCloseTo(12_000);
});

test('a polyline decodes to the encoded points', () => {
  const points = [MAIN_SQUARE, { lat: 50.05417, lon: 19.93528 }];

  expect(decodePolyline(encodePolyline(points))).toEqual(points);
});
