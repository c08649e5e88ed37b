import pLimit from 'p-limit';
import { selectAccountId, zPlaceList, type Place } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { logError, logRejection } from '@/shared/utils/errors';
import type { PlaceRepository } from './place.repository';

interface OwnPlaceDependencies extends Pick<CoreServices, 'apiClient' | 'sessionStore'> {
  repository: PlaceRepository;
  onChange(): void;
}

/** The phone's copy of GET /me/places, kept apart for each account. */
interface OwnPlaceCache {
  /** The current account's places. */
  listPlaces(): Place[];
  restorePlaces(): Promise<void>;
  /** Resolves to the places that changed since the last refresh. */
  refreshPlaces(): Promise<Place[]>;
  savePlace(accountId: string, place: Place): Promise<void>;
  deletePlaces(accountId: string): Promise<void>;
}

export function createOwnPlaceCache({
  apiClient,
  sessionStore,
  repository,
  onChange,
}: OwnPlaceDependencies): OwnPlaceCache {
  const placesByAccountId = new Map<string, Place[]>();
  const serializeAccess = pLimit(1);
  let saveCount = 0;

  const getAccountId = (): string | null => selectAccountId(sessionStore.getState());

  async function readPlaces(accountId: string): Promise<Place[]> {
    const places =
      placesByAccountId.get(accountId) ??
      (await repository.ownPlaces.readDocument(accountId)) ??
      [];
    placesByAccountId.set(accountId, places);
    return places;
  }

  /** The server has these places, so a failed write loses nothing. */
  async function writePlaces(accountId: string, places: Place[]): Promise<void> {
    placesByAccountId.set(accountId, places);
    onChange();
    await repository.ownPlaces
      .writeDocument(accountId, places)
      .catch((error: unknown) => logError('Storing own places', error));
  }

  async function restorePlaces(): Promise<void> {
    const accountId = getAccountId();
    if (accountId) await serializeAccess(readPlaces, accountId);
    onChange();
  }

  async function replacePlaces(accountId: string, places: Place[]): Promise<Place[]> {
    const cachedPlaces = await readPlaces(accountId);
    const updatedAtById = new Map(cachedPlaces.map(({ id, updatedAt }) => [id, updatedAt]));
    const changedPlaces = places.filter(({ id, updatedAt }) => updatedAtById.get(id) !== updatedAt);
    if (changedPlaces.length > 0 || places.length !== cachedPlaces.length) {
      await writePlaces(accountId, places);
    }
    return changedPlaces;
  }

  async function refreshPlaces(): Promise<Place[]> {
    const accountId = getAccountId();
    if (!accountId) return [];
    const initialSaveCount = saveCount;
    const places = await apiClient.fetchAllPages({ path: '/me/places' }, zPlaceList);
    // The response may belong to another account by now, or predate a saved place.
    if (accountId !== getAccountId() || saveCount !== initialSaveCount) return refreshPlaces();
    return serializeAccess(replacePlaces, accountId, places);
  }

  sessionStore.subscribe((session, previousSession) => {
    if (selectAccountId(session) === selectAccountId(previousSession)) return;
    onChange();
    logRejection('Restoring own places', restorePlaces());
  });

  return {
    restorePlaces,
    refreshPlaces,
    listPlaces: () => placesByAccountId.get(getAccountId() ?? '') ?? [],

    savePlace(accountId, place) {
      saveCount += 1;
      return serializeAccess(async () => {
        const otherPlaces = (await readPlaces(accountId)).filter(({ id }) => id !== place.id);
        await writePlaces(accountId, [place, ...otherPlaces]);
      });
    },

    deletePlaces: (accountId) =>
      serializeAccess(async () => {
        placesByAccountId.delete(accountId);
        onChange();
        await repository.ownPlaces.deleteDocument(accountId);
      }),
  };
}
