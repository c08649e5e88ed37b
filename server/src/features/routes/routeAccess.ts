import { ApiError } from '../../http/errors.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import type { RouteRecord, RouteRepository } from './routes.repository.ts';
import type { Route } from './routes.schema.ts';
import { listStops, type PlacesById } from './routeStops.ts';

export function isRouteVisibleTo(route: RouteRecord, caller: Profile | null): boolean {
  return route.isCurated || route.ownerId === caller?.id;
}

export async function getVisibleRoute(
  routeRepository: RouteRepository,
  id: string,
  caller: Profile | null,
): Promise<RouteRecord> {
  const route = await routeRepository.findById(id);
  if (route && isRouteVisibleTo(route, caller)) return route;
  throw new ApiError('not_found', `No route with id=${id}`);
}

/** Only a curator may create, change or delete a route with isCurated=true. */
export function assertMayCurate({ isCurated }: { isCurated?: boolean }, caller: Profile): void {
  if (isCurated && caller.role !== 'curator') {
    throw new ApiError('forbidden', 'Writing a route with isCurated=true requires role=curator');
  }
}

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
    sourceRouteId: route.sourceRouteId,
    shareToken: isEditor ? route.shareToken : null,
    updatedAt: route.updatedAt,
  };
}
