import type { LatLon } from '@/platform';
import type { Language, Route } from '@/shared/api';
import { measureDistanceM } from '@/shared/geo';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { foldText } from '@/shared/utils/text';

/** Keeps the routes whose texts or stop names contain every word of `query`, in either language. */
export function filterRoutes(routes: Route[], query: string): Route[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return routes;
  return routes.filter((route) => {
    const texts = [route, ...Object.values(route.translations)].flatMap(({ name, description }) => [
      name,
      description,
    ]);
    const stopNames = route.stops
      .flatMap((stop) => [stop, ...Object.values(stop.translations)])
      .map(({ name }) => name);
    const searchText = foldText([...texts, ...stopNames].join(' '));
    return words.every((word) => searchText.includes(word));
  });
}

/** Nearest start first, or by name while the user's position is unknown. */
export function sortCuratedRoutes(
  routes: Route[],
  position: LatLon | null,
  language: Language,
): Route[] {
  return routes
    .map((route) => ({
      route,
      name: getLocalizedName(route, language),
      distanceM: position && route.stops[0] ? measureDistanceM(position, route.stops[0]) : 0,
    }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM || first.name.localeCompare(second.name, language),
    )
    .map(({ route }) => route);
}
