export { createGpxFile } from './services/gpxExport';
export { splitTrackAtGaps } from './services/trackGeometry';
export { createTripService } from './services/trip.service';
export type * from './types';
