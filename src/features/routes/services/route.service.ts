import { selectAccountId, type Route } from '@/shared/api';
import { logRejection } from '@/shared/utils/errors';
import { createRouteStore, selectRoute } from '../store/routeStore';
import type { RouteService } from '../types';
import { createRouteRepository, CURATED_COLLECTION, SHARED_COLLECTION } from './route.repository';
import type { RouteDependencies } from './routeContext';
import { createRouteCuration } from './routeCuration';
import { getVisibleRoute } from './routeRecord';
import { refreshRoutes, refreshRoutesInBackground } from './routeRefresh';
import { createRouteSharing } from './routeSharing';
import { createRouteSyncHandler } from './routeSyncHandler';
import { createRouteWriter, enqueueUnqueuedChanges } from './routeWriter';

export function createRouteService(dependencies: RouteDependencies): RouteService {
  const { adapters, sessionStore, syncQueue } = dependencies;
  const store = createRouteStore();
  const repository = createRouteRepository(adapters.fileStore, updateStore);
  const context = { ...dependencies, store, repository };

  const syncHandler = createRouteSyncHandler(context);
  syncQueue.registerHandler('saveRoute', syncHandler);
  syncQueue.registerHandler('deleteRoute', syncHandler);

  function listRoutes(collection: string | null): Route[] {
    if (collection === null) return [];
    return repository
      .listLoadedRecords(collection)
      .flatMap((record) => getVisibleRoute(record) ?? [])
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  }

  function updateStore(): void {
    store.setState({
      curatedRoutes: listRoutes(CURATED_COLLECTION),
      sharedRoutes: listRoutes(SHARED_COLLECTION),
      ownRoutes: listRoutes(selectAccountId(sessionStore.getState())),
    });
  }

  async function restoreOwnRoutes(): Promise<void> {
    const accountId = selectAccountId(sessionStore.getState());
    if (accountId !== null) await enqueueUnqueuedChanges(context, accountId);
    updateStore();
    refreshRoutesInBackground(context);
  }

  return {
    ...createRouteWriter(context),
    ...createRouteSharing(context),
    ...createRouteCuration(context),
    store,

    async restoreState() {
      await repository.loadRecords(CURATED_COLLECTION);
      await repository.loadRecords(SHARED_COLLECTION);
      sessionStore.subscribe((session, previousSession) => {
        if (selectAccountId(session) === selectAccountId(previousSession)) return;
        updateStore();
        logRejection('Restoring own routes', restoreOwnRoutes());
      });
      await restoreOwnRoutes();
    },

    refreshRoutes: () => refreshRoutes(context),

    findRoute: (routeId) => selectRoute(store.getState(), routeId),

    deleteAccountData: (accountId) => repository.deleteCollection(accountId),
  };
}
