import { zPlaceClusterList, type PlaceCategory, type PlaceCluster } from '@/shared/api';
import { POLAND_BOUNDS } from '@/shared/geo';
import type { CoreServices } from '@/shared/services/coreServices';
import { logError } from '@/shared/utils/errors';
import type { ClusterQuery, PlaceService } from '../types';
import { DEFAULT_MAX_AGE_MS } from './cellCache.service';
import type { PlaceRepository } from './place.repository';

/** The finest grid at which the server answers for the whole country in one response. */
const OVERVIEW_ZOOM = 7;

interface ClusterDependencies extends Pick<CoreServices, 'adapters' | 'apiClient'> {
  repository: PlaceRepository;
  onOverviewFetch(): void;
}

export function isOverviewZoom(zoom: number): boolean {
  return Math.floor(zoom) <= OVERVIEW_ZOOM;
}

function getFilterKey(categories: readonly PlaceCategory[]): string {
  return [...categories].sort().join('-') || 'all';
}

/** Views up to `OVERVIEW_ZOOM` share one stored overview per filter. Closer views are not stored. */
export function createClusterService({
  adapters: { clock },
  apiClient,
  repository,
  onOverviewFetch,
}: ClusterDependencies): Pick<PlaceService, 'restoreClusters' | 'fetchClusters'> {
  const overviews = new Map<string, { clusters: PlaceCluster[]; fetchedAtMs: number }>();

  async function requestClusters({
    bounds,
    zoom,
    categories,
  }: ClusterQuery): Promise<PlaceCluster[]> {
    const query = { bbox: bounds.join(','), zoom, categories: categories.join(',') || undefined };
    return (await apiClient.fetchJson({ path: '/places/clusters', query }, zPlaceClusterList))
      .items;
  }

  async function fetchOverview(categories: readonly PlaceCategory[]): Promise<PlaceCluster[]> {
    const key = getFilterKey(categories);
    const overview = overviews.get(key);
    if (overview && clock.getTimeMs() - overview.fetchedAtMs < DEFAULT_MAX_AGE_MS) {
      return overview.clusters;
    }
    const clusters = await requestClusters({
      bounds: POLAND_BOUNDS,
      zoom: OVERVIEW_ZOOM,
      categories,
    });
    overviews.set(key, { clusters, fetchedAtMs: clock.getTimeMs() });
    onOverviewFetch();
    await repository.clusters
      .writeDocument(key, clusters)
      .catch((error: unknown) => logError('Storing place clusters', error));
    return clusters;
  }

  return {
    async restoreClusters(categories) {
      const key = getFilterKey(categories);
      const clusters =
        overviews.get(key)?.clusters ?? (await repository.clusters.readDocument(key));
      if (clusters && !overviews.has(key)) overviews.set(key, { clusters, fetchedAtMs: -Infinity });
      return clusters;
    },

    fetchClusters(query) {
      if (isOverviewZoom(query.zoom)) return fetchOverview(query.categories);
      // One level finer than the view, because the map merges neighbouring clusters itself.
      return requestClusters({ ...query, zoom: Math.floor(query.zoom) + 1 });
    },
  };
}
