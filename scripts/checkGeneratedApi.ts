import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import configPromise from '../openapi-ts.config';

const OPENAPI_FILE_NAME = 'openapi.json';

function getCommittedPath(fileName: string): string {
  return join(fileName === OPENAPI_FILE_NAME ? 'server' : 'src/shared/api/generated', fileName);
}

async function findStalePaths(outputDirectory: string): Promise<string[]> {
  await createClient({
    ...(await configPromise),
    output: { path: outputDirectory, entryFile: false },
    logs: { level: 'silent', file: false },
  });
  execFileSync(process.execPath, [
    'server/src/cli/generateOpenApi.ts',
    join(outputDirectory, OPENAPI_FILE_NAME),
  ]);
  return readdirSync(outputDirectory)
    .filter(
      (fileName) =>
        !readFileSync(join(outputDirectory, fileName)).equals(
          readFileSync(getCommittedPath(fileName)),
        ),
    )
    .map(getCommittedPath);
}

async function checkGeneratedApi(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'podrodze-api-'));
  const stalePaths = await findStalePaths(outputDirectory).finally(() =>
    rmSync(outputDirectory, { recursive: true }),
  );
  if (stalePaths.length === 0) return;
  console.error(`Out of date: ${stalePaths.join(', ')}. Run "npm run generate:api".`);
  process.exitCode = 1;
}

void checkGeneratedApi();
