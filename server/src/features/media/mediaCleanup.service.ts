import { DAY_MS, type Clock } from '../../clock.ts';
import type { MediaRepository } from './media.repository.ts';
import { deleteMediaFiles, type MediaStore } from './mediaStore.ts';

export interface MediaCleanupService {
  /** Deletes the uploads whose retention has ended, unless a record references them. */
  deleteUnreferencedUploads(): Promise<void>;
  deleteIfUnreferenced(path: string): Promise<void>;
  /** Deletes a user's uploads. Those that a remaining record references are anonymised instead. */
  eraseUploadsOfOwner(ownerId: string): Promise<void>;
}

interface MediaCleanupDependencies {
  mediaRepository: MediaRepository;
  mediaStore: MediaStore;
  clock: Clock;
  /** Returns those of paths that a place, route or trip references. */
  findReferencedPaths: (paths: string[]) => Promise<string[]>;
}

/** A phone may upload a file and stay offline for weeks before it sends the record. */
const RETENTION_MS = 30 * DAY_MS;
const BATCH_SIZE = 500;

export function getRetentionEnd(clock: Clock): string {
  return new Date(clock.now().getTime() + RETENTION_MS).toISOString();
}

export function createMediaCleanupService(
  dependencies: MediaCleanupDependencies,
): MediaCleanupService {
  const { mediaRepository, mediaStore, clock, findReferencedPaths } = dependencies;

  /** Returns the paths that were kept. */
  async function deleteUnreferenced(paths: string[]): Promise<string[]> {
    const referencedPaths = await findReferencedPaths(paths);
    for (const path of paths.filter((candidate) => !referencedPaths.includes(candidate))) {
      // The row goes last, so that an interrupted run finds the files again.
      await deleteMediaFiles(mediaStore, path);
      await mediaRepository.deleteByPath(path);
    }
    return referencedPaths;
  }

  /** keptChanges must take an upload out of the results of listPaths. */
  async function cleanUpInBatches(
    listPaths: () => Promise<string[]>,
    keptChanges: Parameters<MediaRepository['updateByPaths']>[1],
  ): Promise<void> {
    for (let paths = await listPaths(); paths.length > 0; paths = await listPaths()) {
      await mediaRepository.updateByPaths(await deleteUnreferenced(paths), keptChanges);
    }
  }

  return {
    deleteUnreferencedUploads() {
      const now = clock.now().toISOString();
      return cleanUpInBatches(() => mediaRepository.listExpiredPaths(now, BATCH_SIZE), {
        retainedUntil: getRetentionEnd(clock),
      });
    },
    async deleteIfUnreferenced(path) {
      await deleteUnreferenced([path]);
    },
    eraseUploadsOfOwner(ownerId) {
      return cleanUpInBatches(() => mediaRepository.listPathsByOwner(ownerId, BATCH_SIZE), {
        ownerId: null,
      });
    },
  };
}
