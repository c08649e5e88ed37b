import { zPlaceList, type Place } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type { PlaceService } from '../types';
import { createCellCache } from './cellCache.service';
import { getCellId } from './cellGrid';
import { filterByName, rankMatches } from './nameSearch';
import type { PlaceRepository } from './place.repository';
import type { PlaceIndex } from './placeIndex';

interface CatalogDependencies extends Pick<CoreServices, 'adapters' | 'apiClient'> {
  repository: PlaceRepository;
  index: PlaceIndex;
  onPlacesChange(): void;
  onCellFetch(): void;
}

/** The published places, which are the same for every account. */
interface Catalog extends Pick<
  PlaceService,
  | 'restoreCells'
  | 'refreshCells'
  | 'restoreAllCells'
  | 'findPlace'
  | 'searchLoadedPlaces'
  | 'searchPlaces'
> {
  savePlace(place: Place): Promise<void>;
  removePlace(place: Place): Promise<void>;
}

export function createCatalog(dependencies: CatalogDependencies): Catalog {
  const { apiClient, repository, index } = dependencies;
  /** Places from a search or a direct request, each kept until its cell is fetched. */
  const unindexedPlaces = new Map<string, Place>();
  const { restoreCells, refreshCells, replacePlace } = createCellCache({
    ...dependencies,
    onCellFetch(cellId) {
      for (const place of unindexedPlaces.values()) {
        if (getCellId(place) === cellId) unindexedPlaces.delete(place.id);
      }
      dependencies.onCellFetch();
    },
  });

  async function removeFromFormerCell(place: Place): Promise<void> {
    const formerCellId = getCellId(index.findPlace(place.id) ?? place);
    if (formerCellId !== getCellId(place)) await replacePlace(formerCellId, place.id);
  }

  /** Includes earlier search results, so that the list does not shrink between keystrokes. */
  function findLoadedMatches(query: string): Place[] {
    if (!query) return [];
    const otherPlaces = [...unindexedPlaces.values()].filter(({ id }) => !index.findPlace(id));
    return filterByName(index.listPlaces().concat(otherPlaces), query);
  }

  return {
    restoreCells,
    refreshCells,
    findPlace: (placeId) => index.findPlace(placeId) ?? unindexedPlaces.get(placeId),

    async restoreAllCells() {
      const cellIds = await repository.cells.listKeys();
      await restoreCells(cellIds);
      return cellIds;
    },

    async savePlace(place) {
      // The cache outlives the session of the creator or curator who may see `createdBy`.
      const publicPlace = { ...place, createdBy: null };
      await removeFromFormerCell(place);
      await replacePlace(getCellId(place), place.id, publicPlace);
      if (index.findPlace(place.id)) return;
      unindexedPlaces.set(place.id, publicPlace);
      dependencies.onPlacesChange();
    },

    async removePlace(place) {
      if (unindexedPlaces.delete(place.id)) dependencies.onPlacesChange();
      await removeFromFormerCell(place);
      await replacePlace(getCellId(place), place.id);
    },

    searchLoadedPlaces: (query, near) => rankMatches(findLoadedMatches(query), query, near),

    async searchPlaces(query, near, signal) {
      // Two decimals (about 1 km) are enough for ranking and do not reveal the exact position.
      const position = { lat: near?.lat.toFixed(2), lon: near?.lon.toFixed(2) };
      const { items } = await apiClient.fetchJson(
        { path: '/places/search', query: { query, ...position }, signal },
        zPlaceList,
      );
      const newPlaces = items.filter(({ id }) => !index.findPlace(id));
      for (const place of newPlaces) unindexedPlaces.set(place.id, place);
      const matches = [...filterByName(index.listPlaces(), query), ...items];
      const matchById = new Map(matches.map((place) => [place.id, place]));
      return rankMatches([...matchById.values()], query, near);
    },
  };
}
