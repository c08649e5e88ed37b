import type { GeoJSONSource, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import type { MapOverlay, MapViewProps } from '@/platform';
import { toClusterOptions } from '@/platform/map/mapOptions';

type MapContent = Pick<MapViewProps, 'mapStyle' | 'overlays'>;

export function mergeOverlaysIntoStyle({ mapStyle, overlays }: MapContent): StyleSpecification {
  const style = { ...mapStyle, sources: { ...mapStyle.sources }, layers: [...mapStyle.layers] };
  for (const { sourceId, data, clustering, layers } of overlays) {
    style.sources[sourceId] = { type: 'geojson', data, ...toClusterOptions(clustering) };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: sourceId })));
  }
  return style as StyleSpecification;
}

function hasSameLayers(overlay: MapOverlay, other: MapOverlay | undefined): boolean {
  return overlay.sourceId === other?.sourceId && overlay.layers === other.layers;
}

/** Replaces only the changed GeoJSON data, unless the style or the layers changed too. */
export function updateMapContent(map: MapLibreMap, previous: MapContent, next: MapContent): void {
  const isStyleUnchanged =
    next.mapStyle === previous.mapStyle &&
    next.overlays.length === previous.overlays.length &&
    next.overlays.every((overlay, index) => hasSameLayers(overlay, previous.overlays[index]));
  if (!isStyleUnchanged) {
    map.setStyle(mergeOverlaysIntoStyle(next));
    return;
  }
  next.overlays.forEach(({ sourceId, data }, index) => {
    const previousData = previous.overlays[index]?.data;
    if (data === previousData || JSON.stringify(data) === JSON.stringify(previousData)) return;
    void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  });
}
