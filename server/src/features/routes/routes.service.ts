import type { Page } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';
import type { CreateResult } from '../../http/createResult.ts';
import { readPageByCreation } from '../../http/pagination.ts';
import { createToken } from '../../tokens.ts';
import type { Profile } from '../accounts/accounts.schema.ts';
import { presentRoute } from './presentRoute.ts';
import { assertMayCurate, getVisibleRoute } from './routeAccess.ts';
import type { RouteRecord } from './routes.repository.ts';
import type { CreateRouteRequest, Route, UpdateRouteRequest } from './routes.schema.ts';
import { saveNewRoute, saveRouteEdit, type RouteDependencies } from './routeWrites.ts';

export interface RouteService {
  listRoutes(caller: Profile | null, cursor: string | undefined): Promise<Page<Route>>;
  getRoute(id: string, caller: Profile | null): Promise<Route>;
  findSharedRoute(shareToken: string): Promise<Route | null>;
  createRoute(request: CreateRouteRequest, caller: Profile): Promise<CreateResult<Route>>;
  /** For the operator. Leaves a route alone that exists, or that a curator has deleted. */
  importCuratedRoute(request: CreateRouteRequest): Promise<void>;
  updateRoute(id: string, request: UpdateRouteRequest, caller: Profile): Promise<Route>;
  deleteRoute(id: string, caller: Profile): Promise<void>;
  /** Returns the share link, which stays the same until it is revoked. */
  shareRoute(id: string, caller: Profile): Promise<{ shareToken: string; url: string }>;
  revokeShareLink(id: string, caller: Profile): Promise<void>;
}

const PAGE_SIZE = 50;

export function createRouteService(
  dependencies: RouteDependencies & { publicBaseUrl: string },
): RouteService {
  const { routeRepository, findPlacesByIds, publicBaseUrl } = dependencies;

  async function toResponse(route: RouteRecord, caller: Profile | null): Promise<Route> {
    return presentRoute(route, await findPlacesByIds(route.stopIds), caller);
  }

  return {
    async listRoutes(caller, cursor) {
      const { items, nextCursor } = await readPageByCreation(cursor, PAGE_SIZE, (after, limit) =>
        routeRepository.listCuratedAndOwn(caller?.id ?? null, after, limit),
      );
      const placesById = await findPlacesByIds(items.flatMap((route) => route.stopIds));
      return { items: items.map((route) => presentRoute(route, placesById, caller)), nextCursor };
    },
    async getRoute(id, caller) {
      return toResponse(await getVisibleRoute(routeRepository, id, caller), caller);
    },
    async findSharedRoute(shareToken) {
      const route = await routeRepository.findByShareToken(shareToken);
      return route && toResponse(route, null);
    },
    async createRoute(request, caller) {
      assertMayCurate(request, caller);
      const { record, isCreated } = await saveNewRoute(request, caller, dependencies);
      return { record: await toResponse(record, caller), isCreated };
    },
    async importCuratedRoute(request) {
      if (await routeRepository.findById(request.id)) return;
      if (await routeRepository.isDeleted(request.id)) return;
      await saveNewRoute({ ...request, isCurated: true }, null, dependencies);
    },
    async updateRoute(id, request, caller) {
      return toResponse(await saveRouteEdit({ ...request, id }, caller, dependencies), caller);
    },
    async deleteRoute(id, caller) {
      if (await routeRepository.isDeleted(id)) return;
      assertMayCurate(await getVisibleRoute(routeRepository, id, caller), caller);
      await routeRepository.deleteById(id);
    },
    async shareRoute(id, caller) {
      await getVisibleRoute(routeRepository, id, caller);
      const shareToken = await routeRepository.ensureShareToken(id, createToken());
      if (!shareToken) throw new ApiError('not_found', `The route with id=${id} was deleted`);
      return { shareToken, url: `${publicBaseUrl}/links/routes/${shareToken}` };
    },
    async revokeShareLink(id, caller) {
      assertMayCurate(await getVisibleRoute(routeRepository, id, caller), caller);
      await routeRepository.clearShareToken(id);
    },
  };
}
