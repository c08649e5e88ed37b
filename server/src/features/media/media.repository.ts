import type { Database } from '../../database/database.ts';
import type { MediaUpload } from './media.schema.ts';

export interface MediaRecord extends MediaUpload {
  /** Identifies the upload across retries. It is unrelated to the path. */
  id: string;
  /** Null for the operator's imports, and after the uploader's account is erased. */
  ownerId: string | null;
  /** The upload is kept until then even if no record references it. */
  retainedUntil: string;
}

export interface MediaRepository {
  /** Returns false if the id exists. */
  insertRecord(record: MediaRecord): Promise<boolean>;
  findById(id: string): Promise<MediaRecord | null>;
  findByPath(path: string): Promise<MediaRecord | null>;
  listPathsByOwner(ownerId: string, limit: number): Promise<string[]>;
  /** Lists the uploads whose retainedUntil is at or before now. */
  listExpiredPaths(now: string, limit: number): Promise<string[]>;
  updateByPaths(
    paths: string[],
    changes: { ownerId: null } | { retainedUntil: string },
  ): Promise<void>;
  deleteByPath(path: string): Promise<void>;
}

export function createPostgresMediaRepository(database: Database): MediaRepository {
  const selectRecords = database.selectFrom('media').selectAll();
  const selectPaths = database.selectFrom('media').select('path');
  return {
    async insertRecord(record) {
      const result = await database
        .insertInto('media')
        .values(record)
        .onConflict((conflict) => conflict.column('id').doNothing())
        .executeTakeFirst();
      return result.numInsertedOrUpdatedRows === 1n;
    },
    async findById(id) {
      return (await selectRecords.where('id', '=', id).executeTakeFirst()) ?? null;
    },
    async findByPath(path) {
      return (await selectRecords.where('path', '=', path).executeTakeFirst()) ?? null;
    },
    async listPathsByOwner(ownerId, limit) {
      const rows = await selectPaths.where('ownerId', '=', ownerId).limit(limit).execute();
      return rows.map((row) => row.path);
    },
    async listExpiredPaths(now, limit) {
      const rows = await selectPaths.where('retainedUntil', '<=', now).limit(limit).execute();
      return rows.map((row) => row.path);
    },
    async updateByPaths(paths, changes) {
      if (paths.length === 0) return;
      await database.updateTable('media').set(changes).where('path', 'in', paths).execute();
    },
    async deleteByPath(path) {
      await database.deleteFrom('media').where('path', '=', path).execute();
    },
  };
}
