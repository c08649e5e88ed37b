import type { FileStore } from '@/platform';
import { createDocumentDirectory } from './documentDirectory';
import { logError } from './errors';
import type { StoredFormat } from './storedFormat';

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
  const documents = createDocumentDirectory(fileStore, directoryPath, format);

  async function readRecord(id: string): Promise<Data | null> {
    try {
      return await documents.readDocument(id);
    } catch (error) {
      logError(`Reading id=${id} in directoryPath=${directoryPath}`, error);
      return null;
    }
  }

  return {
    async readRecords() {
      const ids = await documents.listKeys();
      const records = await Promise.all(ids.map(readRecord));
      return records.filter((record) => record !== null);
    },
    writeRecord: (record) => documents.writeDocument(record.id, record),
    deleteRecord: documents.deleteDocument,
  };
}
