import type { Coordinates } from '../../geo/coordinates.ts';

export interface PathRequest {
  from: Coordinates;
  to: Coordinates;
  mode: 'walk' | 'bike';
}

export interface LegRouter {
  /** Returns a path along streets, or null if there is none. */
  findPath(request: PathRequest): Promise<Coordinates[] | null>;
}
