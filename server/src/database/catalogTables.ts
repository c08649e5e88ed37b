import type { JSONColumnType } from 'kysely';
import type { MediaRecord } from '../features/media/media.repository.ts';
import type { Place, PlaceCategory } from '../features/places/places.schema.ts';
import type { RouteRecord } from '../features/routes/routes.repository.ts';
import type { RouteLeg } from '../features/routes/routes.schema.ts';
import type { BoundingBox } from '../geo/coordinates.ts';

interface PlacesTable extends Omit<Place, 'translations'> {
  translations: JSONColumnType<Place['translations']>;
  searchText: string;
  mediaPaths: string[];
}

interface PlaceCellsTable extends BoundingBox {
  zoom: number;
  x: number;
  y: number;
  category: PlaceCategory;
  placeCount: number;
  latSum: number;
  lonSum: number;
}

interface RoutesTable extends Omit<RouteRecord, 'translations' | 'legs' | 'startLeg' | 'endLeg'> {
  translations: JSONColumnType<RouteRecord['translations']>;
  legs: JSONColumnType<RouteLeg[]>;
  startLeg: JSONColumnType<RouteLeg | null, string | null, string | null>;
  endLeg: JSONColumnType<RouteLeg | null, string | null, string | null>;
}

export interface CatalogTables {
  media: MediaRecord;
  places: PlacesTable;
  placeCells: PlaceCellsTable;
  catalogVersion: { version: string };
  routes: RoutesTable;
  deletedRoutes: { id: string };
}
