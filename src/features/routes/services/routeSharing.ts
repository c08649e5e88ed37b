import { ApiError, hasErrorCode, zRoute, zRouteShare, type Route } from '@/shared/api';
import { selectRoute, selectSharedRoute } from '../store/routeStore';
import type { RouteSharing } from '../types';
import { CURATED_COLLECTION, SHARED_COLLECTION } from './route.repository';
import { requireAccountId, type RouteContext } from './routeContext';
import { createSyncedRecord, hasLocalChanges } from './routeRecord';
import { putRoute } from './routeRequests';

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

    publishRoute: (routeId, texts) =>
      changeCuration(context, routeId, { ...texts, isCurated: true }),

    withdrawRoute: (routeId) => changeCuration(context, routeId, { isCurated: false }),
  };
}

async function refreshSharedRoute(context: RouteContext, shareToken: string): Promise<void> {
  try {
    const path = `/shared/${encodeURIComponent(shareToken)}`;
    const route = await context.apiClient.fetchJson({ path }, zRoute);
    await storeRoute(context, SHARED_COLLECTION, { ...route, shareToken });
  } catch (error) {
    const storedRoute = selectSharedRoute(context.store.getState(), shareToken);
    if (storedRoute && isInvalidLinkError(error)) {
      // Only the token is removed, because a running tour may still follow the route.
      await storeRoute(context, SHARED_COLLECTION, { ...storedRoute, shareToken: null });
    }
    throw error;
  }
}

async function changeCuration(
  context: RouteContext,
  routeId: string,
  changes: Partial<Route>,
): Promise<void> {
  const accountId = requireAccountId(context);
  await sendLocalChanges(context, routeId);
  const route = selectRoute(context.store.getState(), routeId);
  if (!route) throw new ApiError({ code: 'not_found' });

  const savedRoute = await putRoute(context.apiClient, { ...route, ...changes }, route.updatedAt);
  const previousCollection = savedRoute.isCurated ? accountId : CURATED_COLLECTION;
  await storeRoute(context, savedRoute.isCurated ? CURATED_COLLECTION : accountId, savedRoute);
  await context.repository.updateRecord(previousCollection, routeId, () => undefined);
}

/** Other people must get the version that the user sees. */
async function sendLocalChanges(context: RouteContext, routeId: string): Promise<void> {
  const records = await context.repository.loadRecords(requireAccountId(context));
  if (!hasLocalChanges(records.get(routeId))) return;
  await context.syncQueue.retryItem(routeId);
  const attempt = await context.syncQueue.awaitAttempt(routeId);
  if (attempt.status === 'failed') throw attempt.error;
  if (attempt.status === 'waiting') throw new ApiError({ code: 'network_unreachable' });
}

async function storeRoute(
  { repository }: RouteContext,
  collection: string,
  route: Route,
): Promise<void> {
  await repository.updateRecord(collection, route.id, () => createSyncedRecord(route));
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
