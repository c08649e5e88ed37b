import type { Request, Response } from 'express';
import type { ApiRouter } from '../../http/apiRouter.ts';
import { createBodyCache, gzipBody, sendGzipBody } from '../../http/compressedBody.ts';
import { getCellRange } from './clusterGrid.ts';
import { placeOperations } from './places.schema.ts';
import type { PublishedPlaceService } from './publishedPlaces.service.ts';

const BODY_CACHE_SIZE_BYTES = 16 * 1024 * 1024;

/** Must run before registerPlaceRoutes, whose `/places/:id` also matches these paths. */
export function registerPublishedPlaceRoutes(api: ApiRouter, service: PublishedPlaceService): void {
  const getCachedBody = createBodyCache(BODY_CACHE_SIZE_BYTES);

  /** Calls loadPage only if neither the client nor the cache has the current version. */
  async function sendVersionedPage(
    { request, response }: { request: Request; response: Response },
    cacheKeyParts: unknown[],
    loadPage: () => Promise<object>,
  ): Promise<void> {
    const version = await service.getCatalogVersion();
    response.set({ ETag: `W/"${version}"`, 'Cache-Control': 'public, no-cache' });
    if (request.fresh) {
      response.status(304).end();
      return;
    }
    const body = await getCachedBody(JSON.stringify([version, ...cacheKeyParts]), async () =>
      gzipBody(JSON.stringify(await loadPage())),
    );
    await sendGzipBody(request, response.type('json'), body);
  }

  api.handle(placeOperations.listPlaces, async (context) => {
    const { bbox, cursor } = context.query;
    await sendVersionedPage(context, ['places', bbox, cursor], () =>
      service.listPlaces(bbox, cursor),
    );
  });

  api.handle(placeOperations.listPlaceClusters, async (context) => {
    const { bbox, zoom, categories } = context.query;
    const cells = getCellRange(bbox, zoom);
    await sendVersionedPage(context, ['clusters', cells, categories], () =>
      service.listClusters(cells, categories),
    );
  });

  api.handle(placeOperations.searchPlaces, async ({ query: { query, lat, lon }, response }) => {
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    response.json(await service.searchPlaces(query, near));
  });
}
