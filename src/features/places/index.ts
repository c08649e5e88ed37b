export { createPlaceService } from './services/place.service';
export {
  createPlaceFieldSchemas,
  createTextSchema,
  MAX_DESCRIPTION_LENGTH,
} from './services/placeForm';
export { matchesCategories } from './services/placeQueries';
export type * from './types';
