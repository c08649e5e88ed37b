import { createStore } from 'zustand/vanilla';
import type { SyncQueue } from '@/features/sync';
import { hasErrorCode, selectAccountId, zPlace, type Place } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { logError } from '@/shared/utils/errors';
import type { OwnPlace, PlaceService, PlaceState } from '../types';
import { suggestAddress } from './addressSuggestion';
import { createCatalog } from './catalog.service';
import { getCellId, getCellIds } from './cellGrid';
import { createClusterService } from './clusters.service';
import { createOwnPlaceCache } from './ownPlaces.service';
import { createPlaceRepository, getPhotoDirectory } from './place.repository';
import { createPlaceIndex } from './placeIndex';
import { createPlaceQueries, selectPendingPlaces } from './placeQueries';
import { createSubmissionService } from './submission.service';

interface PlaceDependencies extends Pick<
  CoreServices,
  'adapters' | 'apiClient' | 'sessionStore' | 'i18n'
> {
  syncQueue: SyncQueue;
}

function mergeOwnPlaces(sentPlaces: Place[], unsentPlaces: OwnPlace[]): OwnPlace[] {
  const sentIds = new Set(sentPlaces.map(({ id }) => id));
  return [
    ...unsentPlaces.filter(({ place }) => !sentIds.has(place.id)),
    ...sentPlaces.map((place) => ({ place, submission: null })),
  ].sort((first, second) => Date.parse(second.place.createdAt) - Date.parse(first.place.createdAt));
}

export function createPlaceService(coreDependencies: PlaceDependencies): PlaceService {
  const { adapters, apiClient, sessionStore, syncQueue } = coreDependencies;
  const store = createStore<PlaceState>(() => ({
    revision: 0,
    hasCachedPlaces: false,
    ownPlaces: [],
  }));
  const incrementRevision = (): void =>
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  const markCacheFilled = (): void => store.setState({ hasCachedPlaces: true });
  const repository = createPlaceRepository(adapters.fileStore);
  const index = createPlaceIndex();
  const dependencies = { ...coreDependencies, repository, index };
  const { savePlace, removePlace, ...catalog } = createCatalog({
    ...dependencies,
    onPlacesChange: incrementRevision,
    onCellFetch: markCacheFilled,
  });
  const ownPlaceCache = createOwnPlaceCache({ ...dependencies, onChange: publishOwnPlaces });
  const submissions = createSubmissionService({
    ...dependencies,
    onPlaceAccepted: ownPlaceCache.savePlace,
  });
  let pendingPlaces: Place[] = [];

  function publishOwnPlaces(): void {
    const ownPlaces = mergeOwnPlaces(ownPlaceCache.listPlaces(), submissions.listUnsentPlaces());
    if (JSON.stringify(ownPlaces) === JSON.stringify(store.getState().ownPlaces)) return;
    pendingPlaces = selectPendingPlaces(ownPlaces);
    store.setState(({ revision }) => ({ ownPlaces, revision: revision + 1 }));
  }

  function findPlace(placeId: string): Place | undefined {
    return (
      catalog.findPlace(placeId) ??
      store.getState().ownPlaces.find(({ place }) => place.id === placeId)?.place
    );
  }

  /** The change is in memory even if its file cannot be written, and the cell is then stale. */
  async function updateCatalog(
    place: Place,
    isPublished = place.status === 'published',
  ): Promise<void> {
    const update = isPublished ? savePlace(place) : removePlace(place);
    await update.catch((error: unknown) => logError(`Caching placeId=${place.id}`, error));
  }

  async function applyPlaceUpdate(place: Place): Promise<void> {
    const accountId = selectAccountId(sessionStore.getState());
    await updateCatalog(place);
    if (accountId && place.createdBy === accountId) await ownPlaceCache.savePlace(accountId, place);
  }

  async function refreshPlace(placeId: string): Promise<Place | null> {
    try {
      const place = await apiClient.fetchJson(
        { path: `/places/${encodeURIComponent(placeId)}` },
        zPlace,
      );
      await applyPlaceUpdate(place);
      return place;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      const cachedPlace = catalog.findPlace(placeId);
      if (cachedPlace) await updateCatalog(cachedPlace, false);
      return null;
    }
  }

  syncQueue.store.subscribe(publishOwnPlaces);

  return {
    ...catalog,
    ...createPlaceQueries(index, () => pendingPlaces),
    ...createClusterService({ ...dependencies, onOverviewFetch: markCacheFilled }),
    store,
    getCellIds,
    findPlace,
    refreshPlace,
    applyPlaceUpdate,
    submitPlace: submissions.submitPlace,
    suggestAddress: (point) =>
      suggestAddress(point, {
        ...dependencies,
        ...catalog,
        findNearestPlace: index.findNearestPlace,
      }),

    async restoreState() {
      const [cellIds, filterKeys] = await Promise.all([
        repository.cells.listKeys(),
        repository.clusters.listKeys(),
        ownPlaceCache.restorePlaces(),
      ]);
      if (cellIds.length + filterKeys.length > 0) markCacheFilled();
    },

    async loadPlace(placeId, point) {
      if (point) await catalog.restoreCells([getCellId(point)]);
      try {
        return findPlace(placeId) ?? (await refreshPlace(placeId));
      } catch {
        await catalog.restoreAllCells();
        return findPlace(placeId) ?? null;
      }
    },

    async refreshOwnPlaces() {
      for (const place of await ownPlaceCache.refreshPlaces()) {
        if (place.status !== 'pending') await updateCatalog(place);
      }
    },

    async deleteAccountData(accountId) {
      await ownPlaceCache.deletePlaces(accountId);
      await adapters.fileStore.deletePath(getPhotoDirectory(accountId));
    },
  };
}
