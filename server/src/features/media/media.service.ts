import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import type { CreateResult } from '../../http/createResult.ts';
import type { MediaRecord, MediaRepository } from './media.repository.ts';
import type { MediaUpload } from './media.schema.ts';
import { createMediaReferenceResolver, type MediaReferenceResolver } from './mediaReferences.ts';
import { getRetentionEnd } from './mediaRetention.ts';
import { deleteMediaFiles, getThumbnailFileName, type MediaStore } from './mediaStore.ts';
import { processUpload } from './processUpload.ts';

interface UploadRequest {
  /** Null for an import by the operator. */
  ownerId: string | null;
  /** Makes a retry return the first upload. */
  id?: string;
  /** A function is called when processing starts, which keeps waiting uploads out of memory. */
  bytes: Buffer | (() => Promise<Buffer>);
}

export interface MediaService extends MediaReferenceResolver {
  upload(request: UploadRequest): Promise<CreateResult<MediaUpload>>;
}

interface MediaDependencies {
  mediaRepository: MediaRepository;
  mediaStore: MediaStore;
  clock: Clock;
}

/** Bounds the memory of uploads and decoded photos, and leaves threads free for file reads. */
const MAX_CONCURRENT_PROCESSING_COUNT = 2;

export function createMediaService({
  mediaRepository,
  mediaStore,
  clock,
}: MediaDependencies): MediaService {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PROCESSING_COUNT);

  /** Stores the upload under a random id, so that a retry cannot find it while it is incomplete. */
  async function storeUpload({ ownerId, bytes }: UploadRequest): Promise<MediaUpload> {
    const processed = await processUpload(typeof bytes === 'function' ? await bytes() : bytes);
    // Not the client's id, so that no request can name, and so overwrite, another's file.
    const path = `${randomUUID()}.${processed.extension}`;
    const record = { path, kind: processed.kind, audioDurationS: processed.audioDurationS };

    // The row comes first, so that cleanup and account erasure find the files after any failure.
    const retainedUntil = getRetentionEnd(clock);
    await mediaRepository.insertRecord({ ...record, id: randomUUID(), ownerId, retainedUntil });
    await mediaStore.writeFile(path, processed.bytes);
    if (processed.thumbnailBytes) {
      await mediaStore.writeFile(getThumbnailFileName(path), processed.thumbnailBytes);
    }
    return record;
  }

  async function upload(request: UploadRequest): Promise<CreateResult<MediaUpload>> {
    const { ownerId, id } = request;
    const storedRecord = id ? await mediaRepository.findById(id) : null;
    if (storedRecord?.ownerId === ownerId) {
      const retainedUntil = getRetentionEnd(clock);
      await mediaRepository.updateByPaths([storedRecord.path], { retainedUntil });
      return { record: toMediaUpload(storedRecord), isCreated: false };
    }
    if (storedRecord) throw new ApiError('id_conflict', `id=${id} belongs to another upload`);

    const record = await limitConcurrency(storeUpload, request);
    if (!id || (await mediaRepository.assignId(record.path, id)))
      return { record, isCreated: true };

    // A concurrent request with the same id has finished first.
    await deleteMediaFiles(mediaStore, record.path);
    await mediaRepository.deleteByPath(record.path);
    return upload(request);
  }

  return { upload, ...createMediaReferenceResolver(mediaRepository, clock) };
}

function toMediaUpload({ path, kind, audioDurationS }: MediaRecord): MediaUpload {
  return { path, kind, audioDurationS };
}
