import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import type { CreateResult } from '../../http/createResult.ts';
import type { MediaRecord, MediaRepository } from './media.repository.ts';
import type { MediaUpload } from './media.schema.ts';
import { getRetentionEnd } from './mediaCleanup.service.ts';
import { createMediaReferenceResolver, type MediaReferenceResolver } from './mediaReferences.ts';
import { deleteMediaFiles, getThumbnailFileName, type MediaStore } from './mediaStore.ts';
import { processUpload } from './processUpload.ts';

interface UploadRequest {
  /** Null for an import by the operator. */
  ownerId: string | null;
  /** Makes a retry return the first upload. */
  id?: string;
  bytes: Buffer;
}

export interface MediaService extends MediaReferenceResolver {
  upload(request: UploadRequest): Promise<CreateResult<MediaUpload>>;
}

interface MediaDependencies {
  mediaRepository: MediaRepository;
  mediaStore: MediaStore;
  clock: Clock;
}

/** Bounds the memory of decoded photos, and leaves threads free for file reads. */
const MAX_CONCURRENT_PROCESSING_COUNT = 2;

export function createMediaService({
  mediaRepository,
  mediaStore,
  clock,
}: MediaDependencies): MediaService {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PROCESSING_COUNT);

  async function storeFiles(uploadedBytes: Buffer): Promise<MediaUpload> {
    const processed = await limitConcurrency(() => processUpload(uploadedBytes));
    // Not the client's id, so that no request can name, and so overwrite, another's file.
    const path = `${randomUUID()}.${processed.extension}`;
    await mediaStore.writeFile(path, processed.bytes);
    if (processed.thumbnailBytes) {
      await mediaStore.writeFile(getThumbnailFileName(path), processed.thumbnailBytes);
    }
    return { path, kind: processed.kind, audioDurationS: processed.audioDurationS };
  }

  async function upload({
    ownerId,
    id = randomUUID(),
    bytes,
  }: UploadRequest): Promise<CreateResult<MediaUpload>> {
    const retainedUntil = getRetentionEnd(clock);
    const storedRecord = await mediaRepository.findById(id);
    if (storedRecord?.ownerId === ownerId) {
      await mediaRepository.updateByPaths([storedRecord.path], { retainedUntil });
      return { record: toMediaUpload(storedRecord), isCreated: false };
    }
    if (storedRecord) throw new ApiError('id_conflict', `id=${id} belongs to another upload`);

    // Files come first, so that a row never points at a missing file.
    const record = await storeFiles(bytes);
    const isCreated = await mediaRepository.insertRecord({ ...record, id, ownerId, retainedUntil });
    if (isCreated) return { record, isCreated };
    await deleteMediaFiles(mediaStore, record.path);
    return upload({ ownerId, id, bytes });
  }

  return { upload, ...createMediaReferenceResolver(mediaRepository) };
}

function toMediaUpload({ path, kind, audioDurationS }: MediaRecord): MediaUpload {
  return { path, kind, audioDurationS };
}
