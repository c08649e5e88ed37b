import { sql } from 'kysely';
import { runLockedTransaction, type Database } from '../../database/database.ts';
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
  insertRecord(record: MediaRecord): Promise<void>;
  /** Atomically gives the upload this id. Returns false if the id exists. */
  assignId(path: string, id: string): Promise<boolean>;
  findById(id: string): Promise<MediaRecord | null>;
  findByPath(path: string): Promise<MediaRecord | null>;
  listPathsByOwner(ownerId: string, limit: number): Promise<string[]>;
  /** Lists the uploads whose retainedUntil is at or before now. */
  listExpiredPaths(now: string, limit: number): Promise<string[]>;
  updateByPaths(
    paths: string[],
    changes: { ownerId: null } | { retainedUntil: string },
  ): Promise<void>;
  /**
   * Atomically removes the owner and the id of an upload that is still expired, after which no
   * user can reference it. Returns false if its retention has been extended.
   */
  detachIfExpired(path: string, now: string): Promise<boolean>;
  deleteByPath(path: string): Promise<void>;
}

export function createPostgresMediaRepository(database: Database): MediaRepository {
  const selectRecords = database.selectFrom('media').selectAll();
  const selectPaths = database.selectFrom('media').select('path');
  return {
    async insertRecord(record) {
      await database.insertInto('media').values(record).execute();
    },
    assignId: (path, id) =>
      runLockedTransaction(database, [`media:${id}`], async (transaction) => {
        const result = await transaction
          .updateTable('media')
          .set({ id })
          .where('path', '=', path)
          .where(sql<boolean>`NOT EXISTS (SELECT FROM media WHERE id = ${id})`)
          .executeTakeFirst();
        return result.numUpdatedRows === 1n;
      }),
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
    async detachIfExpired(path, now) {
      const result = await database
        .updateTable('media')
        .set({ id: sql`gen_random_uuid()`, ownerId: null })
        .where('path', '=', path)
        .where('retainedUntil', '<=', now)
        .executeTakeFirst();
      return result.numUpdatedRows === 1n;
    },
    async deleteByPath(path) {
      await database.deleteFrom('media').where('path', '=', path).execute();
    },
  };
}
