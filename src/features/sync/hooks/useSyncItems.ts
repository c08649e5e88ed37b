import { useStore } from 'zustand';
import type { SyncItem } from '../types';
import { useSyncQueue } from './useSyncQueue';

/** Unsent items of the current account, oldest first. */
export function useSyncItems(): SyncItem[] {
  return useStore(useSyncQueue().store, (state) => state.items);
}

/** Undefined when the record has no unsent item. */
export function useSyncStatus(recordId: string): SyncItem['status'] | undefined {
  return useStore(
    useSyncQueue().store,
    ({ items }) => items.find((item) => item.recordId === recordId)?.status,
  );
}
