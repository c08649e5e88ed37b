import { ApiError } from '../../http/errors.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import type { RouteRecord, RouteRepository } from './routes.repository.ts';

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
