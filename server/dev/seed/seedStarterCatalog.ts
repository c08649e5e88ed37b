import type { ContentServices } from '../../src/catalog/catalogServices.ts';
import { createDiskMediaStore } from '../../src/features/media/mediaStore.ts';
import { ApiError } from '../../src/http/errors.ts';
import type { Repositories } from '../../src/repositories.ts';
import { readSamplePhotos } from './samplePhotos.ts';
import { readStarterCatalog, type StarterPlace, type StarterRoute } from './starterCatalog.ts';
import { preparePlaceRequest, prepareRouteRequest, type MediaContext } from './starterRequests.ts';
import { createSvgImporter } from './svgImporter.ts';

interface SeedOptions {
  services: ContentServices;
  repositories: Pick<Repositories, 'media' | 'places' | 'routes'>;
  /** The directory that `services.media` stores files in. */
  mediaDirectory: string;
  /** Photos are attached from this directory if it exists. */
  sampleDataDirectory: string | null;
  /** Width of the photos rasterized from illustrations and covers. */
  rasterWidthPx?: number;
}

interface ImportSummary {
  importedCount: number;
  /** One per entry that a service refused, such as a duplicate of the operator's own place. */
  skipReasons: string[];
}

/** Twice the SVG width. Rasterizing dominates the CPU time of seeding an empty database. */
const DEFAULT_RASTER_WIDTH_PX = 780;

/** Imports the places and routes that are not stored yet. Stored ones keep a curator's edits. */
export async function seedStarterCatalog(
  options: SeedOptions,
): Promise<{ places: ImportSummary; routes: ImportSummary }> {
  const { places, routes } = readStarterCatalog();
  const samplePhotos = await readSamplePhotos(options.sampleDataDirectory);
  const importSvg = createSvgImporter({
    mediaStore: createDiskMediaStore(options.mediaDirectory),
    mediaRepository: options.repositories.media,
    widthPx: options.rasterWidthPx ?? DEFAULT_RASTER_WIDTH_PX,
  });
  const context = { ...options, media: options.services.media, samplePhotos, importSvg };
  return {
    places: await importMissingPlaces(places, context),
    routes: await importMissingRoutes(routes, context),
  };
}

async function importMissingPlaces(
  places: StarterPlace[],
  context: SeedOptions & MediaContext,
): Promise<ImportSummary> {
  const storedPlaces = await context.repositories.places.findByIds(places.map(({ id }) => id));
  const storedIds = new Set(storedPlaces.map(({ id }) => id));
  const missingPlaces = places.filter(({ id }) => !storedIds.has(id));
  const requests = await Promise.all(
    missingPlaces.map((place) => preparePlaceRequest(place, context)),
  );
  const outcomes = await context.services.placeImport.importPlaces(requests);
  return {
    importedCount: outcomes.filter(({ status }) => status === 'imported').length,
    skipReasons: outcomes.flatMap((outcome, index) =>
      outcome.status === 'skipped' ? `slug=${missingPlaces[index]?.slug}: ${outcome.reason}` : [],
    ),
  };
}

async function importMissingRoutes(
  routes: StarterRoute[],
  context: SeedOptions & MediaContext,
): Promise<ImportSummary> {
  const summary: ImportSummary = { importedCount: 0, skipReasons: [] };
  const repository = context.repositories.routes;
  // The API sorts by creation time, then by id. Importing in id order makes both keys agree.
  for (const route of routes.toSorted((first, second) => first.id.localeCompare(second.id))) {
    if ((await repository.findById(route.id)) || (await repository.isDeleted(route.id))) continue;
    try {
      await context.services.routes.importCuratedRoute(await prepareRouteRequest(route, context));
      summary.importedCount += 1;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      summary.skipReasons.push(`slug=${route.slug}: ${error.message}`);
    }
  }
  return summary;
}
