export { TripServiceContext, useTripService } from './hooks/useTripService';
