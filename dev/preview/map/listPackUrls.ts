import type { MapPackRequest, MapStyle } from '@/platform';

/** Latin, Polish letters and punctuation. */
const GLYPH_RANGES = ['0-255', '256-511', '8192-8447'];

type PackArea = Pick<MapPackRequest, 'bounds' | 'minZoom' | 'maxZoom'>;

function getTileX(lon: number, zoom: number): number {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom);
}

function getTileY(lat: number, zoom: number): number {
  return Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom);
}

function listTileUrls(template: string, { bounds, minZoom, maxZoom }: PackArea): string[] {
  const [west, south, east, north] = bounds;
  const urls: string[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
    for (let x = getTileX(west, zoom); x <= getTileX(east, zoom); x += 1) {
      for (let y = getTileY(north, zoom); y <= getTileY(south, zoom); y += 1) {
        urls.push(template.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
      }
    }
  }
  return urls;
}

function listGlyphUrls({ glyphs, layers }: MapStyle): string[] {
  if (!glyphs) return [];
  const fontValues: unknown[] = layers.map(
    (layer) => layer.type === 'symbol' && layer.layout?.['text-font'],
  );
  // `text-font` can be an expression, in which only the font names contain a space.
  const fontNames = fontValues
    .flat(Infinity)
    .filter((value): value is string => typeof value === 'string' && value.includes(' '));
  return [...new Set(fontNames)].flatMap((fontName) =>
    GLYPH_RANGES.map((range) => glyphs.replace('{fontstack}', fontName).replace('{range}', range)),
  );
}

/** The normalized URLs of the tiles and glyphs that `style` needs within `area`. */
export function listPackUrls(style: MapStyle, area: PackArea): string[] {
  const tileUrls = Object.values(style.sources).flatMap((source) => {
    if (source.type !== 'vector' || !source.tiles?.[0]) return [];
    const maxZoom = Math.min(area.maxZoom, source.maxzoom ?? Infinity);
    const minZoom = Math.min(area.minZoom, maxZoom);
    return listTileUrls(source.tiles[0], { bounds: area.bounds, minZoom, maxZoom });
  });
  return [...listGlyphUrls(style), ...tileUrls].map((url) => new URL(url).href);
}
