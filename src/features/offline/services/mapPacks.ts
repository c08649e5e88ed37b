import type { BoundingBox } from '@/platform';
import { getMetresPerDegreeLon, METRES_PER_DEGREE_LAT } from '@/shared/geo';

/** From the view of all Poland to the last zoom that has its own tiles. */
const MIN_ZOOM = 4;
const MAX_ZOOM = 14;
const ESTIMATED_TILE_BYTES = 25_000;

export interface MapPack {
  name: string;
  bounds: BoundingBox;
  minZoom: number;
  maxZoom: number;
  estimatedBytes: number;
}

function estimateTileCount([west, south, east, north]: BoundingBox): number {
  const aspectRatio = getMetresPerDegreeLon(south) / METRES_PER_DEGREE_LAT;
  let tileCount = 0;
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
    const tileWidthDeg = 360 / 2 ** zoom;
    const columnCount = (east - west) / tileWidthDeg + 1;
    const rowCount = (north - south) / (tileWidthDeg * aspectRatio) + 1;
    tileCount += columnCount * rowCount;
  }
  return Math.round(tileCount);
}

export function createMapPack(downloadId: string, bounds: BoundingBox): MapPack {
  return {
    // Packs are deleted by prefix. The closing bracket keeps one name from being another's prefix.
    name: `${downloadId}[${bounds.map((degrees) => degrees.toFixed(3)).join()}]`,
    bounds,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    estimatedBytes: estimateTileCount(bounds) * ESTIMATED_TILE_BYTES,
  };
}
