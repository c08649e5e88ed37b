import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Route } from '@/shared/api';
import type { RouteState } from '../types';

export function createRouteStore(): StoreApi<RouteState> {
  return createStore<RouteState>(() => ({ curatedRoutes: [], ownRoutes: [], sharedRoutes: [] }));
}

export function selectRoute(state: RouteState, routeId: string | undefined): Route | undefined {
  const routes = [...state.ownRoutes, ...state.curatedRoutes, ...state.sharedRoutes];
  return routes.find(({ id }) => id === routeId);
}

export function selectSharedRoute(state: RouteState, shareToken: string): Route | undefined {
  return state.sharedRoutes.find((route) => route.shareToken === shareToken);
}
