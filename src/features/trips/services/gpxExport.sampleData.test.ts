import { execFileSync, spawnSync } from 'node:child_process';
import { createTestServices } from '@test/createTestServices';
import { recordTrip } from '@test/offline/tracks';
import { getSampleDataPath, readSampleData } from '@test/sampleData';
import { parseGpx } from '@/features/routes';

const points = parseGpx(readSampleData('tracks/bike-slupsk-ustka-segments.gpx'))
  .tracks.flatMap(({ segments }) => segments.flat())
  .map(({ lat, lon, elevationM, timeMs }, index) => ({
    t: new Date(timeMs).toISOString(),
    lat,
    lon,
    ele: index % 7 === 0 ? null : elevationM,
    acc: 10,
  }));
let gpxText;

beforeAll(async () => {
  const { services } = await createTestServices();
  const trip = await recordTrip(services, {
    points,
    routeName: 'Słupsk & Ustka: „zażółć gęślą jaźń”',
  });
  gpxText = (await services.tripService.exportGpx(trip)).text;
});

test('the export validates against the GPX 1.1 schema', () => {
  const schemaPath = getSampleDataPath('schema/gpx-1.1.xsd');

  const result = spawnSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, '-'], {
    input: gpxText,
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 0, stderr: '- validates\n' });
});

test('GPSBabel reads every stored point', () => {
  const csv = execFileSync('gpsbabel', ['-t', '-i', 'gpx', '-f', '-', '-o', 'unicsv', '-F', '-'], {
    input: gpxText,
    encoding: 'utf8',
  });

  const [, ...rows] = csv.trim().split('\n');
  expect(rows).toHaveLength(points.length);
});
