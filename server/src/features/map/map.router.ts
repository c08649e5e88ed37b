import type { ApiRouter } from '../../http/apiRouter.ts';
import { sendGzipBody } from '../../http/compressedBody.ts';
import { mapOperations } from './map.schema.ts';
import type { MapService } from './map.service.ts';

const STYLE_CACHE_CONTROL = 'public, max-age=3600';
const ASSET_CACHE_CONTROL = 'public, max-age=604800';

export function registerMapRoutes(api: ApiRouter, service: MapService): void {
  api.handle(mapOperations.getMapStyle, ({ query, response }) => {
    response.set('Cache-Control', STYLE_CACHE_CONTROL).json(service.getStyle(query));
  });

  api.handle(mapOperations.getMapTile, async ({ params, request, response }) => {
    const tile = await service.getGzipTile(params);
    response.set('Cache-Control', ASSET_CACHE_CONTROL);
    if (!tile) {
      response.status(204).end();
      return;
    }
    await sendGzipBody(request, response.type('application/vnd.mapbox-vector-tile'), tile);
  });

  api.handle(mapOperations.getMapGlyphs, async ({ params, request, response }) => {
    const glyphs = await service.getGzipGlyphs(params.fontstack, params.range.replace('.pbf', ''));
    response.set('Cache-Control', ASSET_CACHE_CONTROL);
    await sendGzipBody(request, response.type('application/x-protobuf'), glyphs);
  });
}
