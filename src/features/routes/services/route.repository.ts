import pLimit from 'p-limit';
import type { FileStore } from '@/platform';
import { createRecordDirectory } from '@/shared/utils/recordDirectory';
import { ROUTE_RECORD_FORMAT, type RouteRecord } from './routeRecord';

export const CURATED_COLLECTION = 'curated';
export const SHARED_COLLECTION = 'shared';

/** Receives undefined for a missing record, and returns undefined to delete the record. */
type RecordUpdate = (record: RouteRecord | undefined) => RouteRecord | undefined;

/** One file per route. A `collection` is an account id or one of the two constants above. */
export interface RouteRepository {
  /** Resolves to a snapshot, keyed by route id, that includes every earlier update. */
  loadRecords(collection: string): Promise<Map<string, RouteRecord>>;
  /** Empty until the collection has been loaded. */
  listLoadedRecords(collection: string): RouteRecord[];
  /** Updates run one at a time. Memory changes only after the file has been written. */
  updateRecord(
    collection: string,
    routeId: string,
    update: RecordUpdate,
  ): Promise<RouteRecord | undefined>;
  deleteCollection(collection: string): Promise<void>;
}

export function createRouteRepository(fileStore: FileStore, onChange: () => void): RouteRepository {
  const collections = new Map<string, Map<string, RouteRecord>>();
  const runExclusively = pLimit(1);

  async function openCollection(collection: string): Promise<Map<string, RouteRecord>> {
    const records = collections.get(collection) ?? (await readRecords(fileStore, collection));
    collections.set(collection, records);
    return records;
  }

  return {
    loadRecords: (collection) =>
      runExclusively(async () => new Map(await openCollection(collection))),

    listLoadedRecords: (collection) => [...(collections.get(collection)?.values() ?? [])],

    updateRecord: (collection, routeId, update) =>
      runExclusively(async () => {
        const records = await openCollection(collection);
        const record = update(records.get(routeId));
        if (JSON.stringify(record) === JSON.stringify(records.get(routeId))) return record;

        const directory = openDirectory(fileStore, collection);
        if (record) {
          await directory.writeRecord(record);
          records.set(routeId, record);
        } else {
          await directory.deleteRecord(routeId);
          records.delete(routeId);
        }
        onChange();
        return record;
      }),

    deleteCollection: (collection) =>
      runExclusively(async () => {
        await fileStore.deletePath(getDirectoryPath(collection));
        collections.delete(collection);
        onChange();
      }),
  };
}

function getDirectoryPath(collection: string): string {
  return `routes/${collection}`;
}

async function readRecords(
  fileStore: FileStore,
  collection: string,
): Promise<Map<string, RouteRecord>> {
  const records = await openDirectory(fileStore, collection).readRecords();
  return new Map(records.map((record) => [record.id, record]));
}

function openDirectory(
  fileStore: FileStore,
  collection: string,
): ReturnType<typeof createRecordDirectory<RouteRecord>> {
  return createRecordDirectory(fileStore, getDirectoryPath(collection), ROUTE_RECORD_FORMAT);
}
