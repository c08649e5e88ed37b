import { format } from 'date-fns';
import type { GpxFile } from '@/platform';
import type { TravelMode } from '@/shared/api';
import type { TrackPoint } from '../types';

interface GpxTrip {
  name: string;
  mode: TravelMode;
  startedAt: string;
}

/** The values of `trk/type` from which sports apps infer the activity. */
const ACTIVITY_TYPES: Record<TravelMode, string> = { bike: 'cycling', walk: 'walking' };

const NON_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXmlText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatTime(timestamp: string): string {
  return `<time>${new Date(timestamp).toISOString()}</time>`;
}

function formatTrackPoint({ lat, lon, ele, t }: TrackPoint): string {
  const elevation = ele === null ? '' : `<ele>${ele.toFixed(1)}</ele>`;
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${elevation}${formatTime(t)}</trkpt>\n`;
}

/** GPX 1.1 with every stored point in one segment. The file name has the local start time. */
export function createGpxFile(
  { name, mode, startedAt }: GpxTrip,
  points: readonly TrackPoint[],
): GpxFile {
  const nameElement = `<name>${escapeXmlText(name)}</name>`;
  const text = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Po Drodze" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    ${nameElement}
    ${formatTime(startedAt)}
  </metadata>
  <trk>
    ${nameElement}
    <type>${ACTIVITY_TYPES[mode]}</type>
    <trkseg>
${points.map(formatTrackPoint).join('')}    </trkseg>
  </trk>
</gpx>
`;
  return { fileName: `trip-${format(startedAt, 'yyyyMMdd-HHmm')}.gpx`, text };
}
