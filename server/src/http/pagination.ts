import { z } from 'zod';
import { idSchema, timestampSchema, type Page } from './common.schema.ts';
import { ApiError } from './errors.ts';

/** Position in a list that is ordered by a timestamp and then by id. */
export const timeCursorSchema = z.object({
  timestamp: timestampSchema.transform((value) => new Date(value).toISOString()),
  id: idSchema,
});
export type TimeCursor = z.infer<typeof timeCursorSchema>;

/** Returns the sort key that createPage encoded, or null for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | null {
  if (cursor === undefined) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', 'cursor is not a nextCursor of this list');
  }
}

/** Builds a page from up to pageSize + 1 rows. The extra row shows that another page follows. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

/** Reads one page of a list that is ordered by createdAt and id, in either direction. */
export async function readPageByCreation<Item extends { id: string; createdAt: string }>(
  cursor: string | undefined,
  pageSize: number,
  listItems: (after: TimeCursor | null, limit: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const items = await listItems(decodeCursor(cursor, timeCursorSchema), pageSize + 1);
  return createPage(items, pageSize, ({ id, createdAt }) => ({ timestamp: createdAt, id }));
}
