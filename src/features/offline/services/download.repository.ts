import pLimit from 'p-limit';
import { z } from 'zod';
import type { FileStore } from '@/platform';
import { zLanguage } from '@/shared/api';
import { createRecordDirectory } from '@/shared/utils/recordDirectory';
import type { StoredFormat } from '@/shared/utils/storedFormat';
import type { Download } from '../types';
import { isRunning } from './downloadStatus';

const pointSchema = z.object({ lat: z.number(), lon: z.number() });

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('line'),
    routeId: z.string().nullable(),
    revision: z.string(),
    name: z.string(),
    translations: z.partialRecord(zLanguage, z.object({ name: z.string() })),
    polyline: z.string(),
    stops: z.array(pointSchema.extend({ id: z.string() })),
    coverPath: z.string().nullable(),
  }),
  z.object({ kind: z.enum(['area', 'lookAhead']), center: pointSchema }),
]);

const downloadFormat: StoredFormat<Download> = {
  name: 'download',
  version: 1,
  schema: z.object({
    id: z.string(),
    source: sourceSchema,
    accountId: z.string().nullable(),
    language: zLanguage,
    startedAtMs: z.number(),
    isMeteredAllowed: z.boolean(),
    status: z.enum(['planning', 'awaitingConsent', 'downloading', 'complete', 'interrupted']),
    interruption: z.enum(['offline', 'storageFull', 'cancelled', 'failed']).nullable(),
    arePlacesCached: z.boolean(),
    areStopsCached: z.boolean(),
    downloadedBytes: z.number(),
    estimatedBytes: z.number(),
    cachedClipCount: z.int(),
    clipCount: z.int(),
    mediaPaths: z.array(z.string().min(1)),
    sizeBytesByPackName: z.record(z.string().min(1), z.number().nullable()),
  }),
};

/** The downloads of every account. A change is in memory only until `persistDownload`. */
export interface DownloadRepository {
  restoreDownloads(): Promise<void>;
  /** Most recently started first. */
  listAllDownloads(): Download[];
  findDownload(id: string): Download | undefined;
  putDownload(download: Download): void;
  /** Ignores a download that has been deleted. */
  updateDownload(id: string, changes: Partial<Download>): void;
  persistDownload(id: string): Promise<void>;
  deleteDownload(id: string): Promise<void>;
}

export function createDownloadRepository(
  fileStore: FileStore,
  onChange: () => void,
): DownloadRepository {
  const directory = createRecordDirectory(fileStore, 'downloads', downloadFormat);
  const downloadById = new Map<string, Download>();
  const runExclusively = pLimit(1);

  function putDownload(download: Download): void {
    downloadById.set(download.id, download);
    onChange();
  }

  return {
    putDownload,
    findDownload: (id) => downloadById.get(id),

    async restoreDownloads() {
      for (const download of await directory.readRecords()) {
        downloadById.set(
          download.id,
          isRunning(download)
            ? { ...download, status: 'interrupted', interruption: 'offline' }
            : download,
        );
      }
      onChange();
    },

    listAllDownloads: () =>
      [...downloadById.values()].sort((first, second) => second.startedAtMs - first.startedAtMs),

    updateDownload(id, changes) {
      const download = downloadById.get(id);
      if (download) putDownload({ ...download, ...changes });
    },

    persistDownload: (id) =>
      runExclusively(async () => {
        const download = downloadById.get(id);
        if (download) await directory.writeRecord(download);
      }),

    deleteDownload(id) {
      downloadById.delete(id);
      onChange();
      return runExclusively(() => directory.deleteRecord(id));
    },
  };
}
