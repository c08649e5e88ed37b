export { GpxError } from './services/gpx/GpxError';
export { parseGpx } from './services/gpx/parseGpx';
export type { GpxDocument, GpxPoint, GpxTrack } from './services/gpx/parseGpx';
export { decodeRouteLine, listRouteLegs } from './services/routeLine';
export type * from './types';
export { createRouteService } from './services/route.service';
