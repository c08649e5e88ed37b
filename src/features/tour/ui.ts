export { TourBar } from './components/TourBar';
export { TourOverlay } from './components/TourOverlay';
export { useIsTourActive } from './hooks/useActiveTour';
export { TourControllerContext } from './hooks/useTourController';
export { ActiveTourScreen } from './screens/ActiveTourScreen';
export { TourPreparationScreen } from './screens/TourPreparationScreen';
