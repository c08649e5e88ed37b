import { logError } from '@/shared/utils/errors';

export interface WriteQueue {
  enqueueWrite(write: () => Promise<void>): void;
  /** Runs the pending writes in order. A write that fails stays first in the queue. */
  flushWrites(): Promise<void>;
  /** Resolves once every write so far has been attempted. Never rejects. */
  waitUntilIdle(): Promise<void>;
  /** Drops the pending writes, and resolves once the one in progress has settled. */
  cancelWrites(): Promise<void>;
  hasFailed(): boolean;
}

/** Keeps a tour's writes in memory for as long as the disk is full. */
export function createWriteQueue(onFailureChange: () => void): WriteQueue {
  const pendingWrites: (() => Promise<void>)[] = [];
  let lastFlush = Promise.resolve();
  let hasFailed = false;

  function setFailed(isFailed: boolean): void {
    if (hasFailed === isFailed) return;
    hasFailed = isFailed;
    onFailureChange();
  }

  async function runPendingWrites(): Promise<void> {
    try {
      for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
        await write();
        pendingWrites.shift();
      }
      setFailed(false);
    } catch (error) {
      if (!hasFailed) logError('Writing the tour', error);
      setFailed(true);
      throw error;
    }
  }

  function flushWrites(): Promise<void> {
    const flush = lastFlush.then(runPendingWrites);
    lastFlush = flush.catch(() => undefined);
    return flush;
  }

  return {
    flushWrites,
    waitUntilIdle: () => lastFlush,
    hasFailed: () => hasFailed,

    enqueueWrite(write) {
      pendingWrites.push(write);
      void flushWrites();
    },

    cancelWrites() {
      pendingWrites.length = 0;
      return lastFlush;
    },
  };
}
