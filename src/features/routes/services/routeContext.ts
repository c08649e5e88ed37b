import type { StoreApi } from 'zustand/vanilla';
import type { SyncQueue } from '@/features/sync';
import { ApiError, selectAccountId } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type { RouteState } from '../types';
import type { RouteRepository } from './route.repository';

export type RouteDependencies = CoreServices & { syncQueue: SyncQueue };

/** What the parts of the route service share. */
export interface RouteContext extends RouteDependencies {
  repository: RouteRepository;
  store: StoreApi<RouteState>;
}

export function requireAccountId({ sessionStore }: RouteContext): string {
  const accountId = selectAccountId(sessionStore.getState());
  if (accountId === null) throw new ApiError({ code: 'unauthenticated' });
  return accountId;
}
