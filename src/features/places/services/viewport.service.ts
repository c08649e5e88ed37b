import type { BoundingBox } from '@/platform';
import type { PlaceCluster } from '@/shared/api';
import { POLAND_BOUNDS } from '@/shared/geo';
import type { CellId, ClusterQuery, PlaceService } from '../types';
import { isOverviewZoom } from './clusters.service';

/** From this zoom a phone's screen spans at most about 12 cells. Wider views show clusters. */
const MIN_PLACE_ZOOM = 10;

/** What a map view shows: the server's clusters if there are any, otherwise the cells' places. */
export interface ViewportContent {
  cellIds: CellId[];
  clusters?: PlaceCluster[];
}

interface LoadOptions {
  signal?: AbortSignal;
  /** Called with cached content first, then with fetched content. */
  publishContent(content: ViewportContent): void;
}

function clipToCoverage(bounds: BoundingBox): BoundingBox | null {
  const west = Math.max(bounds[0], POLAND_BOUNDS[0]);
  const south = Math.max(bounds[1], POLAND_BOUNDS[1]);
  const east = Math.min(bounds[2], POLAND_BOUNDS[2]);
  const north = Math.min(bounds[3], POLAND_BOUNDS[3]);
  return west <= east && south <= north ? [west, south, east, north] : null;
}

async function loadCells(
  placeService: PlaceService,
  { bounds }: ClusterQuery,
  { signal, publishContent }: LoadOptions,
): Promise<boolean> {
  const cellIds = placeService.getCellIds(bounds);
  await placeService.restoreCells(cellIds);
  if (placeService.listCellPlaces(cellIds).length > 0) publishContent({ cellIds });
  try {
    return (await placeService.refreshCells(cellIds, { signal })).missingCellIds.length === 0;
  } finally {
    publishContent({ cellIds });
  }
}

async function loadClusters(
  placeService: PlaceService,
  query: ClusterQuery,
  { publishContent }: LoadOptions,
): Promise<boolean> {
  const storedClusters = await placeService.restoreClusters(query.categories);
  if (storedClusters && isOverviewZoom(query.zoom))
    publishContent({ cellIds: [], clusters: storedClusters });
  const clusters = await placeService.fetchClusters(query).catch(() => storedClusters);
  if (clusters) publishContent({ cellIds: [], clusters });
  else publishContent({ cellIds: await placeService.restoreAllCells() });
  return clusters !== null;
}

/** Resolves to false when part of the view is neither cached nor obtainable from the server. */
export async function loadViewport(
  placeService: PlaceService,
  query: ClusterQuery,
  options: LoadOptions,
): Promise<boolean> {
  const bounds = clipToCoverage(query.bounds);
  if (!bounds) return true;
  const loadContent = query.zoom >= MIN_PLACE_ZOOM ? loadCells : loadClusters;
  return loadContent(placeService, { ...query, bounds }, options);
}
