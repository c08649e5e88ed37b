import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';
import { createAddressService } from '../../src/features/addresses/addresses.service.ts';
import { getContainingTile } from '../../src/features/map/tileGrid.ts';
import { measureDistanceToLineM } from '../../src/geo/coordinates.ts';
import { readStarterCatalog } from '../seed/starterCatalog.ts';
import { createFallbackTileSource } from './fallbackTileSource.ts';

const FLORIANSKA_STREET = { lat: 50.0635, lon: 19.9402 };
const BALTIC_SEA = { lat: 55.3, lon: 17.5 };
const INLAND_FARMLAND = { lat: 52.4, lon: 18.7 };
const MAX_ROUTE_TO_ROAD_DISTANCE_M = 10;

const tileSource = createFallbackTileSource();

async function readFeatures(layerName, position, zoom) {
  const { z, x, y } = getContainingTile(position, zoom);
  const tileBytes = gunzipSync(await tileSource.getTile({ z, x, y }));
  const layer = new VectorTile(new PbfReader(tileBytes)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index).toGeoJSON(x, y, z),
  );
}

async function readPropertyValues(propertyName, layerName, position, zoom) {
  const features = await readFeatures(layerName, position, zoom);
  return features.map(({ properties }) => properties[propertyName]);
}

async function measureDistanceToRoadM(position) {
  const roads = await readFeatures('roads', position, tileSource.maxZoom);
  const lines = roads
    .flatMap(({ geometry }) =>
      geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((line) => line.map(([lon, lat]) => ({ lat, lon })));
  return Math.min(...lines.map((line) => measureDistanceToLineM(position, line)));
}

/** Ray casting with the even-odd rule, which also accounts for the polygon's holes. */
async function isInOcean({ lat, lon }) {
  const features = await readFeatures('water', { lat, lon }, 12);
  const crossedEdges = features
    .filter(({ properties }) => properties.kind === 'ocean')
    .flatMap(({ geometry }) => geometry.coordinates.flat(geometry.type === 'Polygon' ? 0 : 1))
    .flatMap((ring) => ring.slice(1).map((end, index) => [ring[index], end]))
    .filter(
      ([[startLon, startLat], [endLon, endLat]]) =>
        startLat > lat !== endLat > lat &&
        lon < startLon + ((endLon - startLon) * (lat - startLat)) / (endLat - startLat),
    );
  return crossedEdges.length % 2 === 1;
}

describe('fallback tile source', () => {
  it('says that the map is simplified', () => {
    expect(tileSource.attribution).toContain('Simplified map');
  });

  it.each([
    ['without a hole at sea', BALTIC_SEA, 1],
    ['with a hole over land', INLAND_FARMLAND, 2],
  ])('encodes the ocean polygon %s', async (_description, position, expectedRingCount) => {
    const [ocean] = await readFeatures('water', position, 12);

    expect(ocean.geometry.type).toBe('Polygon');
    expect(ocean.geometry.coordinates).toHaveLength(expectedRingCount);
  });

  it('has no starter place in the ocean', async () => {
    expect(await isInOcean(BALTIC_SEA)).toBe(true);
    for (const place of readStarterCatalog().places) {
      expect(await isInOcean(place), place.slug).toBe(false);
    }
  });

  it('omits a feature below its min_zoom', async () => {
    const names = await readPropertyValues('name', 'places', FLORIANSKA_STREET, 4);

    expect(names).toEqual(expect.arrayContaining(['Polska', 'Warszawa', 'Kraków']));
    expect(names).not.toContain('Kazimierz');
  });

  it('omits a feature above its max_zoom', async () => {
    const countryLabelPosition = { lat: 53.15, lon: 19.9 };

    expect(await readPropertyValues('name', 'places', countryLabelPosition, 5)).toContain('Polska');
    expect(await readPropertyValues('name', 'places', countryLabelPosition, 6)).not.toContain(
      'Polska',
    );
  });

  it('supports address suggestions in Kraków', async () => {
    const { address } = await createAddressService(tileSource).suggestAddress(FLORIANSKA_STREET);

    expect(address).toBe('Floriańska, Kraków');
  });

  it.each(readStarterCatalog().routes)('has a street or path under $slug', async ({ legs }) => {
    const distancesM = await Promise.all(legs.flat().map(measureDistanceToRoadM));

    expect(Math.max(...distancesM)).toBeLessThan(MAX_ROUTE_TO_ROAD_DISTANCE_M);
  });
});
