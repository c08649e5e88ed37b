import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, FeatureCollection } from 'geojson';
import GeoJSONVT, { type LegacyFeature, type LegacyTile } from 'geojson-vt';
import type { TileCoordinates, TileSource } from '../../src/features/map/tileSource.ts';
import { readNaturalEarthLayers } from './naturalEarth.ts';

const MAX_ZOOM = 15;
const TILE_EXTENT = 4096;

type LayerIndexes = Map<string, GeoJSONVT>;

/** A simplified map of Poland, with streets where the curated routes run. Needs no download. */
export function createFallbackTileSource(): TileSource {
  let layerIndexes: Promise<LayerIndexes> | undefined;
  return {
    // The street corners in layers/ were located on an OpenStreetMap rendering.
    attribution: 'Simplified map · © OSM contributors',
    polishAttribution: 'Mapa uproszczona · © autorzy OSM',
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    async getTile(coordinates) {
      // Built on the first request, so that indexing does not delay the server's start.
      layerIndexes ??= buildLayerIndexes();
      return encodeTile(await layerIndexes, coordinates);
    },
  };
}

async function buildLayerIndexes(): Promise<LayerIndexes> {
  const naturalEarth = await readNaturalEarthLayers();
  const landuse = await readDrawnLayer('landuse');
  const layers = {
    ...naturalEarth,
    water: [...naturalEarth.water, ...(await readDrawnLayer('water'))],
    landuse,
    // Below zoom 7, the style reads forests from landcover instead of landuse.
    landcover: landuse.filter(({ properties }) => properties?.kind === 'forest'),
    buildings: await readDrawnLayer('buildings'),
    roads: await readDrawnLayer('roads'),
    places: await readDrawnLayer('places'),
  };
  return new Map(
    Object.entries(layers).map(([layerName, features]) => [
      layerName,
      new GeoJSONVT(
        { type: 'FeatureCollection', features },
        { maxZoom: MAX_ZOOM, extent: TILE_EXTENT },
      ),
    ]),
  );
}

async function readDrawnLayer(layerName: string): Promise<Feature[]> {
  const text = await readFile(join(import.meta.dirname, 'layers', `${layerName}.geojson`), 'utf8');
  return (JSON.parse(text) as FeatureCollection).features;
}

function encodeTile(layerIndexes: LayerIndexes, { z, x, y }: TileCoordinates): Buffer {
  const layers: Record<string, LegacyTile> = {};
  for (const [layerName, index] of layerIndexes) {
    const features = index
      .getTile(z, x, y)
      ?.features.filter((feature) => isVisibleAtZoom(feature, z));
    if (features?.length) layers[layerName] = { features };
  }
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}

function isVisibleAtZoom({ tags }: LegacyFeature, zoom: number): boolean {
  return zoom >= Number(tags?.min_zoom ?? 0) && zoom <= Number(tags?.max_zoom ?? MAX_ZOOM);
}
