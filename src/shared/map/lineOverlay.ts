import type { LatLon, MapOverlay } from '@/platform';
import type { ThemeColors } from '../design/tokens';
import { createFeatureCollection, createLineFeature } from './geoJson';

interface LineOverlayOptions {
  sourceId: string;
  segments: readonly (readonly LatLon[])[];
  /** `straight` is a dashed leg that does not follow streets. */
  kind: 'planned' | 'straight' | 'recorded';
  /** Wider, for reading on a handlebar. */
  isWide?: boolean;
}

export function createLineOverlay(
  { sourceId, segments, kind, isWide }: LineOverlayOptions,
  colors: ThemeColors,
): MapOverlay {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return {
    sourceId,
    // MapLibre Native rejects a line with fewer than two points.
    data: createFeatureCollection(
      segments.filter((points) => points.length > 1).map(createLineFeature),
    ),
    layers: [
      {
        id: `${sourceId}-casing`,
        type: 'line',
        layout,
        paint: { 'line-color': colors.surface, 'line-width': isWide ? 11 : 9 },
      },
      {
        id: `${sourceId}-line`,
        type: 'line',
        layout,
        paint: {
          'line-color': kind === 'recorded' ? colors.secondary : colors.primary,
          'line-width': isWide ? 6 : 5,
          ...(kind === 'straight' && { 'line-dasharray': [1, 2] }),
        },
      },
    ],
  };
}
