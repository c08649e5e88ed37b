import { setImmediate as waitForNextTurn } from 'node:timers/promises';

/**
 * Lets all calls made in one turn of the event loop share one read. The read starts after the last
 * of them, so unlike a cache it never returns a value from before a call.
 */
export function coalesceCalls<Value>(readValue: () => Promise<Value>): () => Promise<Value> {
  let scheduledRead: Promise<Value> | null = null;
  return () => {
    scheduledRead ??= waitForNextTurn().then(() => {
      scheduledRead = null;
      return readValue();
    });
    return scheduledRead;
  };
}
