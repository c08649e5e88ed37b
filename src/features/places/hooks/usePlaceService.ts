import { createServiceContext } from '@/shared/services/createServiceContext';
import type { PlaceService } from '../types';

export const [PlaceServiceContext, usePlaceService] =
  createServiceContext<PlaceService>('PlaceService');
