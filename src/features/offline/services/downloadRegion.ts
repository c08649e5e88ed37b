import type { BoundingBox, LatLon } from '@/platform';
import {
  createBounds,
  decodePolyline,
  interpolatePoint,
  isWithinBounds,
  measureDistanceM,
  simplifyLine,
} from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';
import type { DownloadSource } from '../types';
import { snapToAreaGrid } from './downloadSource';

const LINE_PLACE_MARGIN_M = 20_000;
const LINE_MAP_MARGIN_M = 2000;
const AREA_HALF_SIDE_M = 10_000;
const START_MARGIN_M = 500;
/** One box around a long diagonal line would cover far more than its corridor. */
const SECTION_LENGTH_M = 15_000;
const LINE_TOLERANCE_M = 50;

/** The ground that a download covers. */
export interface DownloadRegion {
  /** Where places must be cached before the tour starts. */
  startBounds: BoundingBox[];
  placeBounds: BoundingBox[];
  mapBounds: BoundingBox[];
  /** From the line or the area's centre. Null for a point outside the region. */
  measureOffsetM(point: LatLon): number | null;
}

export function getAreaBounds(center: LatLon): BoundingBox {
  return createBounds([center], AREA_HALF_SIDE_M);
}

/** The points after `from` up to `to`, at most `SECTION_LENGTH_M` apart. */
function subdivideSegment(from: LatLon, to: LatLon): LatLon[] {
  const stepCount = Math.ceil(measureDistanceM(from, to) / SECTION_LENGTH_M);
  return Array.from({ length: stepCount }, (_, index) =>
    interpolatePoint(from, to, (index + 1) / stepCount),
  );
}

function splitIntoSections([firstPoint, ...otherPoints]: LatLon[]): LatLon[][] {
  if (!firstPoint) return [];
  let section = [firstPoint];
  let sectionLengthM = 0;
  let previousPoint = firstPoint;
  const sections = [section];
  for (const vertex of otherPoints) {
    for (const point of subdivideSegment(previousPoint, vertex)) {
      const stepM = measureDistanceM(previousPoint, point);
      if (section.length > 1 && sectionLengthM + stepM > SECTION_LENGTH_M) {
        section = [previousPoint];
        sectionLengthM = 0;
        sections.push(section);
      }
      section.push(point);
      sectionLengthM += stepM;
      previousPoint = point;
    }
  }
  return sections;
}

function createLineRegion(polyline: string, stops: LatLon[]): DownloadRegion {
  const line = simplifyLine(decodePolyline(polyline), LINE_TOLERANCE_M);
  const lineIndex = createLineIndex(line);
  const sections = splitIntoSections(line);
  const placeMarginM = LINE_PLACE_MARGIN_M + LINE_TOLERANCE_M;
  return {
    startBounds: [...line.slice(0, 1), ...stops].map((point) =>
      createBounds([point], START_MARGIN_M),
    ),
    placeBounds: sections.map((section) => createBounds(section, placeMarginM)),
    mapBounds: sections.map((section) => createBounds(section, LINE_MAP_MARGIN_M)),
    measureOffsetM: (point) =>
      lineIndex.findClosestPass(point, placeMarginM)?.distanceToLineM ?? null,
  };
}

export function createDownloadRegion(source: DownloadSource): DownloadRegion {
  if (source.kind === 'line') return createLineRegion(source.polyline, source.stops);
  const { kind, center } = source;
  const bounds = getAreaBounds(center);
  return {
    startBounds: [createBounds([center], START_MARGIN_M)],
    placeBounds: [bounds],
    mapBounds: kind === 'area' ? [getAreaBounds(snapToAreaGrid(center))] : [],
    measureOffsetM: (point) =>
      isWithinBounds(point, bounds) ? measureDistanceM(center, point) : null,
  };
}
