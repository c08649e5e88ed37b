import type { BoundingBox, Coordinates } from '../../geo/coordinates.ts';
import type { TileCoordinates } from './tileSource.ts';

/** Inclusive range of tiles at one zoom. */
interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns the Web Mercator tile at zoom z that contains the position, or the nearest one. */
export function getContainingTile({ lat, lon }: Coordinates, z: number): TileCoordinates {
  const latRadians = (Math.min(90, Math.max(-90, lat)) * Math.PI) / 180;
  return {
    z,
    x: toTileIndex((lon + 180) / 360, z),
    y: toTileIndex((1 - Math.asinh(Math.tan(latRadians)) / Math.PI) / 2, z),
  };
}

export function getTileRange(bbox: BoundingBox, z: number): TileRange {
  const northWest = getContainingTile({ lat: bbox.north, lon: bbox.west }, z);
  const southEast = getContainingTile({ lat: bbox.south, lon: bbox.east }, z);
  return { z, minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
}

export function listTiles({ z, minX, minY, maxX, maxY }: TileRange): TileCoordinates[] {
  const tiles: TileCoordinates[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) tiles.push({ z, x, y });
  }
  return tiles;
}

export function formatTileKey({ z, x, y }: TileCoordinates): string {
  return [z, x, y].join('/');
}

function toTileIndex(worldFraction: number, z: number): number {
  const tilesPerAxis = 2 ** z;
  return Math.min(tilesPerAxis - 1, Math.max(0, Math.floor(worldFraction * tilesPerAxis)));
}
