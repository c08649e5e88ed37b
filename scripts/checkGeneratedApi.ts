import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/shared/api/generated/types.gen.ts',
  'src/shared/api/generated/zod.gen.ts',
];

const outputDirectory = mkdtempSync(join(tmpdir(), 'podrodze-api-'));
execFileSync('npx', ['openapi-ts', '--output', outputDirectory]);
execFileSync('node', ['server/src/cli/generateOpenApi.ts', join(outputDirectory, 'openapi.json')]);
const stalePaths = GENERATED_PATHS.filter(
  (path) => !readFileSync(path).equals(readFileSync(join(outputDirectory, basename(path)))),
);
rmSync(outputDirectory, { recursive: true });

if (stalePaths.length > 0) {
  console.error(`Out of date: ${stalePaths.join(', ')}. Run "npm run generate:api".`);
  process.exitCode = 1;
}
