import { createStore } from 'zustand/vanilla';
import { ApiError, selectAccountId } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type {
  SyncAttemptResult,
  SyncHandler,
  SyncItem,
  SyncKind,
  SyncQueue,
  SyncState,
} from '../types';
import { createQueueEntries, type QueueEntry } from './queueEntries';
import { getItemKey } from './syncItem.repository';
import { createSyncScheduler } from './syncScheduler';

/** On a weak connection a form closes after this time and the upload continues in the queue. */
const FIRST_ATTEMPT_TIMEOUT_MS = 10_000;

function toAttemptResult(entry: QueueEntry | undefined): SyncAttemptResult {
  if (!entry) return { status: 'synced' };
  if (entry.item.status !== 'failed') return { status: 'waiting' };
  const code = entry.item.errorCode ?? 'unexpected_response';
  return { status: 'failed', error: entry.refusal ?? new ApiError({ code }) };
}

export function createSyncQueue(coreServices: CoreServices): SyncQueue {
  const { adapters, sessionStore } = coreServices;
  const store = createStore<SyncState>(() => ({ items: [] }));
  const handlerByKind = new Map<SyncKind, SyncHandler<unknown>>();
  const entries = createQueueEntries(adapters.keyValueStore);
  const scheduler = createSyncScheduler(coreServices, {
    entries,
    onChange: publishItems,
    sendItem(item, apiClient) {
      const handler = handlerByKind.get(item.kind);
      if (!handler) throw new Error(`No handler is registered for kind=${item.kind}`);
      const payload = handler.payloadSchema.parse(item.payload);
      return handler.sendItem({ ...item, payload }, apiClient);
    },
  });

  function getAccountId(): string | null {
    return selectAccountId(sessionStore.getState());
  }

  function getOwnKey(recordId: string): string {
    return getItemKey({ accountId: getAccountId(), recordId });
  }

  function listAccountEntries(accountId: string | null): QueueEntry[] {
    return entries.listEntries().filter(({ item }) => item.accountId === accountId);
  }

  function publishItems(): void {
    const items = listAccountEntries(getAccountId()).map((entry): SyncItem =>
      scheduler.isSending(entry) ? { ...entry.item, status: 'sending' } : entry.item,
    );
    store.setState({ items });
  }

  async function revertLocalChange(item: SyncItem): Promise<void> {
    const handler = handlerByKind.get(item.kind);
    const payload = handler?.payloadSchema.safeParse(item.payload);
    if (payload?.success) await handler?.discardItem?.({ ...item, payload: payload.data });
  }

  async function awaitAttempt(recordId: string): Promise<SyncAttemptResult> {
    const key = getOwnKey(recordId);
    await scheduler.completeAttempt(key);
    return toAttemptResult(entries.findEntry(key));
  }

  return {
    store,
    awaitAttempt,
    startProcessing: scheduler.startProcessing,
    sendOverdueItems: scheduler.sendOverdueItems,

    async restoreState() {
      await entries.restoreEntries();
      scheduler.processEntries();
    },

    registerHandler(kind, handler) {
      handlerByKind.set(kind, handler);
    },

    async enqueueItem(request, accountId = getAccountId()) {
      await entries.addEntry(request, accountId);
      scheduler.processEntries();
    },

    awaitFirstAttempt(recordId) {
      return new Promise((resolve, reject) => {
        const cancelTimeout = adapters.clock.startTimeout(
          () => resolve({ status: 'waiting' }),
          FIRST_ATTEMPT_TIMEOUT_MS,
        );
        awaitAttempt(recordId).finally(cancelTimeout).then(resolve, reject);
      });
    },

    async retryItem(recordId) {
      const entry = entries.findEntry(getOwnKey(recordId));
      if (!entry) return;
      await entries.setRefusal(entry, null);
      scheduler.processEntries();
    },

    async discardItem(recordId) {
      const entry = entries.findEntry(getOwnKey(recordId));
      if (!entry) return;
      await revertLocalChange(entry.item);
      await entries.removeEntry(entry);
      scheduler.processEntries();
    },

    async deleteAccountData(accountId) {
      await Promise.all(listAccountEntries(accountId).map(entries.removeEntry));
      scheduler.processEntries();
    },
  };
}
