import type { Coordinates } from '../../geo/coordinates.ts';
import type { TravelMode } from '../../http/common.schema.ts';

export interface PathRequest {
  from: Coordinates;
  to: Coordinates;
  mode: TravelMode;
}

export interface LegRouter {
  /** Returns a path along streets, or null if there is none. */
  findPath(request: PathRequest): Promise<Coordinates[] | null>;
}
