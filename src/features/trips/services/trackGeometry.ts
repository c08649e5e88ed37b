import { createBounds, encodePolyline, measureDistanceM, simplifyLine } from '@/shared/geo';
import type { TrackPoint } from '../types';

const MIN_PREVIEW_TOLERANCE_M = 2;
/** About one pixel on a phone's map that shows the whole track. */
const PREVIEW_TOLERANCE_FRACTION = 1 / 500;

/** Omits a lone point between two gaps, which is how a train ride is recorded. */
export function splitTrackAtGaps(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment && !point.isAfterGap) lastSegment.push(point);
    else segments.push([point]);
  }
  return segments.filter((segment) => segment.length > 1);
}

/** One simplified polyline per segment, small enough to be stored and listed with the trip. */
export function createPreviewPolylines(points: readonly TrackPoint[]): string[] {
  if (points.length === 0) return [];
  const [west, south, east, north] = createBounds(points);
  const diagonalM = measureDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
  const toleranceM = Math.max(MIN_PREVIEW_TOLERANCE_M, diagonalM * PREVIEW_TOLERANCE_FRACTION);
  return splitTrackAtGaps(points).map((segment) =>
    encodePolyline(simplifyLine(segment, toleranceM)),
  );
}
