import type { TimeCursor } from '../../http/pagination.ts';
import type { Route } from './routes.schema.ts';

/** The part of a route that its editor decides. */
export type RouteContent = Pick<
  Route,
  | 'name'
  | 'description'
  | 'language'
  | 'translations'
  | 'mode'
  | 'stopIds'
  | 'legs'
  | 'startLeg'
  | 'endLeg'
  | 'coverPath'
  | 'coverCredit'
>;

export interface RouteRecord extends RouteContent {
  id: string;
  /** For a curated route, its author: null if the operator imported it or the account is erased. */
  ownerId: string | null;
  isCurated: boolean;
  sourceRouteId: string | null;
  shareToken: string | null;
  /** Whether an earlier share link was revoked, or the route withdrawn from the curated ones. */
  hasRevokedLink: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface RouteRepository {
  /** Returns false if a route with this id exists or was deleted. */
  insertRoute(route: RouteRecord): Promise<boolean>;
  /** Keeps shareToken and hasRevokedLink. Returns false unless updatedAt is expectedUpdatedAt. */
  updateRoute(route: RouteRecord, expectedUpdatedAt: string): Promise<boolean>;
  /** Deletes the route and remembers its id. */
  deleteById(id: string): Promise<void>;
  isDeleted(id: string): Promise<boolean>;
  /** Deletes a user's own routes and anonymises the curated ones. */
  eraseOwner(ownerId: string): Promise<void>;
  findById(id: string): Promise<RouteRecord | null>;
  findByShareToken(shareToken: string): Promise<RouteRecord | null>;
  /** Oldest first. */
  listCuratedAndOwn(
    ownerId: string | null,
    after: TimeCursor | null,
    limit: number,
  ): Promise<RouteRecord[]>;
  /** Returns the route's token, storing newToken if it has none; null if the route is gone. */
  ensureShareToken(id: string, newToken: string): Promise<string | null>;
  /** Also sets hasRevokedLink. */
  clearShareToken(id: string): Promise<void>;
  /** Leaves curated routes shared. */
  clearShareTokensOfOwner(ownerId: string): Promise<void>;
  /** Tells whether a route with this cover is curated, shared or owned by readerId. */
  hasReadableRouteWithCover(coverPath: string, readerId: string | null): Promise<boolean>;
  /** Returns those of paths that are the cover of a route. */
  findReferencedCoverPaths(paths: string[]): Promise<string[]>;
}
