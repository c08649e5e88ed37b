import type { LatLon, MapCamera, MapPadding } from '@/platform';
import { createBounds, POLAND_BOUNDS } from '@/shared/geo';

const DEFAULT_PADDING: MapPadding = { top: 28, right: 28, bottom: 40, left: 28 };
// A single point has no extent, so without a margin the map would zoom in to its limit.
const SINGLE_POINT_MARGIN_M = 300;
const LINE_MARGIN_M = 20;

/** Frames `points`, or Poland when there are none. */
export function createFramingCamera(points: LatLon[], padding?: Partial<MapPadding>): MapCamera {
  const marginM = points.length === 1 ? SINGLE_POINT_MARGIN_M : LINE_MARGIN_M;
  return {
    bounds: points.length === 0 ? POLAND_BOUNDS : createBounds(points, marginM),
    padding: { ...DEFAULT_PADDING, ...padding },
  };
}
