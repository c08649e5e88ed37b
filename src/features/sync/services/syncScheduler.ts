import type { CancelTimer } from '@/platform';
import { ApiError, selectAccountId, type ApiClient } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { logError } from '@/shared/utils/errors';
import type { SyncItem } from '../types';
import type { QueueEntries, QueueEntry } from './queueEntries';
import { calculateBackoffMs, getRetryAfterMs, isRetryableError } from './retryPolicy';

interface SchedulerOptions {
  entries: QueueEntries;
  sendItem(item: SyncItem, apiClient: ApiClient): Promise<void>;
  onChange(): void;
}

/** Decides when each entry is sent: one at a time, each after its own backoff. */
interface SyncScheduler {
  startProcessing(): void;
  /** Call after every change to the entries. */
  processEntries(): void;
  sendOverdueItems(): void;
  isSending(entry: QueueEntry): boolean;
  /** Sends the entry ahead of the others, or waits for its running attempt. */
  completeAttempt(key: string): Promise<void>;
}

export function createSyncScheduler(
  { adapters, sessionStore, apiClient }: CoreServices,
  { entries, sendItem, onChange }: SchedulerOptions,
): SyncScheduler {
  const { clock, networkMonitor, appStateMonitor } = adapters;
  const attemptByKey = new Map<string, { entry: QueueEntry; completion: Promise<void> }>();
  let isStarted = false;
  // Retry-After pauses every item, because the server limits the caller and not one request.
  let pauseEndTimeMs = 0;
  let timer: { dueTimeMs: number; cancel: CancelTimer } | null = null;

  function canSend({ item }: QueueEntry): boolean {
    if (!isStarted || item.status === 'failed' || !networkMonitor.isOnline()) return false;
    if (item.accountId === null) return true;
    const session = sessionStore.getState();
    return item.accountId === selectAccountId(session) && session.sessionToken !== null;
  }

  async function handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    if (isRetryableError(error)) {
      const retryAfterMs = getRetryAfterMs(error);
      if (retryAfterMs > 0) pauseEndTimeMs = clock.getTimeMs() + retryAfterMs;
      entry.failureCount += 1;
      entry.dueTimeMs = clock.getTimeMs() + calculateBackoffMs(entry.failureCount, Math.random());
    } else if (error instanceof ApiError) {
      await entries.setRefusal(entry, error);
    } else {
      logError(`Sending key=${entry.key}`, error);
      await entries.setRefusal(entry, new ApiError({ code: 'unexpected_response', cause: error }));
    }
  }

  function startAttempt(entry: QueueEntry): void {
    const token = entry.item.accountId === null ? null : sessionStore.getState().sessionToken;
    // The handler starts in a later microtask, after the attempt has been registered.
    const completion = Promise.resolve()
      .then(() => sendItem(entry.item, apiClient.bindSessionToken(token)))
      .then(
        () => entries.removeEntry(entry),
        (error: unknown) => handleFailure(entry, error),
      )
      .catch((error: unknown) => logError(`Storing the result of key=${entry.key}`, error))
      .finally(() => {
        attemptByKey.delete(entry.key);
        processEntries();
      });
    attemptByKey.set(entry.key, { entry, completion });
  }

  function scheduleNextAttempt(): void {
    const nowMs = clock.getTimeMs();
    let dueTimeMs = Infinity;
    // By age alone, two uploads that keep timing out would alternate and starve later items.
    const candidates = entries
      .listEntries()
      .filter(canSend)
      .sort(
        (first, second) =>
          first.failureCount - second.failureCount ||
          first.item.sequenceNumber - second.item.sequenceNumber,
      );
    for (const entry of candidates) {
      dueTimeMs = Math.min(dueTimeMs, Math.max(entry.dueTimeMs, pauseEndTimeMs));
      if (dueTimeMs <= nowMs) return startAttempt(entry);
    }
    if (dueTimeMs === Infinity) return;
    timer = { dueTimeMs, cancel: clock.startTimeout(processEntries, dueTimeMs - nowMs) };
  }

  function processEntries(): void {
    timer?.cancel();
    timer = null;
    if (attemptByKey.size === 0) scheduleNextAttempt();
    onChange();
  }

  function skipBackoff(): void {
    for (const entry of entries.listEntries()) entry.dueTimeMs = 0;
    processEntries();
  }

  async function completeAttempt(key: string): Promise<void> {
    const entry = entries.findEntry(key);
    if (!entry || !canSend(entry)) return;
    if (!attemptByKey.has(key) && pauseEndTimeMs <= clock.getTimeMs()) {
      startAttempt(entry);
      onChange();
    }
    const attempt = attemptByKey.get(key);
    await attempt?.completion;
    if (attempt && attempt.entry !== entry) await completeAttempt(key);
  }

  networkMonitor.addListener(skipBackoff);
  appStateMonitor.addListener(() => {
    if (appStateMonitor.isForeground()) skipBackoff();
  });
  sessionStore.subscribe(skipBackoff);

  return {
    processEntries,
    completeAttempt,
    isSending: (entry) => attemptByKey.get(entry.key)?.entry === entry,

    startProcessing() {
      isStarted = true;
      processEntries();
    },

    sendOverdueItems() {
      if (timer && timer.dueTimeMs <= clock.getTimeMs()) processEntries();
    },
  };
}
