import { parseGpx } from '@/features/routes';
import { browserFilePicker } from '../adapters/browserFilePicker';
import { SPEED_KMH_BY_MODE } from './sampleRides';
import type { Ride } from './types';

/** Resolves to null when the user cancels. The file's timestamps are ignored. */
export async function pickGpxRide(): Promise<Ride | null> {
  const file = await browserFilePicker.pickDocument('any');
  if (!file) return null;
  const { tracks } = parseGpx(await file.readBytes());
  const points = tracks.flatMap(({ segments }) => segments.flat());
  return { name: file.name, points, speedKmh: SPEED_KMH_BY_MODE.bike };
}
