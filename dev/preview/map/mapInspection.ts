import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapOverlay } from '@/platform';

/**
 * Publishes the map's state on its container for browser tests: `data-idle`, `data-bounds`,
 * `data-has-basemap`, and JSON objects by source id in `data-feature-counts` and
 * `data-rendered-counts`.
 */
export function publishMapState(map: MapLibreMap, getOverlays: () => MapOverlay[]): void {
  const { dataset } = map.getContainer();

  function countBySource(countFeatures: (overlay: MapOverlay) => number): string {
    const counts = getOverlays().map((overlay) => [overlay.sourceId, countFeatures(overlay)]);
    return JSON.stringify(Object.fromEntries(counts));
  }

  function hasBasemapAtCenter(): boolean {
    const features = map.queryRenderedFeatures(map.project(map.getCenter()));
    return features.some(({ sourceLayer }) => sourceLayer);
  }

  function markBusy(): void {
    dataset.idle = 'false';
  }

  map.on('dataloading', markBusy);
  map.on('movestart', markBusy);
  map.on('idle', () => {
    dataset.idle = 'true';
    dataset.bounds = JSON.stringify(map.getBounds().toArray().flat());
    dataset.hasBasemap = String(hasBasemapAtCenter());
    dataset.featureCounts = countBySource(({ data }) => data.features.length);
    dataset.renderedCounts = countBySource(
      ({ layers }) => map.queryRenderedFeatures({ layers: layers.map(({ id }) => id) }).length,
    );
  });
}
