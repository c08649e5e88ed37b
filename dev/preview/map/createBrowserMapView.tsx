import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import type { MapViewProps, NetworkMonitor } from '@/platform';
import { createMapRenderer, RESOURCE_PROTOCOL, type MapRenderer } from './createMapRenderer';
import { loadMapResource } from './mapResources';

export function createBrowserMapView(networkMonitor: NetworkMonitor): ComponentType<MapViewProps> {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  addProtocol(RESOURCE_PROTOCOL, async ({ url }, { signal }) => {
    const resourceUrl = url.replace(`${RESOURCE_PROTOCOL}://`, '');
    return { data: await loadMapResource(resourceUrl, networkMonitor, signal) };
  });

  function reloadTilesWhenOnline({ map }: MapRenderer): void {
    if (!networkMonitor.isOnline()) return;
    for (const [sourceId, { type }] of Object.entries(map.getStyle()?.sources ?? {})) {
      if (type === 'vector') map.refreshTiles(sourceId);
    }
  }

  return function BrowserMapView(props: MapViewProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const rendererRef = useRef<MapRenderer>(null);
    const [isVisible, setVisible] = useState(false);

    useEffect(() => {
      const container = containerRef.current;
      if (!container) return;
      const resizeObserver = new ResizeObserver(() => {
        const hasSize = container.clientWidth > 0 && container.clientHeight > 0;
        if (hasSize) rendererRef.current?.map.resize();
        setVisible(hasSize);
      });
      resizeObserver.observe(container);
      const unsubscribe = networkMonitor.addListener(() => {
        if (rendererRef.current) reloadTilesWhenOnline(rendererRef.current);
      });
      return () => {
        unsubscribe();
        resizeObserver.disconnect();
        rendererRef.current?.map.remove();
        rendererRef.current = null;
      };
    }, []);

    // A map on a hidden screen has no size. It is neither created nor updated until it shows.
    useEffect(() => {
      if (!isVisible || !containerRef.current) return;
      rendererRef.current ??= createMapRenderer(containerRef.current, props);
      rendererRef.current.updateProps(props);
    }, [isVisible, props]);

    const pointerEvents = props.isInteractive ? 'auto' : 'none';
    return (
      <div
        ref={containerRef}
        data-testid="map-view"
        style={{ position: 'absolute', inset: 0, zIndex: 0, pointerEvents }}
      />
    );
  };
}
