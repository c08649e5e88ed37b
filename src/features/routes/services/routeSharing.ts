import { hasErrorCode, zRoute, zRouteShare } from '@/shared/api';
import { selectSharedRoute } from '../store/routeStore';
import type { RouteSharing } from '../types';
import { SHARED_COLLECTION } from './route.repository';
import { requireAccountId, type RouteContext } from './routeContext';
import { sendLocalChanges, storeSyncedRoute } from './syncedRoute';

/** True for a revoked link, and for one that was truncated when it was pasted. */
export function isInvalidLinkError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'invalid_request', 'validation_failed');
}

export function createRouteSharing(context: RouteContext): RouteSharing {
  const { apiClient } = context;
  return {
    refreshSharedRoute: (shareToken) => refreshSharedRoute(context, shareToken),

    async shareRoute(routeId) {
      await sendLocalChanges(context, routeId);
      const { shareToken, url } = await apiClient.fetchJson(
        { method: 'POST', path: `/routes/${routeId}/share` },
        zRouteShare,
      );
      await storeShareToken(context, routeId, shareToken);
      return url;
    },

    async revokeShareLink(routeId) {
      await apiClient.sendRequest({ method: 'DELETE', path: `/routes/${routeId}/share` });
      await storeShareToken(context, routeId, null);
    },
  };
}

async function refreshSharedRoute(context: RouteContext, shareToken: string): Promise<void> {
  try {
    const path = `/shared/${encodeURIComponent(shareToken)}`;
    const route = await context.apiClient.fetchJson({ path }, zRoute);
    await storeSyncedRoute(context, SHARED_COLLECTION, { ...route, shareToken });
  } catch (error) {
    const storedRoute = selectSharedRoute(context.store.getState(), shareToken);
    if (storedRoute && isInvalidLinkError(error)) {
      // Only the token is removed, because a running tour may still follow the route.
      await storeSyncedRoute(context, SHARED_COLLECTION, { ...storedRoute, shareToken: null });
    }
    throw error;
  }
}

async function storeShareToken(
  context: RouteContext,
  routeId: string,
  shareToken: string | null,
): Promise<void> {
  await context.repository.updateRecord(requireAccountId(context), routeId, (record) =>
    record?.serverRoute
      ? { ...record, serverRoute: { ...record.serverRoute, shareToken } }
      : record,
  );
}
