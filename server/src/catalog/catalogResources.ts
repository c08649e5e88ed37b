import { access, constants, mkdir } from 'node:fs/promises';
import type { ProductionConfig } from '../config.ts';
import { openPmtilesTileSource } from '../features/map/pmtilesTileSource.ts';
import { createDiskMediaStore } from '../features/media/mediaStore.ts';
import { openValhallaLegRouter } from '../features/routing/valhallaLegRouter.ts';
import { explainFailure } from '../runCommand.ts';
import type { CatalogResources } from './catalogServices.ts';

/** Opens the configured files, so that a wrong path fails at start and not on the first request. */
export async function openCatalogResources(config: ProductionConfig): Promise<CatalogResources> {
  const { MEDIA_DIR, MAP_ARCHIVE_PATH, ROUTING_GRAPH_DIR } = config;
  await explainFailure('Cannot write to MEDIA_DIR', async () => {
    await mkdir(MEDIA_DIR, { recursive: true });
    await access(MEDIA_DIR, constants.W_OK);
  });
  return {
    mediaStore: createDiskMediaStore(MEDIA_DIR),
    tileSource: await explainFailure('Cannot open MAP_ARCHIVE_PATH', () =>
      openPmtilesTileSource(MAP_ARCHIVE_PATH),
    ),
    legRouter: ROUTING_GRAPH_DIR
      ? await explainFailure('Cannot open ROUTING_GRAPH_DIR', () =>
          openValhallaLegRouter(ROUTING_GRAPH_DIR),
        )
      : null,
  };
}
