import type { StoreApi } from 'zustand/vanilla';
import type { Route } from '@/shared/api';

export interface RouteState {
  curatedRoutes: Route[];
  ownRoutes: Route[];
}

export interface RouteService {
  store: StoreApi<RouteState>;
  restoreState(): Promise<void>;
  /** Finds a curated route, an own route or a shared route that was opened on this phone. */
  findRoute(routeId: string): Route | undefined;
  deleteAccountData(accountId: string): Promise<void>;
}
