import type { Page } from './common.schema.ts';
import { createPage, decodeCursor, timeCursorSchema, type TimeCursor } from './pagination.ts';

/** Reads one page of a list that is ordered by createdAt and id, in either direction. */
export async function readPageByCreation<Item extends { id: string; createdAt: string }>(
  cursor: string | undefined,
  pageSize: number,
  listItems: (after: TimeCursor | null, limit: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const items = await listItems(decodeCursor(cursor, timeCursorSchema), pageSize + 1);
  return createPage(items, pageSize, ({ id, createdAt }) => ({ timestamp: createdAt, id }));
}
