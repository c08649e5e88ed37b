export function mapConsecutivePairs<Item, Result>(
  items: readonly Item[],
  mapPair: (first: Item, second: Item) => Result,
): Result[] {
  return items.slice(1).map((item, index) => mapPair(items[index] as Item, item));
}
