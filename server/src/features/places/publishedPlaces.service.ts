import { z } from 'zod';
import type { BoundingBox, Coordinates } from '../../geo/coordinates.ts';
import { idSchema, latitudeSchema, longitudeSchema, type Page } from '../../http/common.schema.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import type { CellRange } from './clusterGrid.ts';
import { coalesceCalls } from './coalesceCalls.ts';
import { foldText } from './placeNames.ts';
import { presentPlace } from './placeRules.ts';
import type { PublishedPlaceQueries } from './places.repository.ts';
import {
  placeCategorySchema,
  type Place,
  type PlaceCategory,
  type PlaceCluster,
} from './places.schema.ts';
import { rankSearchResults } from './searchRanking.ts';

/** The public catalog. Results are the same for every caller, so they can be cached by version. */
export interface PublishedPlaceService {
  getCatalogVersion(): Promise<string>;
  listPlaces(bbox: BoundingBox, cursor: string | undefined): Promise<Page<Place>>;
  listClusters(
    cells: CellRange,
    categories: PlaceCategory[] | undefined,
  ): Promise<Page<PlaceCluster>>;
  searchPlaces(text: string, near: Coordinates | null): Promise<Page<Place>>;
}

const PAGE_SIZE = 500;
const MAX_SEARCH_RESULT_COUNT = 20;

const positionCursorSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema, id: idSchema });

export function createPublishedPlaceService(queries: PublishedPlaceQueries): PublishedPlaceService {
  return {
    getCatalogVersion: coalesceCalls(() => queries.getCatalogVersion()),
    async listPlaces(bbox, cursor) {
      const after = decodeCursor(cursor, positionCursorSchema);
      const places = await queries.listPublished(bbox, after, PAGE_SIZE + 1);
      return createPage(hideCreators(places), PAGE_SIZE, ({ lat, lon, id }) => ({ lat, lon, id }));
    },
    async listClusters(cells, categories = placeCategorySchema.options) {
      return { items: await queries.listClusters(cells, categories), nextCursor: null };
    },
    async searchPlaces(text, near) {
      const foldedText = foldText(text);
      const query = { terms: foldedText.split(' '), near };
      const candidates = foldedText ? await queries.findPublishedByName(query) : [];
      const places = rankSearchResults(candidates, query).slice(0, MAX_SEARCH_RESULT_COUNT);
      return { items: hideCreators(places), nextCursor: null };
    },
  };
}

function hideCreators(places: Place[]): Place[] {
  return places.map((place) => presentPlace(place, null));
}
