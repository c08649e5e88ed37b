import { createContentServices } from '../../src/catalog/catalogServices.ts';
import { runDatabaseCommand } from '../../src/cli/runDatabaseCommand.ts';
import { systemClock } from '../../src/clock.ts';
import { databaseConfigSchema, parseConfig, productionConfigSchema } from '../../src/config.ts';
import { createDiskMediaStore } from '../../src/features/media/mediaStore.ts';
import { createPostgresRepositories } from '../../src/repositories.ts';
import { explainFailure } from '../../src/runCommand.ts';
import { seedStarterCatalog } from './seedStarterCatalog.ts';

/** The width of a high-density phone screen. */
const RASTER_WIDTH_PX = 1170;

const { MEDIA_DIR, PUBLIC_BASE_URL } = productionConfigSchema.shape;
const configSchema = databaseConfigSchema.extend({ MEDIA_DIR, PUBLIC_BASE_URL });

await runDatabaseCommand(async (database) => {
  const config = parseConfig(configSchema);
  const repositories = createPostgresRepositories(database);
  const services = createContentServices({
    repositories,
    mediaStore: createDiskMediaStore(config.MEDIA_DIR),
    legRouter: null,
    clock: systemClock,
    publicBaseUrl: config.PUBLIC_BASE_URL,
  });
  const { places, routes } = await explainFailure('Cannot import the starter catalog', () =>
    seedStarterCatalog({
      services,
      repositories,
      mediaDirectory: config.MEDIA_DIR,
      sampleDataDirectory: null,
      rasterWidthPx: RASTER_WIDTH_PX,
    }),
  );
  console.log(`Imported ${places.importedCount} places and ${routes.importedCount} routes`);
  for (const reason of [...places.skipReasons, ...routes.skipReasons]) {
    console.log(`Skipped ${reason}`);
  }
});
