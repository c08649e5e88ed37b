import type { RouteRecord, RouteRepository } from '../../src/features/routes/routes.repository.ts';
import { deleteMatching, listOldestFirst } from './collections.ts';

type RoutePredicate = (route: RouteRecord) => boolean;

export function createInMemoryRouteRepository(): RouteRepository {
  const routesById = new Map<string, RouteRecord>();
  const deletedIds = new Set<string>();

  function filterRoutes(isMatch: RoutePredicate): RouteRecord[] {
    return [...routesById.values()].filter(isMatch);
  }

  function updateMatching(isMatch: RoutePredicate, changes: Partial<RouteRecord>): void {
    for (const route of filterRoutes(isMatch)) routesById.set(route.id, { ...route, ...changes });
  }

  function revokeLinks(isMatch: RoutePredicate): void {
    updateMatching(isMatch, { shareToken: null, hasRevokedLink: true });
  }

  return {
    async insertRoute(route) {
      if (routesById.has(route.id) || deletedIds.has(route.id)) return false;
      routesById.set(route.id, route);
      return true;
    },
    async updateRoute(route, expectedUpdatedAt) {
      const storedRoute = routesById.get(route.id);
      if (storedRoute?.updatedAt !== expectedUpdatedAt) return false;
      const { shareToken, hasRevokedLink } = storedRoute;
      routesById.set(route.id, { ...route, shareToken, hasRevokedLink });
      return true;
    },
    async deleteById(id) {
      if (routesById.delete(id)) deletedIds.add(id);
    },
    isDeleted: async (id) => deletedIds.has(id),
    async eraseOwner(ownerId) {
      updateMatching((route) => route.ownerId === ownerId && route.isCurated, { ownerId: null });
      deleteMatching(routesById, (route) => route.ownerId === ownerId);
    },
    findById: async (id) => routesById.get(id) ?? null,
    findByShareToken: async (shareToken) =>
      filterRoutes((route) => route.shareToken === shareToken)[0] ?? null,
    async listCuratedAndOwn(ownerId, after, limit) {
      const routes = filterRoutes((route) => route.isCurated || route.ownerId === ownerId);
      return listOldestFirst(routes, after, limit);
    },
    async ensureShareToken(id, newToken) {
      updateMatching((route) => route.id === id && !route.shareToken, { shareToken: newToken });
      return routesById.get(id)?.shareToken ?? null;
    },
    async clearShareToken(id) {
      revokeLinks((route) => route.id === id);
    },
    async clearShareTokensOfOwner(ownerId) {
      revokeLinks((route) => route.ownerId === ownerId && !route.isCurated);
    },
    hasReadableRouteWithCover: async (coverPath, readerId) =>
      filterRoutes((route) => route.coverPath === coverPath).some(
        (route) => route.isCurated || route.shareToken !== null || route.ownerId === readerId,
      ),
    async findReferencedCoverPaths(paths) {
      const coverPaths = new Set([...routesById.values()].map((route) => route.coverPath));
      return paths.filter((path) => coverPaths.has(path));
    },
  };
}
