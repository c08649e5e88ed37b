import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { createStandInAdapters } from '../../dev/standIns/createStandInAdapters';
import { startServices } from '../createTestServices';

/** The texts of the files below `test/fixtures/<featureName>`, by relative path. */
export function readFixtureFiles(featureName) {
  const cwd = join(__dirname, '../fixtures', featureName);
  return Object.fromEntries(
    globSync('**/*.json*', { cwd }).map((path) => [path, readFileSync(join(cwd, path), 'utf8')]),
  );
}

/** Launches the app in airplane mode on a phone that holds `textByPath`. */
export async function launchWithFiles(textByPath) {
  const adapters = createStandInAdapters();
  adapters.networkMonitor.setOnline(false);
  for (const [path, text] of Object.entries(textByPath))
    await adapters.fileStore.writeText(path, text);
  return startServices(adapters);
}

/** Truncations of `validText`, arbitrary text and JSON of another shape. */
export function createCorruptTextArbitrary(validText) {
  return fc.oneof(
    fc.nat(validText.trimEnd().length - 1).map((length) => validText.slice(0, length)),
    fc.string({ unit: 'binary' }),
    fc.jsonValue().map((data) => JSON.stringify({ formatVersion: 1, data })),
  );
}
