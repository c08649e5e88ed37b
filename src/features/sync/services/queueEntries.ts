import pLimit from 'p-limit';
import type { KeyValueStore } from '@/platform';
import type { ApiError } from '@/shared/api';
import type { SyncItem, SyncRequest } from '../types';
import { createSyncItemRepository, getItemKey, type StoredSyncItem } from './syncItem.repository';

/** An item with its retry state. Only `item` is stored, so a new process retries at once. */
export interface QueueEntry {
  key: string;
  item: StoredSyncItem;
  failureCount: number;
  dueTimeMs: number;
  refusal: ApiError | null;
}

/** The entries of all accounts. Changing an entry that has been replaced has no effect. */
export interface QueueEntries {
  restoreEntries(): Promise<void>;
  /** Oldest first. */
  listEntries(): QueueEntry[];
  findEntry(key: string): QueueEntry | undefined;
  addEntry(request: SyncRequest, accountId: string | null): Promise<void>;
  /** Marks the entry as failed, or as waiting again when `refusal` is null. */
  setRefusal(entry: QueueEntry, refusal: ApiError | null): Promise<void>;
  removeEntry(entry: QueueEntry): Promise<void>;
}

export function createQueueEntries(keyValueStore: KeyValueStore): QueueEntries {
  const repository = createSyncItemRepository(keyValueStore);
  const entryByKey = new Map<string, QueueEntry>();
  const runExclusively = pLimit(1);
  let lastSequenceNumber = 0;

  function appendEntry(item: StoredSyncItem): void {
    const key = getItemKey(item);
    entryByKey.delete(key);
    entryByKey.set(key, { key, item, failureCount: 0, dueTimeMs: 0, refusal: null });
    lastSequenceNumber = item.sequenceNumber;
  }

  function changeEntry(entry: QueueEntry, applyChange: () => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      if (entryByKey.get(entry.key) === entry) await applyChange();
    });
  }

  return {
    restoreEntries: () =>
      runExclusively(async () => (await repository.readItems()).forEach(appendEntry)),

    listEntries: () => [...entryByKey.values()],

    findEntry: (key) => entryByKey.get(key),

    addEntry: (request, accountId) =>
      runExclusively(async () => {
        const item: SyncItem = { ...request, accountId, status: 'waiting', errorCode: null };
        const storedItem = { ...item, sequenceNumber: lastSequenceNumber + 1 };
        await repository.writeItem(storedItem);
        appendEntry(storedItem);
      }),

    setRefusal: (entry, refusal) =>
      changeEntry(entry, () => {
        const status = refusal ? 'failed' : 'waiting';
        entry.item = { ...entry.item, status, errorCode: refusal?.code ?? null };
        entry.refusal = refusal;
        entry.dueTimeMs = 0;
        return repository.writeItem(entry.item);
      }),

    removeEntry: (entry) =>
      changeEntry(entry, () => {
        entryByKey.delete(entry.key);
        return repository.deleteItem(entry.item);
      }),
  };
}
