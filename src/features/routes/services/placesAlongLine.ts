import type { CellId, PlaceService } from '@/features/places';
import type { LatLon } from '@/platform';
import type { Place } from '@/shared/api';
import {
  createBounds,
  interpolatePoint,
  isWithinBounds,
  measureDistanceM,
  POLAND_BOUNDS,
} from '@/shared/geo';
import type { LineIndex, LinePass } from '@/shared/geo/lineIndex';
import { mapConsecutivePairs } from '@/shared/utils/arrays';
import { MAX_DISTANCE_TO_LINE_M } from './routeRules';

// The two directions of one road differ by its width and by GPS error.
const SAME_ROAD_TOLERANCE_M = 25;
const SAMPLE_SPACING_M = 1000;

export interface PlaceAlongLine {
  place: Place;
  pass: LinePass;
  isWithinTriggerRadius: boolean;
}

/**
 * Where a stop belongs on a line that may pass it several times: the first pass on which it plays,
 * or else the first that is nearly the closest.
 */
export function findStopPass(
  lineIndex: LineIndex,
  point: LatLon,
  triggerRadiusM = 0,
): LinePass | undefined {
  const closestPass = lineIndex.findClosestPass(point, MAX_DISTANCE_TO_LINE_M);
  if (!closestPass) return undefined;
  const { distanceToLineM } = closestPass;
  const radiusM =
    distanceToLineM < triggerRadiusM ? triggerRadiusM : distanceToLineM + SAME_ROAD_TOLERANCE_M;
  return lineIndex.findPasses(point, radiusM)[0];
}

/** The published places along the line, in riding order. */
export function findPlacesAlongLine(
  lineIndex: LineIndex,
  places: Place[],
  triggerRadiusM: number,
): PlaceAlongLine[] {
  return places
    .filter((place) => place.status === 'published')
    .flatMap((place) => {
      const pass = findStopPass(lineIndex, place, triggerRadiusM);
      return pass
        ? { place, pass, isWithinTriggerRadius: pass.distanceToLineM <= triggerRadiusM }
        : [];
    })
    .sort((first, second) => first.pass.distanceAlongM - second.pass.distanceAlongM);
}

/** The cells of the line's corridor, which are far fewer than those of its bounding box. */
export function listCorridorCellIds(
  line: LatLon[],
  placeService: Pick<PlaceService, 'getCellIds'>,
): CellId[] {
  const cellIds = mapConsecutivePairs(line, sampleSegment)
    .flat()
    .filter((point) => isWithinBounds(point, POLAND_BOUNDS))
    .flatMap((point) =>
      placeService.getCellIds(createBounds([point], MAX_DISTANCE_TO_LINE_M + SAMPLE_SPACING_M)),
    );
  return [...new Set(cellIds)];
}

function sampleSegment(start: LatLon, end: LatLon): LatLon[] {
  const sampleCount = Math.ceil(measureDistanceM(start, end) / SAMPLE_SPACING_M);
  return Array.from({ length: sampleCount }, (_, index) =>
    interpolatePoint(start, end, index / sampleCount),
  );
}
