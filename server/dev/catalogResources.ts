import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogResources } from '../src/catalog/catalogServices.ts';
import { openPmtilesTileSource } from '../src/features/map/pmtilesTileSource.ts';
import { createDiskMediaStore } from '../src/features/media/mediaStore.ts';
import { buildRoutingGraph } from '../src/features/routing/buildRoutingGraph.ts';
import type { LegRouter } from '../src/features/routing/legRouter.ts';
import { openValhallaLegRouter } from '../src/features/routing/valhallaLegRouter.ts';
import { describeError } from '../src/runCommand.ts';
import { createFallbackTileSource } from './basemap/fallbackTileSource.ts';
import { DATA_DIRECTORY } from './config.ts';

const ROUTING_GRAPH_DIRECTORY = join(DATA_DIRECTORY, 'routing-graph');

export function getSampleMapPaths(sampleDataDirectory: string): {
  archivePath: string;
  osmExtractPath: string;
} {
  return {
    archivePath: join(sampleDataDirectory, 'map/tiles/poland-sample.pmtiles'),
    osmExtractPath: join(sampleDataDirectory, 'map/osm/krakow.osm.pbf'),
  };
}

/** Uses the sample tiles and streets where they exist, else the fallback basemap and straight legs. */
export async function openDevCatalogResources(
  sampleDataDirectory: string,
  mediaDirectory: string,
): Promise<CatalogResources> {
  const { archivePath, osmExtractPath } = getSampleMapPaths(sampleDataDirectory);
  return {
    mediaStore: createDiskMediaStore(mediaDirectory),
    tileSource: existsSync(archivePath)
      ? await openPmtilesTileSource(archivePath)
      : createFallbackTileSource(),
    legRouter: existsSync(osmExtractPath) ? createSampleLegRouter(osmExtractPath) : null,
  };
}

/** The first start builds the graph in the background. Only a route save waits for it. */
function createSampleLegRouter(osmExtractPath: string): LegRouter {
  const legRouter = openSampleGraph(osmExtractPath).catch((error: unknown) => {
    console.warn(`New route legs will be straight: ${describeError(error)}`);
    return null;
  });
  return { findPath: async (request) => (await legRouter)?.findPath(request) ?? null };
}

async function openSampleGraph(osmExtractPath: string): Promise<LegRouter> {
  try {
    await buildRoutingGraph({ osmExtractPath, outputDirectory: ROUTING_GRAPH_DIRECTORY });
  } catch (error) {
    // An earlier or concurrent start has built it.
    if (!existsSync(ROUTING_GRAPH_DIRECTORY)) throw error;
  }
  return openValhallaLegRouter(ROUTING_GRAPH_DIRECTORY);
}
