import type { Place, Route, RouteStop } from '@/shared/api';

export function toRouteStop(place: Place): RouteStop {
  const { id, name, language, category, lat, lon, photoPath, audioDurationS } = place;
  const translations = Object.fromEntries(
    Object.entries(place.translations).map(([key, text]) => [key, { name: text.name }]),
  );
  return {
    id,
    name,
    language,
    translations,
    category,
    lat,
    lon,
    photoPath,
    audioDurationS,
    isAvailable: true,
  };
}

/** An unsaved copy. Saving sets its owner. */
export function createRouteCopy(source: Route, id: string): Route {
  return { ...source, id, isCurated: false, sourceRouteId: source.id, shareToken: null };
}
