import pLimit from 'p-limit';
import { ApiError, zPlaceList, type Place } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { logError } from '@/shared/utils/errors';
import type { CellId, CellLoadResult, PlaceService } from '../types';
import { getCellBounds, getCellId } from './cellGrid';
import type { PlaceRepository } from './place.repository';
import type { PlaceIndex } from './placeIndex';

export const DEFAULT_MAX_AGE_MS = 15 * 60_000;

const MAX_REQUEST_COUNT = 6;
// Lower than the total, so that a long route's download leaves capacity for the map.
const MAX_REQUEST_COUNT_PER_CALL = 4;

interface CellCacheDependencies extends Pick<CoreServices, 'adapters' | 'apiClient'> {
  repository: PlaceRepository;
  index: PlaceIndex;
  onPlacesChange(): void;
  onCellFetch(cellId: CellId): void;
}

export interface CellCache extends Pick<PlaceService, 'restoreCells' | 'refreshCells'> {
  /** Replaces or, without `newVersion`, removes a place. A cell that is not cached is ignored. */
  replacePlace(cellId: CellId, placeId: string, newVersion?: Place): Promise<void>;
}

function haveSameVersions(places: Place[], otherPlaces: Place[]): boolean {
  const updatedAtById = new Map(places.map(({ id, updatedAt }) => [id, updatedAt]));
  return (
    places.length === otherPlaces.length &&
    otherPlaces.every(({ id, updatedAt }) => updatedAtById.get(id) === updatedAt)
  );
}

/** Keeps the index in step with the cell files and the server. */
export function createCellCache({
  adapters: { clock, networkMonitor },
  apiClient,
  repository,
  index,
  onPlacesChange,
  onCellFetch,
}: CellCacheDependencies): CellCache {
  const launchedAtMs = clock.getTimeMs();
  /** Has an entry for every cell in memory. */
  const fetchTimesMs = new Map<CellId, number>();
  const restorations = new Map<CellId, Promise<void>>();
  const activeFetches = new Map<CellId, Promise<void>>();
  const limitRequests = pLimit(MAX_REQUEST_COUNT);
  const serializeWrite = pLimit(1);

  function publishPlaces(cellId: CellId, places: Place[]): void {
    const isChanged = !haveSameVersions(index.getCellPlaces(cellId), places);
    index.setCellPlaces(cellId, places);
    if (isChanged) onPlacesChange();
  }

  async function readCell(cellId: CellId): Promise<void> {
    try {
      const cell = await repository.cells.readDocument(cellId);
      if (!cell) return;
      fetchTimesMs.set(cellId, cell.fetchedAtMs);
      publishPlaces(cellId, cell.places);
    } catch (error) {
      restorations.delete(cellId);
      logError(`Reading place cellId=${cellId}`, error);
    }
  }

  async function restoreCells(cellIds: CellId[]): Promise<CellLoadResult> {
    const { missingCellIds } = getLoadResult(cellIds);
    for (const cellId of missingCellIds) {
      if (!restorations.has(cellId)) restorations.set(cellId, readCell(cellId));
    }
    await Promise.all(missingCellIds.map(async (cellId) => restorations.get(cellId)));
    return getLoadResult(missingCellIds);
  }

  function getLoadResult(cellIds: CellId[]): CellLoadResult {
    return { missingCellIds: cellIds.filter((cellId) => !fetchTimesMs.has(cellId)) };
  }

  async function saveCell(cellId: CellId, places: Place[], fetchedAtMs: number): Promise<void> {
    // The cell counts as stale until it is stored, so that a failed write is repeated.
    fetchTimesMs.set(cellId, -Infinity);
    publishPlaces(cellId, places);
    await serializeWrite(() =>
      repository.cells.writeDocument(cellId, { fetchedAtMs: Math.max(fetchedAtMs, 0), places }),
    );
    fetchTimesMs.set(cellId, fetchedAtMs);
  }

  async function fetchCell(cellId: CellId): Promise<void> {
    const query = { bbox: getCellBounds(cellId).join(',') };
    const places = await apiClient.fetchAllPages({ path: '/places', query }, zPlaceList);
    onCellFetch(cellId);
    // The server includes all four edges, so a place on an edge arrives with two cells.
    const cellPlaces = places.filter((place) => getCellId(place) === cellId);
    await saveCell(cellId, cellPlaces, clock.getTimeMs());
  }

  function fetchCellOnce(cellId: CellId): Promise<void> {
    const activeFetch =
      activeFetches.get(cellId) ??
      limitRequests(fetchCell, cellId).finally(() => activeFetches.delete(cellId));
    activeFetches.set(cellId, activeFetch);
    return activeFetch;
  }

  function isFresh(cellId: CellId, maxAgeMs: number | undefined): boolean {
    const fetchedAtMs = fetchTimesMs.get(cellId) ?? -Infinity;
    if (maxAgeMs === undefined && fetchedAtMs < launchedAtMs) return false;
    return Math.abs(clock.getTimeMs() - fetchedAtMs) < (maxAgeMs ?? DEFAULT_MAX_AGE_MS);
  }

  return {
    restoreCells,

    async refreshCells(cellIds, { maxAgeMs, signal } = {}) {
      await restoreCells(cellIds);
      // After one failed request the remaining cells are skipped, instead of each timing out.
      let hasRequestFailed = false;
      let storageError: unknown;
      await pLimit(MAX_REQUEST_COUNT_PER_CALL).map(cellIds, async (cellId) => {
        const canFetch = networkMonitor.isOnline() && !hasRequestFailed && !signal?.aborted;
        if (!canFetch || isFresh(cellId, maxAgeMs)) return;
        await fetchCellOnce(cellId).catch((error: unknown) => {
          if (error instanceof ApiError) hasRequestFailed = true;
          else storageError = error;
        });
      });
      if (storageError) throw storageError;
      return getLoadResult(cellIds);
    },

    async replacePlace(cellId, placeId, newVersion) {
      // A response that is already on its way may predate this change.
      await Promise.allSettled([restoreCells([cellId]), activeFetches.get(cellId)]);
      const fetchedAtMs = fetchTimesMs.get(cellId);
      if (fetchedAtMs === undefined) return;
      const cachedPlaces = index.getCellPlaces(cellId);
      const cachedVersion = cachedPlaces.find(({ id }) => id === placeId);
      if (JSON.stringify(cachedVersion) === JSON.stringify(newVersion)) return;
      const otherPlaces = cachedPlaces.filter((place) => place !== cachedVersion);
      await saveCell(cellId, newVersion ? [...otherPlaces, newVersion] : otherPlaces, fetchedAtMs);
    },
  };
}
