import { movePoint } from '@/shared/geo';
import { MAIN_SQUARE } from '../records';

/** The point `eastM` east and `northM` north of the Main Square. */
export function createPoint(eastM, northM = 0) {
  return movePoint(movePoint(MAIN_SQUARE, eastM, 90), northM, 0);
}

export function createTrackXml(points, name = 'Test track') {
  const pointsXml = points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('\n');
  return `<trk><name>${name}</name><trkseg>${pointsXml}</trkseg></trk>`;
}

export function createGpxText(contentXml) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${contentXml}</gpx>`;
}

/** A winding track with elevation and times, padded to exactly `sizeBytes`. */
export function createLargeGpxText(sizeBytes) {
  const pointsXml = Array.from({ length: Math.floor(sizeBytes / 98) }, (_, index) => {
    const { lat, lon } = createPoint(index, 300 * Math.sin(index / 200));
    const time = new Date(Date.UTC(2027, 0, 1, 0, 0, index)).toISOString().replace('.000', '');
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><ele>210.5</ele><time>${time}</time></trkpt>`;
  });
  return createGpxText(
    `<trk><name>Long ride</name><trkseg>${pointsXml.join('')}</trkseg></trk>`,
  ).padEnd(sizeBytes);
}
