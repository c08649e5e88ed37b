import type { BoundingBox, Coordinates } from '../../geo/coordinates.ts';

/** Inclusive range of grid cells at one map zoom. */
export interface CellRange {
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

// About 64 by 64 pixels at Poland's latitudes. The place_cells table is filled on the same grid.
const CELL_WIDTH_AT_ZOOM_0_DEG = 45;
const CELL_HEIGHT_AT_ZOOM_0_DEG = 28;
const MAX_CELL_COUNT = 1024;
export const MAX_CLUSTER_ZOOM = 12;

export function getContainingCell(
  { lat, lon }: Coordinates,
  zoom: number,
): { x: number; y: number } {
  return {
    x: Math.floor(lon / (CELL_WIDTH_AT_ZOOM_0_DEG / 2 ** zoom)),
    y: Math.floor(lat / (CELL_HEIGHT_AT_ZOOM_0_DEG / 2 ** zoom)),
  };
}

/** Returns the cells that cover bbox, at a zoom below mapZoom if they would be too many. */
export function getCellRange(bbox: BoundingBox, mapZoom: number): CellRange {
  const zoom = Math.min(Math.floor(mapZoom), MAX_CLUSTER_ZOOM);
  const min = getContainingCell({ lat: bbox.south, lon: bbox.west }, zoom);
  const max = getContainingCell({ lat: bbox.north, lon: bbox.east }, zoom);
  const cellCount = (max.x - min.x + 1) * (max.y - min.y + 1);
  if (cellCount > MAX_CELL_COUNT) return getCellRange(bbox, zoom - 1);
  return { zoom, minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}
