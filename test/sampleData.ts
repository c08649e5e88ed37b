import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const SAMPLE_DATA_DIRECTORY = resolve(
  __dirname,
  '..',
  process.env.SAMPLE_DATA_DIR ?? '../shared/sample-data',
);

export function getSampleDataPath(relativePath) {
  return resolve(SAMPLE_DATA_DIRECTORY, relativePath);
}

export function readSampleData(relativePath) {
  return readFileSync(getSampleDataPath(relativePath));
}
