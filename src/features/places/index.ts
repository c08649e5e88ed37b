export { createPlaceService } from './services/place.service';
export type * from './types';
