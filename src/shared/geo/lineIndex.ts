import Flatbush from 'flatbush';
import type { LatLon } from '@/platform';
import { createBounds } from './bounds';
import { getMetresPerDegreeLon, measureDistanceM, METRES_PER_DEGREE_LAT } from './point';

/** The closest approach to a point during one stretch of the line inside the search radius. */
export interface LinePass {
  distanceToLineM: number;
  /** From the line's first point to `closestPoint`. */
  distanceAlongM: number;
  closestPoint: LatLon;
  /** `closestPoint` lies between the line's points at this index and the next. */
  segmentIndex: number;
}

/** A query visits only the segments near its point, so its cost is independent of `lengthM`. */
export interface LineIndex {
  lengthM: number;
  /** One result for each time the line enters the radius, in line order. */
  findPasses(point: LatLon, radiusM: number): LinePass[];
  /** Undefined when the line stays outside the radius. */
  findClosestPass(point: LatLon, radiusM: number): LinePass | undefined;
}

interface Segment {
  index: number;
  start: LatLon;
  end: LatLon;
  startAlongM: number;
  lengthM: number;
}

export function createLineIndex(points: readonly LatLon[]): LineIndex {
  let lengthM = 0;
  const segments = points.slice(1).map((end, index): Segment => {
    const start = points[index] ?? end;
    const startAlongM = lengthM;
    lengthM += measureDistanceM(start, end);
    return { index, start, end, startAlongM, lengthM: lengthM - startAlongM };
  });
  const tree = segments.length > 0 ? createSegmentTree(segments) : null;

  function findPasses(point: LatLon, radiusM: number): LinePass[] {
    const segmentIndexes = tree?.search(...createBounds([point], radiusM)) ?? [];
    const passes: LinePass[] = [];
    let continuingIndex = -1;
    for (const index of segmentIndexes.sort((first, second) => first - second)) {
      const { pass, distanceToEndM } = projectOntoSegment(point, segments[index] as Segment);
      if (pass.distanceToLineM > radiusM) continue;
      const currentPass = index === continuingIndex ? passes.pop() : undefined;
      passes.push(selectCloserPass(currentPass, pass));
      continuingIndex = distanceToEndM <= radiusM ? index + 1 : -1;
    }
    return passes;
  }

  return {
    lengthM,
    findPasses,
    findClosestPass: (point, radiusM) =>
      findPasses(point, radiusM).reduce<LinePass | undefined>(selectCloserPass, undefined),
  };
}

function createSegmentTree(segments: Segment[]): Flatbush {
  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) tree.add(...createBounds([start, end]));
  tree.finish();
  return tree;
}

function selectCloserPass(first: LinePass | undefined, second: LinePass): LinePass {
  return first && first.distanceToLineM <= second.distanceToLineM ? first : second;
}

/** Works in a plane whose origin is `point` and whose unit is the metre. */
function projectOntoSegment(
  point: LatLon,
  { index, start, end, startAlongM, lengthM }: Segment,
): { pass: LinePass; distanceToEndM: number } {
  const metresPerDegreeLon = getMetresPerDegreeLon(point.lat);
  const startX = (start.lon - point.lon) * metresPerDegreeLon;
  const startY = (start.lat - point.lat) * METRES_PER_DEGREE_LAT;
  const deltaX = (end.lon - start.lon) * metresPerDegreeLon;
  const deltaY = (end.lat - start.lat) * METRES_PER_DEGREE_LAT;
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return {
    pass: {
      distanceToLineM: Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY),
      distanceAlongM: startAlongM + fraction * lengthM,
      closestPoint: {
        lat: start.lat + fraction * (end.lat - start.lat),
        lon: start.lon + fraction * (end.lon - start.lon),
      },
      segmentIndex: index,
    },
    distanceToEndM: Math.hypot(startX + deltaX, startY + deltaY),
  };
}
