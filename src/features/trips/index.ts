export { createGpxFile } from './services/gpxExport';
export { createTripService } from './services/trip.service';
export type * from './types';
