import { decodeRouteLine } from '@/features/routes';
import type { LatLon } from '@/platform';
import type { Route } from '@/shared/api';
import { encodePolyline } from '@/shared/geo';
import type { DownloadSource, DownloadTarget } from '../types';

const AREA_GRID_STEPS_PER_DEGREE = 50;

/** Rides that start within about a kilometre of each other share one download. */
export function snapToAreaGrid({ lat, lon }: LatLon): LatLon {
  return {
    lat: Math.round(lat * AREA_GRID_STEPS_PER_DEGREE) / AREA_GRID_STEPS_PER_DEGREE,
    lon: Math.round(lon * AREA_GRID_STEPS_PER_DEGREE) / AREA_GRID_STEPS_PER_DEGREE,
  };
}

export function getAreaDownloadId(kind: 'area' | 'lookAhead', center: LatLon): string {
  const { lat, lon } = snapToAreaGrid(center);
  return `${kind}-${lat}-${lon}`;
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (Math.imul(hash, 131) + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16);
}

export function getDownloadId(target: DownloadTarget): string {
  switch (target.kind) {
    case 'route':
      return `route-${target.route.id}`;
    case 'line':
      return `line-${hashText(target.line.polyline)}`;
    case 'area':
      return getAreaDownloadId('area', target.center);
  }
}

export function getRouteRevision({ distanceM, stopIds }: Route): string {
  return hashText([distanceM, ...stopIds].join());
}

export function toDownloadSource(target: DownloadTarget): DownloadSource {
  if (target.kind === 'area') {
    return { kind: 'area', center: { lat: target.center.lat, lon: target.center.lon } };
  }
  if (target.kind === 'line') {
    const { name, polyline } = target.line;
    const emptyRoute = {
      routeId: null,
      revision: '',
      translations: {},
      stops: [],
      coverPath: null,
    };
    return { kind: 'line', name, polyline, ...emptyRoute };
  }
  const { route } = target;
  return {
    kind: 'line',
    routeId: route.id,
    revision: getRouteRevision(route),
    name: route.name,
    translations: route.translations,
    polyline: encodePolyline(decodeRouteLine(route)),
    stops: route.stops.map(({ id, lat, lon }) => ({ id, lat, lon })),
    coverPath: route.coverPath,
  };
}
