import type { PickedFile } from '@/platform';
import { ApiError, hasErrorCode, type MediaUpload } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type { LocalFile } from '../types';

export const UPLOAD_DIRECTORY = 'review-uploads';

const MAX_UPLOAD_SIZE_BYTES = 25 * 1024 * 1024;

export type UploadDependencies = Pick<CoreServices, 'adapters' | 'apiClient'>;

export function createLocalFile(
  { uri, mimeType, sizeBytes }: PickedFile,
  mediaId: string,
): LocalFile {
  return { mediaId, uri, mimeType, sizeBytes };
}

/** True if the file itself caused `error`, so that a retry cannot succeed. */
export function isInvalidFileError(error: unknown): boolean {
  return hasErrorCode(error, 'file_too_large', 'unsupported_media_type', 'invalid_media');
}

export async function uploadFile(
  { mediaId, uri, mimeType, sizeBytes }: LocalFile,
  expectedKind: MediaUpload['kind'],
  { adapters: { fileStore }, apiClient }: UploadDependencies,
): Promise<MediaUpload> {
  if (sizeBytes > MAX_UPLOAD_SIZE_BYTES) throw new ApiError({ code: 'file_too_large' });
  const filePath = `${UPLOAD_DIRECTORY}/${mediaId}`;
  try {
    await fileStore.importFile(uri, filePath);
    const upload = await apiClient.uploadMedia({ id: mediaId, filePath, mimeType });
    if (upload.kind !== expectedKind) throw new ApiError({ code: 'unsupported_media_type' });
    return upload;
  } finally {
    await fileStore.deletePath(filePath);
  }
}
