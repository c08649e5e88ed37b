import type { FileStore } from '@/platform';
import { decodeStoredData, encodeStoredData, type StoredFormat } from './storedFormat';

/** A directory with one versioned JSON file per key. */
export interface DocumentDirectory<Data> {
  listKeys(): Promise<string[]>;
  /** Null for a missing or corrupt file. */
  readDocument(key: string): Promise<Data | null>;
  writeDocument(key: string, data: Data): Promise<void>;
  deleteDocument(key: string): Promise<void>;
}

export function createDocumentDirectory<Data>(
  fileStore: FileStore,
  directoryPath: string,
  format: StoredFormat<Data>,
): DocumentDirectory<Data> {
  const getPath = (key: string): string => `${directoryPath}/${key}.json`;
  return {
    listKeys: async () =>
      (await fileStore.listFiles(directoryPath)).map(({ name }) => name.replace(/\.json$/, '')),
    readDocument: async (key) => decodeStoredData(format, await fileStore.readText(getPath(key))),
    writeDocument: (key, data) => fileStore.writeText(getPath(key), encodeStoredData(format, data)),
    deleteDocument: (key) => fileStore.deletePath(getPath(key)),
  };
}
