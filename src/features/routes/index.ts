export { parseGpx, type GpxDocument, type GpxPoint } from './services/gpx/parseGpx';
export { createRouteService } from './services/route.service';
export { decodeRouteLine, listRouteLegs } from './services/routeLine';
export type * from './types';
