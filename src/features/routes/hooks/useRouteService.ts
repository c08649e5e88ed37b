import { createServiceContext } from '@/shared/services/createServiceContext';
import type { RouteService } from '../types';

export const [RouteServiceContext, useRouteService] =
  createServiceContext<RouteService>('RouteService');
