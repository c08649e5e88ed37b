import type { CatalogRepositories } from '../../src/catalog/catalogRepositories.ts';
import { createInMemoryMediaRepository } from './inMemoryMediaRepository.ts';
import { createInMemoryPlaceRepository } from './inMemoryPlaceRepository.ts';
import { createInMemoryRouteRepository } from './inMemoryRouteRepository.ts';

export function createInMemoryCatalogRepositories(): CatalogRepositories {
  return {
    places: createInMemoryPlaceRepository(),
    routes: createInMemoryRouteRepository(),
    media: createInMemoryMediaRepository(),
  };
}
