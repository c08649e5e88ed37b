import type { StoreApi } from 'zustand/vanilla';
import type { SyncAttemptResult } from '@/features/sync';
import type { Route } from '@/shared/api';

export interface RouteState {
  curatedRoutes: Route[];
  /** The current account's routes with their unsent edits, most recently changed first. */
  ownRoutes: Route[];
  /** Routes opened from a link on this phone. `shareToken` is that link's token. */
  sharedRoutes: Route[];
}

export type RouteTexts = Pick<Route, 'name' | 'description' | 'language' | 'translations'>;

interface RouteSaveResult {
  /** Differs from the saved route's id when a conflict turned the save into a copy. */
  routeId: string;
  attempt: SyncAttemptResult;
}

export interface RouteWriter {
  /**
   * Stores an own route, queues it and awaits the first attempt. `editedVersion` is the version
   * that the user started from, or undefined for a new route.
   */
  saveRoute(route: Route, editedVersion?: Route): Promise<RouteSaveResult>;
  deleteRoute(routeId: string): Promise<void>;
}

/** These operations need a connection and reject with `ApiError`. */
export interface RouteSharing {
  /** Fetches the route behind a link into `sharedRoutes`. */
  refreshSharedRoute(shareToken: string): Promise<void>;
  /** Resolves to the link's URL, which stays the same until it is revoked. */
  shareRoute(routeId: string): Promise<string>;
  revokeShareLink(routeId: string): Promise<void>;
}

export interface RouteCuration {
  /** Turns a curator's own route into a curated one. */
  publishRoute(routeId: string, texts: RouteTexts): Promise<void>;
  /** Turns a curated route into the curator's own. */
  withdrawRoute(routeId: string): Promise<void>;
}

export interface RouteService extends RouteWriter, RouteSharing, RouteCuration {
  store: StoreApi<RouteState>;
  restoreState(): Promise<void>;
  /** Replaces the stored routes with the server's, except those with unsent changes. */
  refreshRoutes(): Promise<void>;
  /** Finds a curated route, an own route or a shared route that was opened on this phone. */
  findRoute(routeId: string): Route | undefined;
  deleteAccountData(accountId: string): Promise<void>;
}
