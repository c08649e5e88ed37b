import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { getSampleDataPath, readSampleData } from '@test/sampleData';
import { createTouringDay } from '@test/tour/touringDay';
import { parseGpx } from '@/features/routes';
import { createBounds, isWithinBounds, measureLineLengthM } from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';
import { parsePlaces } from './placesFile';
import { replayFixes } from './replayTour';
import { createFixes } from './trackFixes';

const places = parsePlaces(readSampleData('places/places.geojson'), 30);

async function replayFile(relativePath, speedKmh) {
  const gpx = parseGpx(readSampleData(relativePath));
  const fixes = createFixes(gpx, { accuracyM: 10, speedKmh });
  return replayFixes(fixes, { places, mode: 'bike', clipDurationS: 30 });
}

function readLine(relativePath) {
  return parseGpx(readSampleData(relativePath)).tracks.flatMap(({ segments }) => segments.flat());
}

function listPlaceIdsInRange(line) {
  const bounds = createBounds(line, 80);
  const lineIndex = createLineIndex(line);
  return places
    .filter((place) => isWithinBounds(place, bounds) && lineIndex.findClosestPass(place, 80))
    .map(({ id }) => id);
}

function runReplayCommand(relativePath, ...options) {
  const inputs = [
    '--track',
    getSampleDataPath(relativePath),
    '--places',
    getSampleDataPath('places/places.geojson'),
  ];
  return spawnSync('npm', ['run', '--silent', 'replay', '--', ...inputs, '--json', ...options], {
    encoding: 'utf8',
  });
}

test('the command prints only the JSON report, with the 4 places of the Słupsk ride', () => {
  const { stdout, stderr } = runReplayCommand('tracks/bike-slupsk-ustka-segments.gpx');
  expect(stderr).toBe('');
  expect(JSON.parse(stdout)).toEqual({
    trackName: 'bike-slupsk-ustka-segments',
    inputPointCount: 2080,
    storedPointCount: expect.any(Number),
    distanceM: expect.any(Number),
    durationS: expect.any(Number),
    playbacks: Array(4).fill({
      placeId: expect.any(String),
      triggeredAt: expect.any(String),
      distanceToPlaceM: expect.any(Number),
      outcome: 'completed',
    }),
    announcements: expect.arrayOf({
      placeId: expect.any(String),
      startedAt: expect.any(String),
      distanceToPlaceM: expect.any(Number),
      side: expect.stringMatching(/^(left|right|ahead)$/),
    }),
  });
});

test('the command fails with one line that names the cause', () => {
  expect(runReplayCommand('gpx-samples/togeojson-wpt.gpx')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Cannot use --track .*No line in the file.*\n$/),
  });
});

test.each([
  ['bike-slupsk-ustka-segments', 53_157],
  ['bike-kostrzyn-etrex', 11_513],
  ['rowing-krakow-vistula-strava', 10_696],
])('%s measures %d m within 2 percent', async (name, expectedDistanceM) => {
  const { trip } = await replayFile(`tracks/${name}.gpx`);
  expect(Math.abs(trip.distanceM / expectedDistanceM - 1)).toBeLessThan(0.02);
});

test.each(readdirSync(getSampleDataPath('tracks')).filter((name) => name.endsWith('.gpx')))(
  '%s plays exactly the places within 80 m',
  async (fileName) => {
    const { trip } = await replayFile(`tracks/${fileName}`);
    expect(trip.playedPlaceIds.toSorted()).toEqual(
      listPlaceIdsInRange(readLine(`tracks/${fileName}`)).sort(),
    );
  },
);

describe('a synthesized touring day with sparse points, stops and long breaks', () => {
  const line = [
    'ev10-055-gdansk-poland-gdynia',
    'ev10-056-gdynia-slawoszyno',
    'ev10-057-slawoszyno-leba',
  ].flatMap((name) => readLine(`eurovelo/${name}.gpx`));
  const fixes = createTouringDay(line, 1);
  let trip;

  beforeAll(async () => {
    ({ trip } = await replayFixes(fixes, { places, mode: 'bike', clipDurationS: 30 }));
  }, 120_000);

  test('measures the raw sum of its segments within 2 percent', () => {
    expect(trip.distanceM).toBeGreaterThan(100_000);
    expect(Math.abs(trip.distanceM / measureLineLengthM(fixes) - 1)).toBeLessThan(0.02);
  });

  test('plays exactly the places within 80 m', () => {
    expect(trip.playedPlaceIds).not.toEqual([]);
    expect(trip.playedPlaceIds.toSorted()).toEqual(listPlaceIdsInRange(fixes).sort());
  });
});

test('along EuroVelo 10, at least 2.5 times the places in range are played or announced', async () => {
  const fileNames = readdirSync(getSampleDataPath('eurovelo')).filter((name) =>
    name.startsWith('ev10-'),
  );
  let inRangeCount = 0;
  let mentionedCount = 0;
  for (const fileName of fileNames) {
    const { trip, announcements } = await replayFile(`eurovelo/${fileName}`, 18);
    inRangeCount += listPlaceIdsInRange(readLine(`eurovelo/${fileName}`)).length;
    mentionedCount += new Set([
      ...trip.playedPlaceIds,
      ...announcements.map(({ placeId }) => placeId),
    ]).size;
  }
  expect(inRangeCount).toBeGreaterThan(0);
  expect(mentionedCount).toBeGreaterThanOrEqual(2.5 * inRangeCount);
}, 600_000);
