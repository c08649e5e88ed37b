import { ApiError, type Route } from '@/shared/api';
import { selectRoute } from '../store/routeStore';
import type { RouteCuration } from '../types';
import { CURATED_COLLECTION } from './route.repository';
import { requireAccountId, type RouteContext } from './routeContext';
import { putRoute } from './routeRequests';
import { sendLocalChanges, storeSyncedRoute } from './syncedRoute';

export function createRouteCuration(context: RouteContext): RouteCuration {
  return {
    publishRoute: (routeId, texts) =>
      changeCuration(context, routeId, { ...texts, isCurated: true }),

    withdrawRoute: (routeId) => changeCuration(context, routeId, { isCurated: false }),
  };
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
  await storeSyncedRoute(
    context,
    savedRoute.isCurated ? CURATED_COLLECTION : accountId,
    savedRoute,
  );
  await context.repository.updateRecord(previousCollection, routeId, () => undefined);
}
