import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/shared/api/generated/types.gen.ts',
  'src/shared/api/generated/zod.gen.ts',
];

const previousTexts = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api');
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousTexts[index],
);

if (stalePaths.length > 0) {
  console.error(`Generated files were out of date. Commit the new ${stalePaths.join(', ')}.`);
  process.exitCode = 1;
}
