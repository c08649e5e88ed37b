import type { GpxDocument, GpxPoint } from '@/features/routes';
import type { LocationFix } from '@/platform';
import { measureLineLengthM } from '@/shared/geo';
import { createLineCursor } from '../preview/simulator/lineCursor';
import type { RidePoint } from '../preview/simulator/types';

const SYNTHETIC_START_TIME_MS = Date.UTC(2026, 4, 9, 8);
const MAX_SYNTHETIC_FIX_COUNT = 1_000_000;

/** One position for each second of travel along `line`, from its first point to its last. */
export function sampleLine(line: readonly RidePoint[], speedKmh: number): RidePoint[] {
  const stepM = speedKmh / 3.6;
  const fixCount = Math.ceil(measureLineLengthM(line) / stepM) + 1;
  if (fixCount > MAX_SYNTHETIC_FIX_COUNT) {
    throw new Error(
      `At --speed-kmh ${speedKmh} the line needs ${fixCount} fixes, above the limit of ${MAX_SYNTHETIC_FIX_COUNT}`,
    );
  }
  const cursor = createLineCursor(line);
  return Array.from({ length: fixCount }, (_, index) => cursor.advanceBy(index === 0 ? 0 : stepM));
}

function hasTime(point: GpxPoint): point is GpxPoint & { timeMs: number } {
  return point.timeMs !== null;
}

/** A single time in the future would move the simulated clock past all the points after it. */
function isTimeOutlier({ timeMs }: LocationFix, index: number, fixes: LocationFix[]): boolean {
  const previousTimeMs = fixes[index - 1]?.timeMs ?? -Infinity;
  const nextFixes = fixes.slice(index + 1, index + 3);
  return (
    nextFixes.length > 0 &&
    nextFixes.every((next) => next.timeMs < timeMs && next.timeMs >= previousTimeMs)
  );
}

/** The fixes that a phone would have delivered. At least one. */
export function createFixes(
  gpx: GpxDocument,
  { accuracyM, speedKmh }: { accuracyM: number; speedKmh?: number },
): LocationFix[] {
  const segments = gpx.tracks.flatMap((track) => track.segments);
  if (speedKmh !== undefined) {
    return sampleLine(segments.flat(), speedKmh).map(({ lat, lon, elevationM = null }, index) => ({
      lat,
      lon,
      elevationM,
      accuracyM,
      timeMs: SYNTHETIC_START_TIME_MS + index * 1000,
    }));
  }
  const fixes = segments
    .map((segment) => segment.filter(hasTime))
    .sort(([first], [second]) => (first?.timeMs ?? 0) - (second?.timeMs ?? 0))
    .flatMap((segment) => segment.map((point) => ({ ...point, accuracyM })));
  // Some planners give every point the same time.
  if (new Set(fixes.map(({ timeMs }) => timeMs)).size < Math.min(2, gpx.pointCount)) {
    throw new Error(
      'The points of --track have no usable times. Pass --speed-kmh to ride its line.',
    );
  }
  return fixes.filter((fix, index) => !isTimeOutlier(fix, index, fixes));
}
