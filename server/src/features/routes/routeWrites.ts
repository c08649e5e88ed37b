import { isDeepStrictEqual } from 'node:util';
import { getTimestamp, type Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import type { CreateResult } from '../../http/createResult.ts';
import { getNextUpdatedAt } from '../../recordVersion.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import { assertMayCurate, getVisibleRoute, isRouteVisibleTo } from './routeAccess.ts';
import { resolveRouteContent, type RouteContentDependencies } from './routeContent.ts';
import type { RouteRecord, RouteRepository } from './routes.repository.ts';
import type { CreateRouteRequest, UpdateRouteRequest } from './routes.schema.ts';

export interface RouteDependencies extends RouteContentDependencies {
  routeRepository: RouteRepository;
  clock: Clock;
}

/** Inserts a route unless an earlier request did. An import by the operator has author=null. */
export async function saveNewRoute(
  request: CreateRouteRequest,
  author: Profile | null,
  dependencies: RouteDependencies,
): Promise<CreateResult<RouteRecord>> {
  const { routeRepository, clock } = dependencies;
  const { id, isCurated = false, sourceRouteId = null } = request;
  const ownerId = author?.id ?? null;
  const storedRoute = await routeRepository.findById(id);
  if (storedRoute?.ownerId === ownerId) return { record: storedRoute, isCreated: false };
  if (storedRoute) throw new ApiError('id_conflict', `id=${id} belongs to another route`);
  await assertNotDeleted(id, routeRepository);

  const baseRoute = await findSourceRoute(request, author, routeRepository);
  const content = await resolveRouteContent(
    { fields: request, baseRoute, authorId: ownerId },
    dependencies,
  );
  const createdAt = getTimestamp(clock);
  const record = {
    ...content,
    id,
    ownerId,
    isCurated,
    sourceRouteId,
    shareToken: null,
    hasRevokedLink: false,
    createdAt,
    updatedAt: createdAt,
  };
  const isCreated = await routeRepository.insertRoute(record);
  return isCreated ? { record, isCreated } : saveNewRoute(request, author, dependencies);
}

export async function saveRouteEdit(
  request: UpdateRouteRequest & { id: string },
  author: Profile,
  dependencies: RouteDependencies,
): Promise<RouteRecord> {
  const { routeRepository, clock } = dependencies;
  await assertNotDeleted(request.id, routeRepository);
  const storedRoute = await getVisibleRoute(routeRepository, request.id, author);
  assertMayCurate(storedRoute, author);
  assertMayCurate(request, author);

  const draft = { fields: request, baseRoute: storedRoute, authorId: author.id };
  const { isCurated = storedRoute.isCurated } = request;
  const route = {
    ...storedRoute,
    ...(await resolveRouteContent(draft, dependencies)),
    isCurated,
    // A withdrawn route goes to the curator who withdraws it.
    ownerId: isCurated ? storedRoute.ownerId : author.id,
  };
  // This is also what a retry after a lost response looks like, so it is no conflict.
  if (isDeepStrictEqual(route, storedRoute)) return storedRoute;
  assertCurrentVersion(request, storedRoute);

  route.updatedAt = getNextUpdatedAt(storedRoute, clock);
  const isUpdated = await routeRepository.updateRoute(route, storedRoute.updatedAt);
  if (!isUpdated) return saveRouteEdit(request, author, dependencies);
  if (storedRoute.isCurated && !isCurated) {
    await routeRepository.clearShareToken(route.id);
    route.shareToken = null;
  }
  return route;
}

/** A copy made offline is still saved after its source was deleted or its link revoked. */
async function findSourceRoute(
  { sourceRouteId, sourceShareToken }: CreateRouteRequest,
  author: Profile | null,
  routeRepository: RouteRepository,
): Promise<RouteRecord | null> {
  const route = sourceRouteId ? await routeRepository.findById(sourceRouteId) : null;
  if (!route) return null;
  return hasShareLink(route, sourceShareToken) || isRouteVisibleTo(route, author) ? route : null;
}

/** Others learn a route's id only from its link, so the id is proof until a link is revoked. */
function hasShareLink(route: RouteRecord, shareToken: string | null | undefined): boolean {
  return route.shareToken !== null && (route.shareToken === shareToken || !route.hasRevokedLink);
}

async function assertNotDeleted(id: string, routeRepository: RouteRepository): Promise<void> {
  if (await routeRepository.isDeleted(id)) {
    throw new ApiError('record_deleted', `The route with id=${id} was deleted`);
  }
}

function assertCurrentVersion({ updatedAt }: UpdateRouteRequest, storedRoute: RouteRecord): void {
  if (updatedAt === undefined || Date.parse(updatedAt) === Date.parse(storedRoute.updatedAt))
    return;
  throw new ApiError(
    'route_conflict',
    `Expected updatedAt=${storedRoute.updatedAt}, got ${updatedAt}`,
  );
}
