import type { FileStore } from '@/platform';
import { logError } from './errors';
import { decodeStoredData, encodeStoredData, type StoredFormat } from './storedFormat';

/** A directory with one versioned JSON file per record, named by the record's id. */
interface RecordDirectory<Data> {
  /** An unreadable file is skipped and stays in the directory. */
  readRecords(): Promise<Data[]>;
  writeRecord(record: Data): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

export function createRecordDirectory<Data extends { id: string }>(
  fileStore: FileStore,
  directoryPath: string,
  format: StoredFormat<Data>,
): RecordDirectory<Data> {
  async function readRecord(path: string): Promise<Data | null> {
    try {
      return decodeStoredData(format, await fileStore.readText(path));
    } catch (error) {
      logError(`Reading path=${path}`, error);
      return null;
    }
  }

  return {
    async readRecords() {
      const files = await fileStore.listFiles(directoryPath);
      const records = await Promise.all(
        files.map(({ name }) => readRecord(`${directoryPath}/${name}`)),
      );
      return records.filter((record) => record !== null);
    },
    writeRecord: (record) =>
      fileStore.writeText(`${directoryPath}/${record.id}.json`, encodeStoredData(format, record)),
    deleteRecord: (id) => fileStore.deletePath(`${directoryPath}/${id}.json`),
  };
}
