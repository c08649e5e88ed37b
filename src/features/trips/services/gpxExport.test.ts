import { createTrackPoints } from '@test/offline/tracks';
import { parseGpx } from '@/features/routes';
import { createGpxFile } from './gpxExport';

const trip = { name: 'Free Ride', mode: 'bike', startedAt: '2027-01-01T10:00:00.000Z' };
const point = { t: '2027-01-01T11:00:00+01:00', lat: 50.06171249, lon: 19.9, ele: 212.44, acc: 5 };

function exportAndParse(exportedTrip, points) {
  return parseGpx(new TextEncoder().encode(createGpxFile(exportedTrip, points).text));
}

test('names the file after the local start time', () => {
  const startedAt = new Date(2027, 4, 9, 7, 5).toISOString();

  expect(createGpxFile({ ...trip, startedAt }, []).fileName).toBe('trip-20270509-0705.gpx');
});

test('writes six decimals, the elevation and the time in UTC', () => {
  expect(createGpxFile(trip, [point]).text).toContain(
    '<trkpt lat="50.061712" lon="19.900000"><ele>212.4</ele><time>2027-01-01T10:00:00.000Z</time></trkpt>',
  );
});

test('omits a null elevation', () => {
  expect(createGpxFile(trip, [{ ...point, ele: null }]).text).not.toContain('<ele>');
});

test('writes every point into one segment, also across a gap', () => {
  const points = createTrackPoints(30, (index) => ({ isAfterGap: index === 10 }));

  expect(exportAndParse(trip, points).tracks[0].segments.map(({ length }) => length)).toEqual([30]);
});

test('keeps markup, Polish letters and emoji in the name as text', () => {
  const name = 'Łódź & <Żory> 🚲';

  expect(exportAndParse({ ...trip, name }, createTrackPoints(2)).tracks[0].name).toBe(name);
});

test('removes characters that XML cannot hold', () => {
  expect(createGpxFile({ ...trip, name: 'Wi\u0008sła' }, []).text).toContain('<name>Wisła</name>');
});
