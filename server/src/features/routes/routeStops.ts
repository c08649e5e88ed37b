import { decodePolyline } from '../../geo/polyline.ts';
import { ApiError } from '../../http/errors.ts';
import type { Place } from '../places/places.schema.ts';
import type { RouteContent } from './routes.repository.ts';
import type { RouteStop } from './routes.schema.ts';

export type PlacesById = Map<string, Place>;

const MIN_STOP_COUNT = 2;
const MAX_STOP_COUNT = 50;

export function assertStopCount(stopIds: string[]): void {
  const distinctStopCount = new Set(stopIds).size;
  if (stopIds.length > MAX_STOP_COUNT) {
    throw new ApiError(
      'too_many_stops',
      `Expected at most ${MAX_STOP_COUNT} stops, got ${stopIds.length}`,
    );
  }
  if (distinctStopCount < MIN_STOP_COUNT) {
    throw new ApiError(
      'too_few_stops',
      `Expected at least ${MIN_STOP_COUNT} stops, got ${distinctStopCount}`,
    );
  }
}

/** Returns the stops of a stored route. */
export function listStops(route: RouteContent, placesById: PlacesById): RouteStop[] {
  return route.stopIds.map((id, index) => {
    const place = placesById.get(id);
    return place ? toStop(place) : createErasedStop(route, id, index);
  });
}

/** Returns the stops to save. An unpublished place may stay in a route but cannot be added to one. */
export function resolveStops(
  stopIds: string[],
  baseRoute: RouteContent | null,
  placesById: PlacesById,
): RouteStop[] {
  const baseStops = baseRoute ? listStops(baseRoute, placesById) : [];
  return stopIds.map((id) => {
    const place = placesById.get(id);
    const stop =
      place?.status === 'published'
        ? toStop(place)
        : baseStops.find((baseStop) => baseStop.id === id);
    if (stop) return stop;
    throw new ApiError('stop_unavailable', `placeId=${id} is not a published place`, {
      placeId: id,
    });
  });
}

function toStop(place: Place): RouteStop {
  const { id, name, language, category, lat, lon } = place;
  const isAvailable = place.status === 'published';
  return {
    id,
    name,
    language,
    translations: Object.fromEntries(
      Object.entries(place.translations).map(([key, text]) => [key, { name: text.name }]),
    ),
    category,
    lat,
    lon,
    photoPath: isAvailable ? place.photoPath : null,
    audioDurationS: isAvailable ? place.audioDurationS : null,
    isAvailable,
  };
}

/** An unpublished place is erased with its creator's account. Only the route's line remains. */
function createErasedStop({ legs, language }: RouteContent, id: string, index: number): RouteStop {
  const isLastStop = index === legs.length;
  const points = decodePolyline(legs.at(isLastStop ? -1 : index)?.polyline ?? '');
  const position = points.at(isLastStop ? -1 : 0);
  if (!position) throw new Error(`The route has no leg at stop index=${index}`);
  return {
    id,
    name: '',
    language,
    translations: {},
    category: 'other',
    ...position,
    photoPath: null,
    audioDurationS: null,
    isAvailable: false,
  };
}
