import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.ts';

/** A meridian that separates tiles at every zoom from 3. */
const TILE_EDGE_LON = 22.5;

/** Returns a TileSource that cuts tiles from `{ layerName: GeoJSON features }`. */
function createTileSource(featuresByLayer) {
  const indexes = Object.entries(featuresByLayer).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: 15 }),
  ]);
  return {
    attribution: 'Test data',
    minZoom: 0,
    maxZoom: 15,
    async getTile({ z, x, y }) {
      const layers = indexes
        .map(([name, index]) => [name, index.getTile(z, x, y)])
        .filter(([, layer]) => layer?.features.length);
      return layers.length > 0 ? gzipSync(fromGeojsonVt(Object.fromEntries(layers))) : null;
    },
  };
}

function createStreet(properties, lon) {
  const geometry = { type: 'LineString', coordinates: [50.99, 51.01].map((lat) => [lon, lat]) };
  return { type: 'Feature', properties: { kind: 'minor_road', ...properties }, geometry };
}

function createLocality(name, population, lon) {
  const geometry = { type: 'Point', coordinates: [lon, 51] };
  return { type: 'Feature', properties: { kind: 'locality', name, population }, geometry };
}

const server = useTestServer(() => ({
  tileSource: createTileSource({
    roads: [
      createStreet({ name: 'Lipowa' }, 22),
      createStreet({}, 22.0005),
      createStreet({ name: 'Linia 7', kind: 'rail' }, 22.0005),
      createStreet({ name: 'Polna' }, 22.002),
      createStreet({ name: 'Graniczna' }, TILE_EDGE_LON + 0.001),
    ],
    places: [createLocality('Miasto', 500_000, 22), createLocality('Wieś', 500, 22.13)],
  }),
}));

async function suggestAddress(lon, lat = 51) {
  return (await server.guest.get('/addresses/suggestion').query({ lat, lon }).expect(200)).body;
}

describe('GET /addresses/suggestion', () => {
  it('joins the nearest named street and the locality', async () => {
    expect(await suggestAddress(22.0005)).toEqual({
      address: 'Lipowa, Miasto',
      street: 'Lipowa',
      locality: 'Miasto',
    });
  });

  it('finds a street in the neighbouring tile', async () => {
    expect((await suggestAddress(TILE_EDGE_LON - 0.001)).street).toBe('Graniczna');
  });

  it("names a city in its outskirts, although a village's centre is nearer", async () => {
    expect((await suggestAddress(22.1)).address).toBe('Miasto');
  });

  it('names a village beside a city', async () => {
    expect((await suggestAddress(22.132)).address).toBe('Wieś');
  });

  it.each([53, 90])('has no suggestion far from all data, at lat=%d', async (lat) => {
    expect((await suggestAddress(22, lat)).address).toBeNull();
  });
});
