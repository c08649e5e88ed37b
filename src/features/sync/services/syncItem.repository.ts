import { z } from 'zod';
import type { KeyValueStore } from '@/platform';
import { zErrorCode } from '@/shared/api';
import { logError } from '@/shared/utils/errors';
import { decodeStoredData, encodeStoredData, type StoredFormat } from '@/shared/utils/storedFormat';
import { SYNC_KINDS, type SyncItem } from '../types';

const KEY_PREFIX = 'syncQueue/';

export interface StoredSyncItem extends SyncItem {
  /** Increases with each queued item and defines the sending order. */
  sequenceNumber: number;
}

const itemFormat: StoredFormat<StoredSyncItem> = {
  name: 'sync item',
  version: 1,
  schema: z.object({
    kind: z.enum(SYNC_KINDS),
    recordId: z.string(),
    label: z.string(),
    payload: z.unknown().default(undefined),
    accountId: z.string().nullable(),
    status: z.enum(['waiting', 'failed']),
    errorCode: z.union([zErrorCode, z.literal('unexpected_response')]).nullable(),
    sequenceNumber: z.int(),
  }),
};

interface SyncItemRepository {
  /** Oldest first. An unreadable item is skipped and stays in storage. */
  readItems(): Promise<StoredSyncItem[]>;
  writeItem(item: StoredSyncItem): Promise<void>;
  deleteItem(item: SyncItem): Promise<void>;
}

export function getItemKey({
  accountId,
  recordId,
}: Pick<SyncItem, 'accountId' | 'recordId'>): string {
  return `${KEY_PREFIX}${accountId ?? 'guest'}/${recordId}`;
}

export function createSyncItemRepository(keyValueStore: KeyValueStore): SyncItemRepository {
  async function readItem(key: string): Promise<StoredSyncItem | null> {
    try {
      return decodeStoredData(itemFormat, await keyValueStore.getItem(key));
    } catch (error) {
      logError(`Reading key=${key}`, error);
      return null;
    }
  }

  return {
    async readItems() {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const items = await Promise.all(keys.map(readItem));
      return items
        .filter((item) => item !== null)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    },
    writeItem: (item) =>
      keyValueStore.setItem(getItemKey(item), encodeStoredData(itemFormat, item)),
    deleteItem: (item) => keyValueStore.removeItem(getItemKey(item)),
  };
}
