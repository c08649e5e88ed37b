import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyMapWorker } from '../../dev/copyMapWorker';
import { PREVIEW_DIRECTORY, REPOSITORY_DIRECTORY, spawnExpo } from '../../dev/devProcesses';

const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');
const HASH_FILE_PATH = join(OUTPUT_DIRECTORY, '.source-hash');

const SOURCE_PATTERNS = [
  '{src,assets,dev/preview,dev/standIns,server/dev/seed/routes}/**/*.*',
  'dev/*.*',
  'package-lock.json',
];

function hashSources(): string {
  const hash = createHash('sha256');
  const paths = globSync(SOURCE_PATTERNS, { cwd: REPOSITORY_DIRECTORY, exclude: ['**/*.test.*'] });
  for (const path of paths.sort()) {
    hash.update(path).update(readFileSync(join(REPOSITORY_DIRECTORY, path)));
  }
  return hash.digest('hex');
}

/** Exports the preview as static files, unless no source changed, and returns their directory. */
export async function buildPreview(): Promise<string> {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE_PATH) && readFileSync(HASH_FILE_PATH, 'utf8') === sourceHash) {
    return OUTPUT_DIRECTORY;
  }
  console.log('Building the browser preview');
  copyMapWorker();
  const build = spawnExpo(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--no-minify'], {
    stdout: 'ignore',
  });
  const [exitCode] = await once(build, 'exit');
  if (exitCode !== 0) throw new Error(`Exporting the preview failed with exitCode=${exitCode}`);
  writeFileSync(HASH_FILE_PATH, sourceHash);
  return OUTPUT_DIRECTORY;
}
