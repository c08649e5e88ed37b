export { PlaceServiceContext, usePlaceService } from './hooks/usePlaceService';
