import {
  getBoundingBoxAround,
  isInBoundingBox,
  measureDistanceM,
  measureDistanceToLineM,
  type Coordinates,
} from '../../geo/coordinates.ts';
import { getTileRange, listTiles } from '../map/tileGrid.ts';
import type { TileCoordinates, TileSource } from '../map/tileSource.ts';
import { COVERAGE_AREA } from '../places/placeRules.ts';
import type { AddressSuggestion } from './addresses.schema.ts';
import { readLocalities, readStreets, type Locality } from './tileFeatures.ts';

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
/** A position further than this many of a locality's radii from its centre is not in it. */
const MAX_LOCALITY_RADIUS_MULTIPLE = 3;

export function createAddressService(tileSource: TileSource): AddressService {
  async function readFeaturesAround<Feature>(
    position: Coordinates,
    { zoom, radiusM }: SearchArea,
    readFeatures: (source: TileSource, tile: TileCoordinates) => Promise<Feature[]>,
  ): Promise<Feature[]> {
    const bbox = getBoundingBoxAround(position, radiusM);
    const tiles = listTiles(getTileRange(bbox, Math.min(zoom, tileSource.maxZoom)));
    return (await Promise.all(tiles.map((tile) => readFeatures(tileSource, tile)))).flat();
  }

  async function findStreetName(position: Coordinates): Promise<string | null> {
    return findNameWithLowestScore(
      await readFeaturesAround(position, STREET_SEARCH_AREA, readStreets),
      (street) => measureDistanceToLineM(position, street.line),
      STREET_SEARCH_AREA.radiusM,
    );
  }

  async function findLocalityName(position: Coordinates): Promise<string | null> {
    const villages = await readFeaturesAround(position, VILLAGE_SEARCH_AREA, readLocalities);
    const cities = await readFeaturesAround(position, CITY_SEARCH_AREA, readLocalities);
    return findNameWithLowestScore(
      [...villages, ...cities],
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
