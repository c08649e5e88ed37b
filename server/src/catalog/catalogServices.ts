import type { Clock } from '../clock.ts';
import {
  createAddressService,
  type AddressService,
} from '../features/addresses/addresses.service.ts';
import {
  createPlaceImportService,
  type PlaceImportService,
} from '../features/import/placeImport.service.ts';
import { createMapService, type MapService } from '../features/map/map.service.ts';
import type { TileSource } from '../features/map/tileSource.ts';
import { createMediaService, type MediaService } from '../features/media/media.service.ts';
import {
  createMediaAccessService,
  type MediaAccessService,
} from '../features/media/mediaAccess.service.ts';
import {
  createMediaCleanupService,
  type MediaCleanupService,
} from '../features/media/mediaCleanup.service.ts';
import type { MediaStore } from '../features/media/mediaStore.ts';
import { listMediaPaths } from '../features/places/placeRules.ts';
import { createPlaceService, type PlaceService } from '../features/places/places.service.ts';
import {
  createPublishedPlaceService,
  type PublishedPlaceService,
} from '../features/places/publishedPlaces.service.ts';
import { createRouteService, type RouteService } from '../features/routes/routes.service.ts';
import type { LegRouter } from '../features/routing/legRouter.ts';
import type { Repositories } from '../repositories.ts';

/** The files that the catalog reads and writes beside the database. */
export interface CatalogResources {
  mediaStore: MediaStore;
  tileSource: TileSource;
  /** Null without a routing graph. New legs are then straight. */
  legRouter: LegRouter | null;
}

interface ContentDependencies extends Omit<CatalogResources, 'tileSource'> {
  repositories: Repositories;
  clock: Clock;
  publicBaseUrl: string;
}

export interface ContentServices {
  media: MediaService;
  mediaAccess: MediaAccessService;
  mediaCleanup: MediaCleanupService;
  places: PlaceService;
  publishedPlaces: PublishedPlaceService;
  placeImport: PlaceImportService;
  routes: RouteService;
  /** Idempotent. Runs after the user's trips are deleted and before the profile is. */
  eraseCatalogData(userId: string): Promise<void>;
}

export interface CatalogServices extends ContentServices {
  map: MapService;
  addresses: AddressService;
}

export function createCatalogServices(
  dependencies: ContentDependencies & CatalogResources,
): CatalogServices {
  return {
    ...createContentServices(dependencies),
    map: createMapService(dependencies.tileSource, dependencies.publicBaseUrl),
    addresses: createAddressService(dependencies.tileSource),
  };
}

/** The services that need no map data, which is all that an import command uses. */
export function createContentServices({
  repositories,
  ...dependencies
}: ContentDependencies): ContentServices {
  const storage = {
    ...dependencies,
    placeRepository: repositories.places,
    routeRepository: repositories.routes,
    mediaRepository: repositories.media,
  };
  const media = createMediaService(storage);
  const mediaCleanup = createMediaCleanupService({
    ...storage,
    findReferencedPaths: (paths) => findReferencedPaths(repositories, paths),
  });
  return {
    media,
    mediaCleanup,
    mediaAccess: createMediaAccessService(storage),
    places: createPlaceService({ ...storage, media }),
    publishedPlaces: createPublishedPlaceService(repositories.places),
    placeImport: createPlaceImportService({ ...storage, media }),
    routes: createRouteService({
      ...storage,
      media,
      async findPlacesByIds(ids) {
        const places = await repositories.places.findByIds(ids);
        return new Map(places.map((place) => [place.id, place]));
      },
    }),
    async eraseCatalogData(userId) {
      await repositories.routes.eraseOwner(userId);
      await repositories.places.eraseCreator(userId);
      await mediaCleanup.eraseUploadsOfOwner(userId);
    },
  };
}

async function findReferencedPaths(
  { places, routes, trips }: Repositories,
  paths: string[],
): Promise<string[]> {
  const referencedPaths = new Set([
    ...(await places.findByMediaPaths(paths)).flatMap(listMediaPaths),
    ...(await routes.findReferencedCoverPaths(paths)),
    ...(await trips.findReferencedTrackPaths(paths)),
  ]);
  return paths.filter((path) => referencedPaths.has(path));
}
