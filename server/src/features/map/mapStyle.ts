import { layers } from '@protomaps/basemaps';
import { createBasemapFlavor, type MapTheme } from './basemapFlavor.ts';
import type { TileSource } from './tileSource.ts';

type StyleLayer = ReturnType<typeof layers>[number];

/** The subset of the MapLibre style specification that the basemap uses. */
export interface MapStyle {
  version: 8;
  name: string;
  glyphs: string;
  sources: Record<
    string,
    { type: 'vector'; tiles: string[]; minzoom: number; maxzoom: number; attribution: string }
  >;
  layers: StyleLayer[];
}

interface MapStyleOptions {
  theme: MapTheme;
  language: string;
  publicBaseUrl: string;
}

const SOURCE_ID = 'basemap';
const SPRITE_ONLY_LAYER_IDS = new Set(['roads_oneway', 'roads_shields']);

/** Tile and glyph URLs do not depend on theme or language, so one offline pack serves every style. */
export function createMapStyle(
  tileSource: TileSource,
  { theme, language, publicBaseUrl }: MapStyleOptions,
): MapStyle {
  return {
    version: 8,
    name: `Po Drodze ${theme}`,
    glyphs: `${publicBaseUrl}/map/glyphs/{fontstack}/{range}`,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${publicBaseUrl}/map/tiles/{z}/{x}/{y}`],
        minzoom: tileSource.minZoom,
        maxzoom: tileSource.maxZoom,
        attribution: (language === 'pl' && tileSource.polishAttribution) || tileSource.attribution,
      },
    },
    layers: layers(SOURCE_ID, createBasemapFlavor(theme), { lang: language })
      .filter((layer) => !SPRITE_ONLY_LAYER_IDS.has(layer.id))
      .map((layer) => simplifyLabel(layer, language)),
  };
}

/** Drops the icon, which needs a sprite, and the names in other scripts, which need more fonts. */
function simplifyLabel(layer: StyleLayer, language: string): StyleLayer {
  if (layer.type !== 'symbol' || layer.id === 'address_label') return layer;
  const layout = { ...layer.layout };
  delete layout['icon-image'];
  delete layout['text-variable-anchor'];
  layout['text-field'] = ['coalesce', ['get', `name:${language}`], ['get', 'name']];
  return { ...layer, layout };
}
