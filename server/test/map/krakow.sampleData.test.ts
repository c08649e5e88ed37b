import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, describe, expect, it } from 'vitest';
import { getSampleMapPaths } from '../../dev/catalogResources.ts';
import { loadDevConfig } from '../../dev/config.ts';
import { openPmtilesTileSource } from '../../src/features/map/pmtilesTileSource.ts';
import { getContainingTile } from '../../src/features/map/tileGrid.ts';
import { buildRoutingGraph } from '../../src/features/routing/buildRoutingGraph.ts';
import { openValhallaLegRouter } from '../../src/features/routing/valhallaLegRouter.ts';
import { measureDistanceM, measureDistanceToLineM } from '../../src/geo/coordinates.ts';
import { decodePolyline } from '../../src/geo/polyline.ts';
import { createRoute, publishPlace } from '../support/catalogFixtures.ts';
import { useTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { useTestServer } from '../support/testServer.ts';

const WAWEL = { lat: 50.0541, lon: 19.9352 };
const TYNIEC = { lat: 50.0189, lon: 19.8023 };
const BARBICAN = { lat: 50.0655, lon: 19.9417 };
const ST_MARYS = { lat: 50.0617, lon: 19.9392 };
const NIEPOLOMICE = { lat: 50.0339, lon: 20.2172 };

const { archivePath, osmExtractPath } = getSampleMapPaths(loadDevConfig().SAMPLE_DATA_DIR);
const directory = useTemporaryDirectory();
const server = useTestServer(async () => {
  const outputDirectory = join(directory.path, 'graph');
  await buildRoutingGraph({ osmExtractPath, outputDirectory });
  return {
    tileSource: await openPmtilesTileSource(archivePath),
    legRouter: await openValhallaLegRouter(outputDirectory),
  };
});

afterAll(() => server.tileSource.close());

async function createLeg(from, to, mode) {
  const curator = await server.createCurator();
  const stops = await Promise.all(
    [from, to].map((position) =>
      publishPlace(curator, { ...position, isDuplicateConfirmed: true }),
    ),
  );
  return (await createRoute(curator, stops, { mode })).legs[0];
}

/** Measures against the map tiles, which are independent of the routing graph. */
async function measureDistanceToRoadM(point) {
  const { z, x, y } = getContainingTile(point, 15);
  const { roads } = new VectorTile(
    new PbfReader(gunzipSync(await server.tileSource.getTile({ z, x, y }))),
  ).layers;
  const distancesM = Array.from(
    { length: roads.length },
    (_, index) => roads.feature(index).toGeoJSON(x, y, z).geometry,
  )
    .flatMap(({ type, coordinates }) => (type === 'LineString' ? [coordinates] : coordinates))
    .map((line) => line.map(([lon, lat]) => ({ lat, lon })))
    .map((line) => measureDistanceToLineM(point, line));
  return Math.min(...distancesM);
}

describe('routing', () => {
  it('follows real paths by bike from Wawel to Tyniec', async () => {
    const points = decodePolyline((await createLeg(WAWEL, TYNIEC, 'bike')).polyline);

    const distancesM = await Promise.all(
      points.filter((_, index) => index % 10 === 0).map(measureDistanceToRoadM),
    );

    expect(points.length).toBeGreaterThan(200);
    expect(Math.max(...distancesM)).toBeLessThan(20);
  });

  it('takes different paths on foot and by bike', async () => {
    const walkLeg = await createLeg(WAWEL, TYNIEC, 'walk');

    expect(walkLeg.source).toBe('routed');
    expect(walkLeg.polyline).not.toBe((await createLeg(WAWEL, TYNIEC, 'bike')).polyline);
  });

  it('makes no detour by bike between neighbouring sights', async () => {
    const { distanceM } = await createLeg(BARBICAN, ST_MARYS, 'bike');

    expect(distanceM).toBeLessThan(2 * measureDistanceM(BARBICAN, ST_MARYS));
  });

  it('draws a straight leg to a stop outside the graph', async () => {
    expect((await createLeg(WAWEL, NIEPOLOMICE, 'bike')).source).toBe('straight');
  });
});

describe('buildRoutingGraph', () => {
  it('leaves no output after a failure', async () => {
    const options = {
      osmExtractPath: directory.writeFile('corrupt.osm.pbf', 'text'),
      outputDirectory: join(directory.path, 'failed'),
    };

    await expect(buildRoutingGraph(options)).rejects.toThrow('failed: exitCode=');

    expect(readdirSync(directory.path)).toEqual(['corrupt.osm.pbf', 'graph']);
  });

  it('does not overwrite a directory', async () => {
    await expect(
      buildRoutingGraph({ osmExtractPath, outputDirectory: directory.path }),
    ).rejects.toThrow('already exists');
  });
});

describe('address suggestion', () => {
  it('names the street and city of a point on the Rynek', async () => {
    const { body } = await server.guest.get('/addresses/suggestion?lat=50.0614&lon=19.9366');

    expect(body.address).toBe('Rynek Główny, Kraków');
  });
});
