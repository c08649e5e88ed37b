import { LRUCache } from 'lru-cache';
import {
  getBoundingBoxAround,
  isInBoundingBox,
  measureDistanceM,
  measureDistanceToLineM,
  type Coordinates,
} from '../../geo/coordinates.ts';
import { formatTileKey, getTileRange, listTiles } from '../map/tileGrid.ts';
import type { TileCoordinates, TileSource } from '../map/tileSource.ts';
import { COVERAGE_AREA } from '../places/placeRules.ts';
import type { AddressSuggestion } from './addresses.schema.ts';
import { readTileFeatures, type Locality, type TileFeatures } from './tileFeatures.ts';

export interface AddressService {
  suggestAddress(position: Coordinates): Promise<AddressSuggestion>;
}

interface SearchArea {
  zoom: number;
  radiusM: number;
}

const STREET_SEARCH_AREA: SearchArea = { zoom: 15, radiusM: 200 };
const VILLAGE_SEARCH_AREA: SearchArea = { zoom: 12, radiusM: 3000 };
const CITY_SEARCH_AREA: SearchArea = { zoom: 8, radiusM: 20_000 };
const MAX_CACHED_TILE_COUNT = 128;
/** A position further than this many of a locality's radii from its centre is not in it. */
const MAX_LOCALITY_RADIUS_MULTIPLE = 3;

export function createAddressService(tileSource: TileSource): AddressService {
  const featureCache = new LRUCache<string, TileFeatures, TileCoordinates>({
    max: MAX_CACHED_TILE_COUNT,
    fetchMethod: (_key, _staleFeatures, { context }) => readTileFeatures(tileSource, context),
    ignoreFetchAbort: true,
  });

  function readTilesAround(
    position: Coordinates,
    { zoom, radiusM }: SearchArea,
  ): Promise<TileFeatures[]> {
    const range = getTileRange(
      getBoundingBoxAround(position, radiusM),
      Math.min(zoom, tileSource.maxZoom),
    );
    return Promise.all(
      listTiles(range).map((tile) =>
        featureCache.forceFetch(formatTileKey(tile), { context: tile }),
      ),
    );
  }

  async function findStreetName(position: Coordinates): Promise<string | null> {
    const tiles = await readTilesAround(position, STREET_SEARCH_AREA);
    return findNameWithLowestScore(
      tiles.flatMap((tile) => tile.streets),
      (street) => measureDistanceToLineM(position, street.line),
      STREET_SEARCH_AREA.radiusM,
    );
  }

  async function findLocalityName(position: Coordinates): Promise<string | null> {
    const villageTiles = await readTilesAround(position, VILLAGE_SEARCH_AREA);
    const cityTiles = await readTilesAround(position, CITY_SEARCH_AREA);
    return findNameWithLowestScore(
      [...villageTiles, ...cityTiles].flatMap((tile) => tile.localities),
      (locality) => measureDistanceM(position, locality) / estimateRadiusM(locality),
      MAX_LOCALITY_RADIUS_MULTIPLE,
    );
  }

  return {
    async suggestAddress(position) {
      // Near the poles, a search area would also span a vast number of tiles.
      if (!isInBoundingBox(position, COVERAGE_AREA))
        return { address: null, street: null, locality: null };
      const street = await findStreetName(position);
      const locality = await findLocalityName(position);
      return { address: [street, locality].filter(Boolean).join(', ') || null, street, locality };
    },
  };
}

/** Tiles hold a point per locality and no outline. This gives 0.7 km for a village, 12 for Kraków. */
function estimateRadiusM({ population }: Locality): number {
  return Math.max(700, 14 * Math.sqrt(population));
}

function findNameWithLowestScore<Feature extends { name: string }>(
  features: Feature[],
  getScore: (feature: Feature) => number,
  maxScore: number,
): string | null {
  let best = { name: null as string | null, score: maxScore };
  for (const feature of features) {
    const score = getScore(feature);
    if (score < best.score) best = { name: feature.name, score };
  }
  return best.name;
}
