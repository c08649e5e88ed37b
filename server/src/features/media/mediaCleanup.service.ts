import { getTimestamp, type Clock } from '../../clock.ts';
import type { MediaRepository } from './media.repository.ts';
import { getRetentionEnd } from './mediaRetention.ts';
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

const BATCH_SIZE = 500;

export function createMediaCleanupService(
  dependencies: MediaCleanupDependencies,
): MediaCleanupService {
  const { mediaRepository, mediaStore, clock, findReferencedPaths } = dependencies;

  async function deleteUpload(path: string): Promise<void> {
    // The row goes last, so that an interrupted run finds the files again.
    await deleteMediaFiles(mediaStore, path);
    await mediaRepository.deleteByPath(path);
  }

  /** referencedChanges must take an upload out of the results of listPaths. */
  async function cleanUpInBatches(
    listPaths: () => Promise<string[]>,
    referencedChanges: Parameters<MediaRepository['updateByPaths']>[1],
    deleteUnreferenced: (path: string) => Promise<void>,
  ): Promise<void> {
    for (let paths = await listPaths(); paths.length > 0; paths = await listPaths()) {
      const referencedPaths = await findReferencedPaths(paths);
      await mediaRepository.updateByPaths(referencedPaths, referencedChanges);
      for (const path of paths) {
        if (!referencedPaths.includes(path)) await deleteUnreferenced(path);
      }
    }
  }

  return {
    deleteUnreferencedUploads() {
      const now = getTimestamp(clock);
      return cleanUpInBatches(
        () => mediaRepository.listExpiredPaths(now, BATCH_SIZE),
        { retainedUntil: getRetentionEnd(clock) },
        async (path) => {
          if (await mediaRepository.detachIfExpired(path, now)) await deleteUpload(path);
        },
      );
    },
    async deleteIfUnreferenced(path) {
      if ((await findReferencedPaths([path])).length === 0) await deleteUpload(path);
    },
    eraseUploadsOfOwner: (ownerId) =>
      cleanUpInBatches(
        () => mediaRepository.listPathsByOwner(ownerId, BATCH_SIZE),
        { ownerId: null },
        deleteUpload,
      ),
  };
}
