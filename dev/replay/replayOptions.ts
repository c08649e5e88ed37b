import { parseArgs } from 'node:util';
import { zTravelMode, type TravelMode } from '@/shared/api';

export const USAGE = `Usage: npm run --silent replay -- --track ride.gpx [--places places.geojson]
  [--mode bike|walk] [--accuracy-m 10] [--speed-kmh N] [--clip-duration-s 30]
  [--gpx-output trip.gpx] [--json]`;

const MAX_CLIP_DURATION_S = 3600;

interface ReplayOptions {
  trackPath: string;
  placesPath?: string;
  gpxOutputPath?: string;
  mode: TravelMode;
  accuracyM: number;
  speedKmh?: number;
  clipDurationS: number;
  isJson: boolean;
}

function parsePositiveNumber(option: string, text: string): number {
  const value = Number(text);
  if (Number.isFinite(value) && value > 0) return value;
  throw new Error(`Expected ${option} to be a positive number, received "${text}"`);
}

function parseClipDurationS(text: string): number {
  const durationS = parsePositiveNumber('--clip-duration-s', text);
  if (durationS <= MAX_CLIP_DURATION_S) return durationS;
  throw new Error(
    `Expected --clip-duration-s to be at most ${MAX_CLIP_DURATION_S}, received "${text}"`,
  );
}

function parseMode(text: string): TravelMode {
  const { data: mode } = zTravelMode.safeParse(text);
  if (mode) return mode;
  throw new Error(`Expected --mode to be bike or walk, received "${text}"`);
}

export function parseReplayOptions(commandArguments: string[]): ReplayOptions {
  const { values } = parseArgs({
    args: commandArguments,
    options: {
      track: { type: 'string' },
      places: { type: 'string' },
      mode: { type: 'string', default: 'bike' },
      'accuracy-m': { type: 'string', default: '10' },
      'speed-kmh': { type: 'string' },
      'clip-duration-s': { type: 'string', default: '30' },
      'gpx-output': { type: 'string' },
      json: { type: 'boolean', default: false },
    },
  });
  if (!values.track) throw new Error(`The option --track is required.\n${USAGE}`);
  const speedText = values['speed-kmh'];
  return {
    trackPath: values.track,
    placesPath: values.places,
    gpxOutputPath: values['gpx-output'],
    mode: parseMode(values.mode),
    accuracyM: parsePositiveNumber('--accuracy-m', values['accuracy-m']),
    speedKmh: speedText === undefined ? undefined : parsePositiveNumber('--speed-kmh', speedText),
    clipDurationS: parseClipDurationS(values['clip-duration-s']),
    isJson: values.json,
  };
}
