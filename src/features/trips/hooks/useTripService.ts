import { createServiceContext } from '@/shared/services/createServiceContext';
import type { TripService } from '../types';

export const [TripServiceContext, useTripService] =
  createServiceContext<TripService>('TripService');
