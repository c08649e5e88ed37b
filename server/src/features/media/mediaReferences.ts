import type { Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import type { MediaRepository } from './media.repository.ts';
import type { MediaUpload } from './media.schema.ts';
import { getRetentionEnd } from './mediaRetention.ts';

interface Referrer {
  ownerId: string | null;
  /** Paths that the record references already. It may keep them, whoever uploaded them. */
  currentPaths?: string[];
}

export interface MediaReferenceResolver {
  /** Returns the upload if it has this kind and the referrer may use it, and throws otherwise. */
  resolveReference(
    path: string,
    kind: MediaUpload['kind'],
    referrer: Referrer,
  ): Promise<MediaUpload>;
}

export function createMediaReferenceResolver(
  repository: MediaRepository,
  clock: Clock,
): MediaReferenceResolver {
  return {
    async resolveReference(path, kind, { ownerId, currentPaths = [] }) {
      // Before the check, so that cleanup cannot delete the upload until the record is stored.
      await repository.updateByPaths([path], { retainedUntil: getRetentionEnd(clock) });
      const record = await repository.findByPath(path);
      if (record?.kind === kind && (record.ownerId === ownerId || currentPaths.includes(path))) {
        return record;
      }
      throw new ApiError(
        'invalid_media_reference',
        `path=${path} is not the caller's own upload of kind=${kind}`,
        { path },
      );
    },
  };
}
