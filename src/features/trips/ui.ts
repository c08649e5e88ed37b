export { GuestTripsPrompt } from './components/GuestTripsPrompt';
export { TripServiceContext } from './hooks/useTripService';
export { TripDetailScreen } from './screens/TripDetailScreen';
export { TripsScreen } from './screens/TripsScreen';
