import type { Language } from '../../http/common.schema.ts';
import { createBodyCache, gzipBody } from '../../http/compressedBody.ts';
import type { MapTheme } from './basemapFlavor.ts';
import { readGlyphRange } from './glyphs.ts';
import { createMapStyle, type MapStyle } from './mapStyle.ts';
import { formatTileKey } from './tileGrid.ts';
import type { TileCoordinates, TileSource } from './tileSource.ts';

export interface MapService {
  getStyle(options: { theme: MapTheme; language: Language }): MapStyle;
  /** Returns null for an empty tile. */
  getGzipTile(coordinates: TileCoordinates): Promise<Buffer | null>;
  getGzipGlyphs(fontStack: string, range: string): Promise<Buffer>;
}

const BODY_CACHE_SIZE_BYTES = 16 * 1024 * 1024;
const EMPTY_TILE = Buffer.alloc(0);

export function createMapService(tileSource: TileSource, publicBaseUrl: string): MapService {
  const getCachedBody = createBodyCache(BODY_CACHE_SIZE_BYTES);
  return {
    getStyle: (options) => createMapStyle(tileSource, { ...options, publicBaseUrl }),
    async getGzipTile(coordinates) {
      const tile = await getCachedBody(
        `tiles/${formatTileKey(coordinates)}`,
        async () => (await tileSource.getTile(coordinates)) ?? EMPTY_TILE,
      );
      return tile === EMPTY_TILE ? null : tile;
    },
    getGzipGlyphs: (fontStack, range) =>
      getCachedBody(`glyphs/${range}/${fontStack}`, async () =>
        gzipBody(await readGlyphRange(fontStack, range)),
      ),
  };
}
