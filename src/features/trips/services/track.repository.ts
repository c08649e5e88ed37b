import pLimit from 'p-limit';
import { StorageFullError } from '@/platform';
import { ApiError, type LocalMedia } from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import type { TrackPoint } from '../types';
import {
  decodeTrackFile,
  encodeTrackFile,
  encodeTrackPoints,
  TRACK_FILE_HEADER,
} from './trackFile';

const TRACK_DIRECTORY = 'tracks';

export interface TrackRepository {
  appendPoints(tripId: string, points: TrackPoint[]): Promise<void>;
  /** Null when this phone has no track file for the trip. */
  readTrack(tripId: string): Promise<TrackPoint[] | null>;
  downloadTrack(tripId: string, mediaPath: string): Promise<TrackPoint[]>;
  /** Removes corrupt lines from the file, which the server would refuse. */
  prepareUpload(tripId: string): Promise<LocalMedia>;
  deleteTrack(tripId: string): Promise<void>;
}

function getFileName(tripId: string): string {
  return `${tripId}.jsonl`;
}

function getFilePath(tripId: string): string {
  return `${TRACK_DIRECTORY}/${getFileName(tripId)}`;
}

export function createTrackRepository({ adapters, mediaCache }: CoreServices): TrackRepository {
  const { fileStore } = adapters;
  const runExclusively = pLimit(1);
  const runDownload = pLimit(1);
  const createdTripIds = new Set<string>();

  async function createFileIfMissing(tripId: string): Promise<void> {
    const files = await fileStore.listFiles(TRACK_DIRECTORY);
    if (!files.some(({ name }) => name === getFileName(tripId))) {
      await fileStore.appendText(getFilePath(tripId), TRACK_FILE_HEADER);
    }
    createdTripIds.add(tripId);
  }

  async function downloadTrack(tripId: string, mediaPath: string): Promise<TrackPoint[]> {
    const path = getFilePath(tripId);
    const { uri, headers } = mediaCache.getRemoteSource({ path: mediaPath, isPrivate: true });
    await fileStore.downloadFile({ url: uri, headers, path }).catch((error: unknown) => {
      throw error instanceof StorageFullError
        ? error
        : new ApiError({ code: 'network_unreachable' });
    });
    const text = await fileStore.readText(path);
    if (text?.startsWith('{')) return decodeTrackFile(text);
    // A captive portal answered with its own page.
    await fileStore.deletePath(path);
    throw new ApiError({ code: 'unexpected_response' });
  }

  return {
    appendPoints: (tripId, points) =>
      runExclusively(async () => {
        if (!createdTripIds.has(tripId)) await createFileIfMissing(tripId);
        await fileStore.appendText(getFilePath(tripId), encodeTrackPoints(points));
      }),

    readTrack: (tripId) =>
      runExclusively(async () => {
        const text = await fileStore.readText(getFilePath(tripId));
        return text === null ? null : decodeTrackFile(text);
      }),

    downloadTrack: (tripId, mediaPath) => runDownload(downloadTrack, tripId, mediaPath),

    prepareUpload: (tripId) =>
      runExclusively(async () => {
        const filePath = getFilePath(tripId);
        const text = (await fileStore.readText(filePath)) ?? '';
        const cleanText = encodeTrackFile(decodeTrackFile(text));
        if (cleanText !== text) await fileStore.writeText(filePath, cleanText);
        return { id: tripId, filePath, mimeType: 'application/x-ndjson' };
      }),

    deleteTrack: (tripId) =>
      runExclusively(() => {
        createdTripIds.delete(tripId);
        return fileStore.deletePath(getFilePath(tripId));
      }),
  };
}
