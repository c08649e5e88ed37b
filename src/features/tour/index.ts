export { createTourController } from './services/tourController.service';
export { getElapsedS } from './services/tourSession';
export type * from './types';
