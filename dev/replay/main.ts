import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseGpx } from '@/features/routes';
import { parsePlaces } from './placesFile';
import { parseReplayOptions, USAGE } from './replayOptions';
import { createReport, formatTimeline } from './replayOutput';
import { replayFixes } from './replayTour';
import { createFixes } from './trackFixes';

/** npm runs scripts in the project's root, and names the caller's directory in INIT_CWD. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function getMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

async function readInput<Value>(
  option: string,
  path: string,
  parseBytes: (bytes: Uint8Array) => Value,
): Promise<Value> {
  try {
    return parseBytes(await readFile(resolvePath(path)));
  } catch (error) {
    throw new Error(`Cannot use ${option} ${path}: ${getMessage(error)}`, { cause: error });
  }
}

async function runReplay(commandArguments: string[]): Promise<string> {
  if (commandArguments.includes('--help')) return USAGE;
  const options = parseReplayOptions(commandArguments);
  const { trackPath, placesPath, gpxOutputPath, clipDurationS } = options;
  const gpx = await readInput('--track', trackPath, parseGpx);
  const places = placesPath
    ? await readInput('--places', placesPath, (bytes) => parsePlaces(bytes, clipDurationS))
    : [];
  const result = await replayFixes(createFixes(gpx, options), { ...options, places });
  if (gpxOutputPath) await writeFile(resolvePath(gpxOutputPath), result.gpxText);
  if (result.unusedFixCount > 0) {
    console.error(
      `The tour ended by itself after a pause of 6 hours, so the last ${result.unusedFixCount} points were not replayed. Pass --speed-kmh to ride the whole line.`,
    );
  }
  const report = createReport(gpx, trackPath, result);
  return options.isJson ? JSON.stringify(report) : formatTimeline(report, result, places);
}

runReplay(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(getMessage(error));
  process.exitCode = 1;
});
