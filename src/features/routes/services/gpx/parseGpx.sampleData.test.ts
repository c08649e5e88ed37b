import { readdirSync } from 'node:fs';
import { getSampleDataPath, readSampleData } from '@test/sampleData';
import { parseGpx } from './parseGpx';

/** Each GPX file of `directory` with the cells of its row in that directory's SOURCES.md. */
function listSamples(directory) {
  const rows = readSampleData(`${directory}/SOURCES.md`).toString().split('\n');
  return readdirSync(getSampleDataPath(directory))
    .filter((fileName) => fileName.endsWith('.gpx'))
    .map((fileName) => ({
      path: `${directory}/${fileName}`,
      cells: rows.find((row) => row.startsWith(`| \`${fileName}\``)).split(/\s*\|\s*/),
    }));
}

const samples = listSamples('gpx-samples').map(({ path, cells }) => {
  const [, routePointCount, trackPointCount] = cells
    .findLast((cell) => / \/ /.test(cell))
    .match(/\d+/g)
    .map(Number);
  return {
    path,
    pointCount: trackPointCount || routePointCount,
    isUtf8: !/1250|8859|utf-16/.test(path),
  };
});

function parseSample(path) {
  return parseGpx(readSampleData(path));
}

test.each(samples.filter(({ isUtf8, pointCount }) => isUtf8 && pointCount > 0))(
  '$path has $pointCount points',
  ({ path, pointCount }) => {
    expect(parseSample(path).pointCount).toBe(pointCount);
    expect(parseGpx(readSampleData(path), { isGeometryOnly: true }).pointCount).toBe(pointCount);
  },
);

test.each(samples.filter(({ pointCount }) => pointCount === 0))('$path has no line', ({ path }) => {
  expect(() => parseSample(path)).toThrow('No line in the file');
});

test.each(samples.filter(({ isUtf8 }) => !isUtf8))(
  '$path is refused for its encoding',
  ({ path }) => {
    expect(() => parseSample(path)).toThrow('Unsupported encoding');
  },
);

test.each(listSamples('eurovelo'))(
  '$path has its listed name and point count',
  ({ path, cells }) => {
    expect(parseSample(path)).toMatchObject({
      pointCount: Number(cells[5].replace(',', '')),
      tracks: [{ name: cells[3] }],
    });
  },
);
