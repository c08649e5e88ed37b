import type { Database } from '../database/database.ts';
import {
  createPostgresMediaRepository,
  type MediaRepository,
} from '../features/media/media.repository.ts';
import type { PlaceRepository } from '../features/places/places.repository.ts';
import { createPostgresPlaceRepository } from '../features/places/postgresPlaceRepository.ts';
import { createPostgresRouteRepository } from '../features/routes/postgresRouteRepository.ts';
import type { RouteRepository } from '../features/routes/routes.repository.ts';

export interface CatalogRepositories {
  places: PlaceRepository;
  routes: RouteRepository;
  media: MediaRepository;
}

export function createPostgresCatalogRepositories(database: Database): CatalogRepositories {
  return {
    places: createPostgresPlaceRepository(database),
    routes: createPostgresRouteRepository(database),
    media: createPostgresMediaRepository(database),
  };
}
