import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { beforeAll } from 'vitest';
import { createTestDatabase } from '../support/testDatabase.ts';

const COMMAND_PATH = join(import.meta.dirname, '../../src/cli/importPlaces.ts');

/** Returns a function that runs the command as npm does, on a database of the test file's own. */
export function useImportCommand() {
  let databaseUrl;
  beforeAll(async () => {
    const { url, drop } = await createTestDatabase();
    databaseUrl = url;
    return drop;
  });
  return (callerDirectory, ...commandArguments) =>
    spawnSync(process.execPath, [COMMAND_PATH, ...commandArguments], {
      env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: callerDirectory },
      encoding: 'utf8',
    });
}
