import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

/** Stores files under names that the server generated. */
export interface MediaStore {
  /** Readers see the whole file or none. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Also removes what an interrupted write left. Succeeds when the file is already gone. */
  deleteFile(fileName: string): Promise<void>;
  /** Returns the absolute path that the file is served from. */
  getFilePath(fileName: string): string;
}

const PARTIAL_FILE_SUFFIX = '.partial';

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  // Names start with a random UUID, so two characters spread them over 256 subdirectories.
  function getFilePath(fileName: string): string {
    return resolve(mediaDirectory, fileName.slice(0, 2), fileName);
  }

  return {
    getFilePath,
    async writeFile(fileName, bytes) {
      const filePath = getFilePath(fileName);
      const partialFilePath = filePath + PARTIAL_FILE_SUFFIX;
      await mkdir(dirname(filePath), { recursive: true });
      try {
        await writeFile(partialFilePath, bytes, { flush: true, mode: 0o640 });
        await rename(partialFilePath, filePath);
      } catch (error) {
        await rm(partialFilePath, { force: true });
        throw error;
      }
    },
    async deleteFile(fileName) {
      await rm(getFilePath(fileName), { force: true });
      await rm(getFilePath(fileName) + PARTIAL_FILE_SUFFIX, { force: true });
    },
  };
}

export function getThumbnailFileName(photoPath: string): string {
  return photoPath.replace('.', '.thumbnail.');
}

/** Deletes an upload's file and, if it has one, its thumbnail. */
export async function deleteMediaFiles(mediaStore: MediaStore, path: string): Promise<void> {
  await mediaStore.deleteFile(path);
  await mediaStore.deleteFile(getThumbnailFileName(path));
}
