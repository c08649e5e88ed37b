import type { TimeCursor } from '../../src/http/pagination.ts';
import { listNewestFirst } from './collections.ts';

/** Returns up to `limit` items that follow `after`, by createdAt and id, ascending. */
export function listOldestFirst<Item extends { id: string; createdAt: string }>(
  items: Item[],
  after: TimeCursor | null,
  limit: number,
): Item[] {
  const laterItems = items.filter(
    (item) => !after || item.createdAt + item.id > after.timestamp + after.id,
  );
  return listNewestFirst(laterItems, (item) => item.createdAt, null, Infinity)
    .reverse()
    .slice(0, limit);
}
