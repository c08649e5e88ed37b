import * as fc from 'fast-check';
import { createGpxText, createTrackXml } from '@test/routes/gpxFiles';
import { GpxError } from './GpxError';
import { MAX_GPX_SIZE_BYTES, parseGpx } from './parseGpx';

const POINTS = [
  { lat: 50, lon: 19 },
  { lat: 50.1, lon: 19.1 },
];
const CLEAN_TEXT = createGpxText(createTrackXml(POINTS, 'Łódź'));
const ROUTE_XML = '<rte><name>Planned</name><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>';

function parseText(text) {
  return parseGpx(Buffer.from(text));
}

function parseName(nameXml) {
  return parseText(createGpxText(createTrackXml(POINTS, nameXml))).tracks[0].name;
}

function parsePoint(contentXml) {
  const trackXml = `<trk><trkseg><trkpt lat="50" lon="19">${contentXml}</trkpt></trkseg></trk>`;
  return parseText(createGpxText(trackXml)).tracks[0].segments[0][0];
}

function getErrorCode(content) {
  try {
    parseText(content);
    return null;
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    return error.code;
  }
}

test('reads the elevation and time of a point', () => {
  expect(parsePoint('<ele>210.5</ele><time>2027-01-01T12:00:00+02:00</time>')).toEqual({
    lat: 50,
    lon: 19,
    elevationM: 210.5,
    timeMs: Date.UTC(2027, 0, 1, 10),
  });
});

test('reads a time without an offset as UTC', () => {
  expect(parsePoint('<time>2027-01-01T12:00:00</time>').timeMs).toBe(Date.UTC(2027, 0, 1, 12));
});

test('an empty elevation and an invalid time are null', () => {
  expect(parsePoint('<ele/><time>soon</time>')).toMatchObject({ elevationM: null, timeMs: null });
});

test('ignores routes when the file has a track', () => {
  const { tracks } = parseText(createGpxText(ROUTE_XML + createTrackXml(POINTS, 'Ridden')));

  expect(tracks.map(({ name }) => name)).toEqual(['Ridden']);
});

test('reads routes when every track is empty', () => {
  const { tracks } = parseText(createGpxText(ROUTE_XML + createTrackXml([])));

  expect(tracks.map(({ name }) => name)).toEqual(['Planned']);
});

test('an out-of-range pause marker splits the segment', () => {
  const { tracks } = parseText(
    createGpxText(createTrackXml([...POINTS, { lat: 100, lon: 0 }, ...POINTS])),
  );

  expect(tracks[0].segments).toMatchObject([POINTS, POINTS]);
});

test.each([
  ['Tom &amp; Ola &lt;3', 'Tom & Ola <3'],
  ['Wis&#322;a &#x1F6B2;', 'Wisła 🚲'],
  ['&amp;amp;', '&amp;'],
  ['<![CDATA[A &amp; <B>]]>', 'A &amp; <B>'],
  ['Tom & Ola', 'Tom & Ola'],
  ['007', '007'],
  ['\n  Day\n  one ', 'Day one'],
  ['&#1114112;', '&#1114112;'],
])('reads the name %j as %j', (nameXml, expectedName) => {
  expect(parseName(nameXml)).toBe(expectedName);
});

test('does not expand an entity that a DTD declares', () => {
  const text = `<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><gpx>${createTrackXml(POINTS, '&a;&b;')}</gpx>`;

  expect(parseText(text).tracks[0].name).toBe('&a;&b;');
});

test.each([
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['leading blank lines', `\n\n${CLEAN_TEXT}`],
  ['single quotes', CLEAN_TEXT.replaceAll('"', "'")],
  ['a namespace prefix', CLEAN_TEXT.replace(/<(\/?)(?=\w)/g, '<$1g:')],
])('a file with %s reads like the clean file', (_variant, text) => {
  expect(parseText(text)).toEqual(parseText(CLEAN_TEXT));
});

test.each([
  ['UTF-16', 'unsupportedEncoding', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
  ['a single-byte encoding', 'unsupportedEncoding', Buffer.from('<gpx>Kraków</gpx>', 'latin1')],
  ['an empty file', 'notGpx', ''],
  ['KML', 'notGpx', '<kml><Document/></kml>'],
  ['a stray closing tag', 'malformedXml', CLEAN_TEXT.replace('/>', '/></trkpt>')],
  ['two concatenated files', 'malformedXml', CLEAN_TEXT + CLEAN_TEXT],
  ['waypoints only', 'noLine', createGpxText('<wpt lat="50" lon="19"/>')],
  ['a decimal comma', 'invalidCoordinates', CLEAN_TEXT.replace('50.1', '50,1')],
  ['a missing longitude', 'invalidCoordinates', CLEAN_TEXT.replace('lon="19"', '')],
  ['one byte over the limit', 'fileTooLarge', Buffer.alloc(MAX_GPX_SIZE_BYTES + 1)],
])('refuses %s with code=%s', (_variant, expectedCode, content) => {
  expect(getErrorCode(content)).toBe(expectedCode);
});

test('refuses a file truncated at any length', () => {
  const errorCodes = [...CLEAN_TEXT].map((_, length) => getErrorCode(CLEAN_TEXT.slice(0, length)));

  expect(new Set(errorCodes)).toEqual(new Set(['notGpx', 'malformedXml']));
});

describe('properties', () => {
  const seed = 1;

  test('returns the coordinates that were written', async () => {
    const coordinate = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
    const points = fc.array(fc.record({ lat: coordinate(90), lon: coordinate(180) }), {
      minLength: 1,
    });
    await fc.assert(
      fc.property(fc.array(points, { minLength: 1 }), (lines) => {
        const { tracks } = parseText(
          createGpxText(lines.map((line) => createTrackXml(line)).join('')),
        );

        expect(tracks.map(({ segments }) => segments[0])).toMatchObject(lines);
      }),
      { seed },
    );
  });

  test('returns any name that was written as character references', async () => {
    const names = fc.string({ unit: 'grapheme', minLength: 1 }).filter((name) => !/\s/.test(name));
    await fc.assert(
      fc.property(names, (name) => {
        const nameXml = [...name].map((character) => `&#${character.codePointAt(0)};`).join('');

        expect(parseName(nameXml)).toBe(name.normalize());
      }),
      { seed },
    );
  });

  test('throws only GpxError for a corrupted file', async () => {
    const fragment = fc.oneof(
      fc.string(),
      fc.constantFrom(
        '<trk>',
        '</trkseg>',
        '<name/>',
        '<__proto__/>',
        '<![CDATA[',
        '<!DOCTYPE gpx [',
      ),
    );
    await fc.assert(
      fc.property(fc.nat(CLEAN_TEXT.length), fc.nat(20), fragment, (index, length, text) => {
        const corruptedText = CLEAN_TEXT.slice(0, index) + text + CLEAN_TEXT.slice(index + length);

        expect(() => getErrorCode(corruptedText)).not.toThrow();
      }),
      { seed, numRuns: 1000 },
    );
  });
});
