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
