import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.ts';
import type { MediaUpload } from './media.schema.ts';
import { hasTrackSignature, validateTrackFile } from './trackFile.ts';

interface ProcessedUpload extends Omit<MediaUpload, 'path'> {
  extension: string;
  bytes: Buffer;
  thumbnailBytes?: Buffer;
}

export const MAX_UPLOAD_SIZE_BYTES = 25 * 1024 * 1024;
const MAX_PHOTO_SIZE_BYTES = 15 * 1024 * 1024;
const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
const PHOTO_MAX_SIDE_PX = 1600;
const THUMBNAIL_MAX_SIDE_PX = 320;

const PHOTO_TYPES = new Set(['jpg', 'png', 'webp']);
/** Formats that both iOS and Android play. Android's recorder labels its M4A files as MP4. */
const EXTENSION_BY_AUDIO_TYPE = new Map([
  ['mp3', 'mp3'],
  ['m4a', 'm4a'],
  ['mp4', 'm4a'],
  ['wav', 'wav'],
]);

// No photo is processed twice, and each further thread fragments the native heap.
sharp.cache(false);
sharp.concurrency(1);

/** A progressive JPEG or an interlaced PNG is decoded whole, at 3 bytes a pixel or more. */
const runExclusively = pLimit(1);

/** Decides an upload's kind from its content, validates it and returns the bytes to store. */
export async function processUpload(bytes: Buffer): Promise<ProcessedUpload> {
  if (hasTrackSignature(bytes)) {
    await validateTrackFile(bytes);
    return { kind: 'track', extension: 'jsonl', bytes, audioDurationS: null };
  }
  const fileType = (await fileTypeFromBuffer(bytes).catch(throwUndecodable))?.ext ?? 'unknown';
  if (PHOTO_TYPES.has(fileType)) return runExclusively(processPhoto, bytes);
  const extension = EXTENSION_BY_AUDIO_TYPE.get(fileType);
  if (extension) {
    return { kind: 'audio', extension, bytes, audioDurationS: await measureAudioDurationS(bytes) };
  }
  throw new ApiError(
    'unsupported_media_type',
    `Expected JPEG, PNG, WebP, MP3, M4A, WAV or a track, got fileType=${fileType}`,
  );
}

export function createFileTooLargeError(maxSizeBytes: number): ApiError {
  return new ApiError('file_too_large', `The file exceeds maxSizeBytes=${maxSizeBytes}`, {
    maxSizeBytes,
  });
}

async function processPhoto(bytes: Buffer): Promise<ProcessedUpload> {
  if (bytes.length > MAX_PHOTO_SIZE_BYTES) throw createFileTooLargeError(MAX_PHOTO_SIZE_BYTES);
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUndecodable);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'file_too_large',
      `A photo of ${width}x${height} exceeds maxPixelCount=${MAX_PHOTO_PIXEL_COUNT}`,
      { maxPixelCount: MAX_PHOTO_PIXEL_COUNT },
    );
  }
  const photoBytes = await encodeJpeg(bytes, PHOTO_MAX_SIDE_PX).catch(throwUndecodable);
  const thumbnailBytes = await encodeJpeg(photoBytes, THUMBNAIL_MAX_SIDE_PX);
  return {
    kind: 'photo',
    extension: 'jpg',
    bytes: photoBytes,
    thumbnailBytes,
    audioDurationS: null,
  };
}

/** Re-encoding drops all metadata, including the EXIF position of the photographer. */
function encodeJpeg(bytes: Buffer, maxSidePx: number): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode correctly but with warnings.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ optimiseCoding: false }) // Optimising would buffer the whole image.
    .toBuffer();
}

async function measureAudioDurationS(bytes: Buffer): Promise<number> {
  const options = { duration: true, skipCovers: true };
  const { format } = await parseBuffer(bytes, undefined, options).catch(throwUndecodable);
  const { duration: durationS = 0, hasVideo = false } = format;
  // A duration above one second per byte can only come from a corrupt header.
  if (hasVideo || !(durationS > 0 && durationS < bytes.length)) {
    throw new ApiError(
      'invalid_media',
      `Expected an audio clip, got durationS=${durationS}, hasVideo=${String(hasVideo)}`,
    );
  }
  return Math.max(1, Math.round(durationS));
}

function throwUndecodable(cause: unknown): never {
  throw new ApiError('invalid_media', 'The file is truncated or corrupt', undefined, { cause });
}
