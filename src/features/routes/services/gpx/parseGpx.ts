import type { LatLon } from '@/platform';
import { GpxError } from './GpxError';
import {
  getAttribute,
  getChildren,
  getChildText,
  parseGpxElement,
  type XmlElement,
} from './gpxXml';

export const MAX_GPX_SIZE_BYTES = 15 * 1024 * 1024;

export interface GpxPoint extends LatLon {
  elevationM: number | null;
  /** Milliseconds since the Unix epoch. */
  timeMs: number | null;
}

interface GpxTrack {
  /** The track's name, else the document's. */
  name: string | null;
  /** At least one segment, each with at least one point. */
  segments: GpxPoint[][];
}

export interface GpxDocument {
  /** The file's tracks, or its routes when it has no track point. Never empty. */
  tracks: GpxTrack[];
  /** Includes the out-of-range points that `tracks` omits. */
  pointCount: number;
}

interface LineElement {
  name: string | null;
  segments: XmlElement[][];
}

export function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) {
    throw new GpxError('fileTooLarge', `sizeBytes=${sizeBytes} exceeds the GPX limit of 15 MB`);
  }
}

/**
 * Reads GPX 1.0 or 1.1. Throws only `GpxError`. With `isGeometryOnly`, elevations and times are
 * null, which saves about half of the time and memory.
 */
export function parseGpx(bytes: Uint8Array, { isGeometryOnly = false } = {}): GpxDocument {
  assertGpxSize(bytes.byteLength);
  const gpxElement = parseGpxElement(bytes, isGeometryOnly ? ['trkpt', 'rtept'] : ['extensions']);
  const documentName = readName(getChildren(gpxElement, 'metadata')[0] ?? gpxElement);
  const lineElements = listLineElements(gpxElement);
  const tracks = lineElements
    .map(({ name, segments }) => ({
      name: name ?? documentName,
      segments: segments.flatMap(readSegments),
    }))
    .filter(({ segments }) => segments.length > 0);
  if (tracks.length === 0) {
    throw new GpxError('noLine', 'No line in the file: it has no track points or route points');
  }
  return { tracks, pointCount: countPoints(lineElements) };
}

function listLineElements(gpxElement: XmlElement): LineElement[] {
  const tracks = getChildren(gpxElement, 'trk').map((track) => ({
    name: readName(track),
    segments: getChildren(track, 'trkseg').map((segment) => getChildren(segment, 'trkpt')),
  }));
  if (countPoints(tracks) > 0) return tracks;
  return getChildren(gpxElement, 'rte').map((route) => ({
    name: readName(route),
    segments: [getChildren(route, 'rtept')],
  }));
}

function countPoints(lineElements: LineElement[]): number {
  return lineElements
    .flatMap(({ segments }) => segments)
    .reduce((count, segment) => count + segment.length, 0);
}

function readName(element: XmlElement): string | null {
  return getChildText(element, 'name').replace(/\s+/g, ' ').trim().normalize() || null;
}

/** Some recorders mark a pause with an out-of-range point, so such a point splits the segment. */
function readSegments(pointElements: XmlElement[]): GpxPoint[][] {
  const segments: GpxPoint[][] = [[]];
  for (const point of pointElements.map(readPoint)) {
    if (Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180) segments.at(-1)?.push(point);
    else segments.push([]);
  }
  return segments.filter((segment) => segment.length > 0);
}

function readPoint(element: XmlElement): GpxPoint {
  return {
    lat: readCoordinate(element, 'lat'),
    lon: readCoordinate(element, 'lon'),
    elevationM: parseDecimal(getChildText(element, 'ele')),
    timeMs: parseTimeMs(getChildText(element, 'time')),
  };
}

function readCoordinate(element: XmlElement, name: 'lat' | 'lon'): number {
  const text = getAttribute(element, name);
  const coordinate = parseDecimal(text);
  if (coordinate === null) {
    throw new GpxError(
      'invalidCoordinates',
      `Expected a decimal number, received ${name}="${text}"`,
    );
  }
  return coordinate;
}

function parseDecimal(text: string): number | null {
  const value = Number(text);
  return text !== '' && Number.isFinite(value) ? value : null;
}

/** GPX times are in UTC, but Date.parse reads a time without an offset as local. */
function parseTimeMs(text: string): number | null {
  const timeMs = Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text);
  return Number.isNaN(timeMs) ? null : timeMs;
}
