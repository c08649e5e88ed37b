import type { Adapters } from '@/platform';
import { createAuthorizationHeaders, type SessionStore } from '../api';

const MEDIA_DIRECTORY = 'media';

export interface MediaReference {
  /** The server's media path, such as a place's `audioPath`. Its content never changes. */
  path: string;
  variant?: 'thumbnail';
  /** True for media that the server sends only with a session, such as a pending place's photo. */
  isPrivate?: boolean;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Audio and photos from the server, kept in the file store. */
export interface MediaCache {
  restoreState(): Promise<void>;
  /** Undefined when the file is not cached. */
  getCachedSizeBytes(path: string): number | undefined;
  listCachedPaths(): string[];
  getRemoteSource(media: MediaReference): MediaSource;
  /** The cached file if there is one, otherwise the server's URL. */
  resolveSource(media: MediaReference): Promise<MediaSource>;
  /** Resolves to the size in bytes. Rejects with `StorageFullError` on a full disk. */
  downloadMedia(path: string, signal?: AbortSignal): Promise<number>;
  deleteMedia(path: string): Promise<void>;
}

export function createMediaCache(
  { apiUrl, fileStore }: Pick<Adapters, 'apiUrl' | 'fileStore'>,
  sessionStore: SessionStore,
): MediaCache {
  const sizeBytesByPath = new Map<string, number>();

  function getFilePath(path: string): string {
    return `${MEDIA_DIRECTORY}/${path}`;
  }

  function getRemoteSource({ path, variant, isPrivate }: MediaReference): MediaSource {
    const uri = `${apiUrl}/media/${path}${variant ? `?variant=${variant}` : ''}`;
    if (!isPrivate) return { uri };
    return { uri, headers: createAuthorizationHeaders(sessionStore.getState().sessionToken) };
  }

  return {
    getRemoteSource,
    getCachedSizeBytes: (path) => sizeBytesByPath.get(path),
    listCachedPaths: () => [...sizeBytesByPath.keys()],

    async restoreState() {
      for (const { name, sizeBytes } of await fileStore.listFiles(MEDIA_DIRECTORY)) {
        sizeBytesByPath.set(name, sizeBytes);
      }
    },

    async resolveSource(media) {
      if (!sizeBytesByPath.has(media.path)) return getRemoteSource(media);
      return { uri: await fileStore.getFileUri(getFilePath(media.path)) };
    },

    async downloadMedia(path, signal) {
      const { uri, headers } = getRemoteSource({ path, isPrivate: true });
      const sizeBytes =
        sizeBytesByPath.get(path) ??
        (await fileStore.downloadFile({ url: uri, path: getFilePath(path), headers, signal }));
      sizeBytesByPath.set(path, sizeBytes);
      return sizeBytes;
    },

    async deleteMedia(path) {
      sizeBytesByPath.delete(path);
      await fileStore.deletePath(getFilePath(path));
    },
  };
}
