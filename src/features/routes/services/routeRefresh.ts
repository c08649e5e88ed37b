import { selectAccountId, zRouteList, type Route } from '@/shared/api';
import { logUnexpectedError } from '@/shared/utils/errors';
import { CURATED_COLLECTION } from './route.repository';
import type { RouteContext } from './routeContext';
import { createSyncedRecord, hasLocalChanges } from './routeRecord';

export async function refreshRoutes(context: RouteContext): Promise<void> {
  const { apiClient, sessionStore } = context;
  const session = sessionStore.getState();
  // With an expired session the list omits the account's routes, which are not deleted.
  const accountId = session.sessionToken === null ? null : selectAccountId(session);
  const mergeCuratedRoutes = await prepareMerge(context, CURATED_COLLECTION);
  const mergeOwnRoutes = accountId === null ? null : await prepareMerge(context, accountId);

  const routes = await apiClient
    .bindSessionToken(session.sessionToken)
    .fetchAllPages({ path: '/routes' }, zRouteList);

  await mergeCuratedRoutes(routes.filter((route) => route.isCurated));
  if (accountId === selectAccountId(sessionStore.getState())) {
    await mergeOwnRoutes?.(routes.filter((route) => !route.isCurated));
  }
}

/** A failed request is expected here: the stored routes stay, and the Routes screen tries again. */
export function refreshRoutesInBackground(context: RouteContext): void {
  refreshRoutes(context).catch((error: unknown) => {
    logUnexpectedError('Refreshing routes', error);
  });
}

/** The returned merge skips records changed after this call, for which the list may be stale. */
async function prepareMerge(
  { repository }: RouteContext,
  collection: string,
): Promise<(routes: Route[]) => Promise<void>> {
  const snapshot = await repository.loadRecords(collection);
  return async function mergeRoutes(routes) {
    const serverRecords = new Map(routes.map((route) => [route.id, createSyncedRecord(route)]));
    const routeIds = new Set([...serverRecords.keys(), ...snapshot.keys()]);
    await Promise.all(
      [...routeIds].map((routeId) =>
        repository.updateRecord(collection, routeId, (record) =>
          record !== snapshot.get(routeId) || hasLocalChanges(record)
            ? record
            : serverRecords.get(routeId),
        ),
      ),
    );
  };
}
