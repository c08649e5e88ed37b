import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { Coordinates } from '../../geo/coordinates.ts';
import type { TileCoordinates, TileSource } from '../map/tileSource.ts';

interface Street {
  name: string;
  line: Coordinates[];
}

export interface Locality extends Coordinates {
  name: string;
  population: number;
}

const STREET_KINDS = new Set<unknown>(['highway', 'major_road', 'minor_road', 'path', 'other']);
/** The basemap schema also files fields, hamlets and farms under the kind `locality`. */
const NON_SETTLEMENT_KIND_DETAILS = new Set<unknown>([
  'locality',
  'hamlet',
  'farm',
  'isolated_dwelling',
  'allotments',
]);

const gunzipAsync = promisify(gunzip);

export async function readStreets(
  tileSource: TileSource,
  tile: TileCoordinates,
): Promise<Street[]> {
  const roads = await readNamedFeatures(tileSource, tile, 'roads');
  return roads.flatMap((road) => toStreets(road, tile));
}

export async function readLocalities(
  tileSource: TileSource,
  tile: TileCoordinates,
): Promise<Locality[]> {
  const places = await readNamedFeatures(tileSource, tile, 'places');
  return places.flatMap((place) => toLocalities(place, tile));
}

async function readNamedFeatures(
  tileSource: TileSource,
  tile: TileCoordinates,
  layerName: string,
): Promise<VectorTileFeature[]> {
  const compressedTile = await tileSource.getTile(tile);
  if (!compressedTile) return [];
  const layer = new VectorTile(new PbfReader(await gunzipAsync(compressedTile))).layers[layerName];
  if (!layer) return [];
  const features = Array.from({ length: layer.length }, (_, index) => layer.feature(index));
  return features.filter((feature) => feature.properties.name);
}

function toStreets(feature: VectorTileFeature, { x, y, z }: TileCoordinates): Street[] {
  if (!STREET_KINDS.has(feature.properties.kind)) return [];
  const name = String(feature.properties.name);
  const { geometry } = feature.toGeoJSON(x, y, z);
  if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return [];
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((positions) => ({ name, line: positions.map(toCoordinates) }));
}

function toLocalities(feature: VectorTileFeature, { x, y, z }: TileCoordinates): Locality[] {
  const { name, kind, kind_detail: kindDetail, population = 0 } = feature.properties;
  if (kind !== 'locality' || NON_SETTLEMENT_KIND_DETAILS.has(kindDetail)) return [];
  const { geometry } = feature.toGeoJSON(x, y, z);
  if (geometry.type !== 'Point') return [];
  return [
    { ...toCoordinates(geometry.coordinates), name: String(name), population: Number(population) },
  ];
}

function toCoordinates([lon = NaN, lat = NaN]: number[]): Coordinates {
  return { lat, lon };
}
