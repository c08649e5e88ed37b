import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll } from 'vitest';

/** Gives the tests of a file or suite a directory that is deleted after them. */
export function useTemporaryDirectory() {
  const directory = {
    path: '',
    writeFile(fileName, content) {
      const filePath = join(directory.path, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
  };
  beforeAll(() => {
    directory.path = mkdtempSync(join(tmpdir(), 'podrodze-test-'));
    return () => rmSync(directory.path, { recursive: true, force: true });
  });
  return directory;
}
