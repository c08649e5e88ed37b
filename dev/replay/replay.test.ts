import { getPoint, HOUR_MS } from '@test/tour/tourDriver';
import { toCoordinates } from '@/shared/geo';
import { parsePlaces } from './placesFile';
import { parseReplayOptions } from './replayOptions';
import { replayFixes } from './replayTour';
import { createFixes } from './trackFixes';

const START_TIME_MS = Date.UTC(2026, 5, 1);

/** 1 km to the east in 200 s. */
function createSegment(startEastM = 0, startOffsetMs = 0) {
  return Array.from({ length: 21 }, (_, index) => ({
    ...getPoint(startEastM + 50 * index),
    elevationM: null,
    timeMs: START_TIME_MS + startOffsetMs + 10_000 * index,
  }));
}

function createGpx(segments) {
  return { tracks: [{ name: null, segments }], pointCount: segments.flat().length };
}

function replaySegments(segments, { places = [], speedKmh = undefined } = {}) {
  const fixes = createFixes(createGpx(segments), { accuracyM: 10, speedKmh });
  return replayFixes(fixes, { places, mode: 'bike', clipDurationS: 30 });
}

function parseFeatures(features) {
  return parsePlaces(Buffer.from(JSON.stringify({ features })), 30);
}

const gate = { id: 7, geometry: { type: 'Point', coordinates: toCoordinates(getPoint(1000)) } };

test('a clip at the end of the track completes without adding to the duration', async () => {
  const { trip } = await replaySegments([createSegment()], { places: parseFeatures([gate]) });
  expect(trip).toMatchObject({
    durationS: 200,
    playbackLog: [{ placeId: '7', outcome: 'completed' }],
  });
});

test("speedKmh replaces the file's times", async () => {
  const { trip } = await replaySegments([createSegment()], { speedKmh: 45 });
  expect(trip.durationS).toBeCloseTo(80, -1);
});

test.each([null, START_TIME_MS])('a file whose times are all %s asks for --speed-kmh', (timeMs) => {
  const gpx = createGpx([createSegment().map((point) => ({ ...point, timeMs }))]);
  expect(() => createFixes(gpx, { accuracyM: 10 })).toThrow('--speed-kmh');
});

test.each([
  ['segments out of order', [createSegment().slice(10), createSegment().slice(0, 10)]],
  [
    'a stray point from an earlier day',
    [createSegment(-9000, -48 * HOUR_MS).slice(0, 1), createSegment()],
  ],
  ['one time in the future', [createSegment().with(5, createSegment(0, 48 * HOUR_MS)[5])]],
  ['one time in the past', [createSegment().with(1, createSegment(0, -48 * HOUR_MS)[1])]],
])('a recording with %s keeps its distance', async (_, segments) => {
  expect((await replaySegments(segments)).trip.distanceM).toBe(1000);
});

test('the points after an overnight pause are reported as unused', async () => {
  const result = await replaySegments([createSegment(), createSegment(1000, 12 * HOUR_MS)]);
  expect(result).toMatchObject({ trip: { distanceM: 1000 }, unusedFixCount: 21 });
});

test.each([
  [[], '--track is required'],
  [['--track', 'a.gpx', '--mode', 'car'], '--mode to be bike or walk, received "car"'],
  [['--track', 'a.gpx', '--speed-kmh', '0'], '--speed-kmh to be a positive number'],
  [['--track', 'a.gpx', '--fast'], "Unknown option '--fast'"],
])('the arguments %j are refused', (commandArguments, expectedMessage) => {
  expect(() => parseReplayOptions(commandArguments)).toThrow(expectedMessage);
});

test.each([
  ['features.0.id', [{ ...gate, id: undefined }]],
  [
    'features.1.geometry.type',
    [gate, { id: 8, geometry: { type: 'LineString', coordinates: [] } }],
  ],
  ['More than one feature has id=7', [gate, gate]],
])('a bad places file is refused with "%s"', (expectedMessage, features) => {
  expect(() => parseFeatures(features)).toThrow(expectedMessage);
});
