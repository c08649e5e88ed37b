import type { TimeCursor } from '../../src/http/pagination.ts';

export function deleteMatching<Key, Value>(
  map: Map<Key, Value>,
  isMatch: (value: Value) => boolean,
): void {
  for (const [key, value] of map) {
    if (isMatch(value)) map.delete(key);
  }
}

/** Returns up to `limit` items that follow `after`, by timestamp and id, descending. */
export function listNewestFirst<Item extends { id: string }>(
  items: Item[],
  getTimestamp: (item: Item) => string,
  after: TimeCursor | null,
  limit: number,
): Item[] {
  const getSortKey = (item: Item): string => getTimestamp(item) + item.id;
  return items
    .filter((item) => !after || getSortKey(item) < after.timestamp + after.id)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1))
    .slice(0, limit);
}

/** Returns up to `limit` items that follow `after`, by createdAt and id, ascending. */
export function listOldestFirst<Item extends { id: string; createdAt: string }>(
  items: Item[],
  after: TimeCursor | null,
  limit: number,
): Item[] {
  return listNewestFirst(items, (item) => item.createdAt, null, Infinity)
    .reverse()
    .filter((item) => !after || item.createdAt + item.id > after.timestamp + after.id)
    .slice(0, limit);
}
