import type { BoundingBox, LatLon } from '@/platform';
import type { CellId } from '../types';

// About 17 by 14 km in Poland. Powers of two keep the edges exact in floating point.
const CELL_WIDTH_DEG = 0.25;
const CELL_HEIGHT_DEG = 0.125;

function getColumn(lon: number): number {
  return Math.floor(lon / CELL_WIDTH_DEG);
}

function getRow(lat: number): number {
  return Math.floor(lat / CELL_HEIGHT_DEG);
}

export function getCellId({ lat, lon }: LatLon): CellId {
  return `${getColumn(lon)}_${getRow(lat)}`;
}

export function countCells([west, south, east, north]: BoundingBox): number {
  return (getColumn(east) - getColumn(west) + 1) * (getRow(north) - getRow(south) + 1);
}

export function getCellIds([west, south, east, north]: BoundingBox): CellId[] {
  const cellIds: CellId[] = [];
  for (let column = getColumn(west); column <= getColumn(east); column += 1) {
    for (let row = getRow(south); row <= getRow(north); row += 1) cellIds.push(`${column}_${row}`);
  }
  return cellIds;
}

export function getCellBounds(cellId: CellId): BoundingBox {
  const [column, row] = cellId.split('_').map(Number) as [number, number];
  const west = column * CELL_WIDTH_DEG;
  const south = row * CELL_HEIGHT_DEG;
  return [west, south, west + CELL_WIDTH_DEG, south + CELL_HEIGHT_DEG];
}
