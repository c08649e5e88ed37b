import { createServiceContext } from '@/shared/services/createServiceContext';
import type { TourController } from '../types';

export const [TourControllerContext, useTourController] =
  createServiceContext<TourController>('TourController');
