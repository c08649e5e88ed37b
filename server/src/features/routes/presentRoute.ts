import type { Profile } from '../accounts/accounts.schema.ts';
import type { RouteRecord } from './routes.repository.ts';
import type { Route } from './routes.schema.ts';
import { listStops, type PlacesById } from './routeStops.ts';

/** Returns the response for a caller who may see the route. A share link has caller=null. */
export function presentRoute(
  route: RouteRecord,
  placesById: PlacesById,
  caller: Profile | null,
): Route {
  const { startLeg, legs, endLeg, isCurated } = route;
  const isEditor = isCurated ? caller?.role === 'curator' : route.ownerId === caller?.id;
  return {
    id: route.id,
    ownerId: isEditor && !isCurated ? route.ownerId : null,
    isCurated,
    name: route.name,
    description: route.description,
    language: route.language,
    translations: route.translations,
    mode: route.mode,
    stopIds: route.stopIds,
    stops: listStops(route, placesById),
    legs,
    startLeg,
    endLeg,
    distanceM: [startLeg, ...legs, endLeg].reduce((sum, leg) => sum + (leg?.distanceM ?? 0), 0),
    coverPath: route.coverPath,
    coverCredit: route.coverCredit,
    sourceRouteId: isEditor ? route.sourceRouteId : null,
    shareToken: isEditor ? route.shareToken : null,
    updatedAt: route.updatedAt,
  };
}
