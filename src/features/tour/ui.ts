export { TourControllerContext, useTourController } from './hooks/useTourController';
