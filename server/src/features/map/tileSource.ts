/** Address of a tile in the XYZ scheme. Callers guarantee 0 <= x, y < 2 ** z. */
export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/**
 * Vector tiles in the Protomaps basemap schema (layers earth, water, landcover, landuse, roads,
 * buildings, boundaries, places). The map style draws them, and address suggestion reads `name`
 * from `roads` lines and from `places` points of kind `locality`.
 */
export interface TileSource {
  /** Credit for the data, shown on the map. May contain HTML links. */
  readonly attribution: string;
  /** Replaces `attribution` in the Polish style. */
  readonly polishAttribution?: string;
  readonly minZoom: number;
  /** Highest zoom that has tiles. Clients scale those tiles up beyond it. */
  readonly maxZoom: number;
  /** Returns the gzip-compressed Mapbox Vector Tile, or null where the source has none. */
  getTile(coordinates: TileCoordinates): Promise<Buffer | null>;
}
