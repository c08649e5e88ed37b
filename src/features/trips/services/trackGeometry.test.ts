import { createTrackPoints } from '@test/offline/tracks';
import { decodePolyline } from '@/shared/geo';
import { createPreviewPolylines, splitTrackAtGaps } from './trackGeometry';

const points = createTrackPoints(100, (index) => ({ isAfterGap: index === 40 }));

test('starts a new segment at the point after a gap', () => {
  expect(splitTrackAtGaps(points)).toEqual([points.slice(0, 40), points.slice(40)]);
});

test('omits lone points between gaps', () => {
  const pointsWithJumps = createTrackPoints(8, (index) => ({ isAfterGap: index >= 5 }));

  expect(splitTrackAtGaps(pointsWithJumps)).toEqual([pointsWithJumps.slice(0, 5)]);
});

test('reduces each straight segment of the preview to its ends', () => {
  expect(createPreviewPolylines(points).map((polyline) => decodePolyline(polyline).length)).toEqual(
    [2, 2],
  );
});

test('has no preview for an empty track', () => {
  expect(createPreviewPolylines([])).toEqual([]);
});
