import type { LatLon } from '@/platform';
import type { RouteLeg } from '@/shared/api';
import type { LinePass } from '@/shared/geo/lineIndex';
import { mapConsecutivePairs } from '@/shared/utils/arrays';
import { createLeg, type RouteGeometry } from './routeLine';

export type LinePosition = Omit<LinePass, 'distanceToLineM'>;

interface LocatedStop {
  stop: LatLon;
  /** Undefined for a stop that is not along the line. */
  position: LinePosition | undefined;
}

/**
 * Splits `line` into legs at the point closest to each stop, so that stops in line order keep its
 * geometry and length. Stops in the opposite order reverse it.
 */
export function splitLineAtStops(line: LatLon[], stops: LocatedStop[]): RouteGeometry {
  const positions = stops.flatMap(({ position }) => position ?? []);
  const isReversed = (positions[0]?.distanceAlongM ?? 0) > (positions.at(-1)?.distanceAlongM ?? 0);
  const lineStart = getVertexPosition(line, 0, -Infinity);
  const lineEnd = getVertexPosition(line, line.length - 1, Infinity);
  return {
    startLeg: sliceLeg(line, isReversed ? lineEnd : lineStart, stops[0]?.position),
    legs: mapConsecutivePairs(
      stops,
      (from, to) =>
        sliceLeg(line, from.position, to.position) ?? createLeg([from.stop, to.stop], 'straight'),
    ),
    endLeg: sliceLeg(line, stops.at(-1)?.position, isReversed ? lineStart : lineEnd),
  };
}

export function getVertexPosition(
  line: LatLon[],
  index: number,
  distanceAlongM: number,
): LinePosition | undefined {
  const closestPoint = line[index];
  return closestPoint && { closestPoint, segmentIndex: index, distanceAlongM };
}

function sliceLeg(line: LatLon[], from?: LinePosition, to?: LinePosition): RouteLeg | null {
  return from && to ? createLeg(sliceLine(line, from, to), 'imported') : null;
}

function sliceLine(line: LatLon[], from: LinePosition, to: LinePosition): LatLon[] {
  if (from.distanceAlongM > to.distanceAlongM) return sliceLine(line, to, from).reverse();
  const innerPoints = line.slice(from.segmentIndex + 1, to.segmentIndex + 1);
  return [from.closestPoint, ...innerPoints, to.closestPoint].filter(
    ({ lat, lon }, index, points) =>
      lat !== points[index - 1]?.lat || lon !== points[index - 1]?.lon,
  );
}
