import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapOverlay } from '@/platform';

/**
 * Publishes the map's state on its container for browser tests: `data-idle`, `data-bounds`, and
 * JSON objects by source id in `data-feature-counts` and `data-rendered-counts`.
 */
export function publishMapState(map: MapLibreMap, getOverlays: () => MapOverlay[]): void {
  const { dataset } = map.getContainer();

  function countBySource(countFeatures: (overlay: MapOverlay) => number): string {
    const counts = getOverlays().map((overlay) => [overlay.sourceId, countFeatures(overlay)]);
    return JSON.stringify(Object.fromEntries(counts));
  }

  function markBusy(): void {
    dataset.idle = 'false';
  }

  map.on('dataloading', markBusy);
  map.on('movestart', markBusy);
  map.on('idle', () => {
    dataset.idle = 'true';
    dataset.bounds = JSON.stringify(map.getBounds().toArray().flat());
    dataset.featureCounts = countBySource(({ data }) => data.features.length);
    dataset.renderedCounts = countBySource(
      ({ layers }) => map.queryRenderedFeatures({ layers: layers.map(({ id }) => id) }).length,
    );
  });
}
