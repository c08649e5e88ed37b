import type { LatLon, MapOverlay } from '@/platform';
import type { ThemeColors } from '../design/tokens';
import { createFeatureCollection, createPointFeature } from './geoJson';

export function createPositionOverlay(position: LatLon | null, colors: ThemeColors): MapOverlay {
  return {
    sourceId: 'position',
    data: createFeatureCollection(position ? [createPointFeature(position)] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        paint: { 'circle-color': colors.userPosition, 'circle-opacity': 0.2, 'circle-radius': 28 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-color': colors.userPosition,
          'circle-radius': 8,
          'circle-stroke-color': colors.white,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
