import type { Clock } from './clock.ts';

/** Returns the updatedAt of a record's next version, which is later even if the clock is not. */
export function getNextUpdatedAt(record: { updatedAt: string }, clock: Clock): string {
  return new Date(Math.max(clock.now().getTime(), Date.parse(record.updatedAt) + 1)).toISOString();
}
