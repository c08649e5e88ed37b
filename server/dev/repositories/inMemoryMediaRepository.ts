import { randomUUID } from 'node:crypto';
import type { MediaRecord, MediaRepository } from '../../src/features/media/media.repository.ts';

export function createInMemoryMediaRepository(): MediaRepository {
  const recordsByPath = new Map<string, MediaRecord>();

  function findById(id: string): MediaRecord | null {
    return [...recordsByPath.values()].find((record) => record.id === id) ?? null;
  }

  function listPaths(isMatch: (record: MediaRecord) => boolean, limit: number): string[] {
    return [...recordsByPath.values()]
      .filter(isMatch)
      .slice(0, limit)
      .map((record) => record.path);
  }

  return {
    async insertRecord(record) {
      recordsByPath.set(record.path, record);
    },
    async assignId(path, id) {
      const record = recordsByPath.get(path);
      if (!record || findById(id)) return false;
      recordsByPath.set(path, { ...record, id });
      return true;
    },
    findById: async (id) => findById(id),
    findByPath: async (path) => recordsByPath.get(path) ?? null,
    listPathsByOwner: async (ownerId, limit) =>
      listPaths((record) => record.ownerId === ownerId, limit),
    listExpiredPaths: async (now, limit) =>
      listPaths((record) => record.retainedUntil <= now, limit),
    async updateByPaths(paths, changes) {
      for (const path of paths) {
        const record = recordsByPath.get(path);
        if (record) recordsByPath.set(path, { ...record, ...changes });
      }
    },
    async detachIfExpired(path, now) {
      const record = recordsByPath.get(path);
      if (!record || record.retainedUntil > now) return false;
      recordsByPath.set(path, { ...record, id: randomUUID(), ownerId: null });
      return true;
    },
    async deleteByPath(path) {
      recordsByPath.delete(path);
    },
  };
}
