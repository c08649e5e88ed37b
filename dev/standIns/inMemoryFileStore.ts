import { create as createAxios, type AxiosAdapter } from 'axios';
import { StorageFullError, type FileStore } from '@/platform';

/** Text is a list of appended chunks, so that an append takes constant time. */
export type FileContent = string[] | Uint8Array<ArrayBuffer>;

export interface InMemoryFileStore extends FileStore {
  files: Map<string, FileContent>;
  readBytes(path: string): Uint8Array<ArrayBuffer>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** While true, every write rejects with `StorageFullError`. */
  setDiskFull(isFull: boolean): void;
}

interface InMemoryFileStoreOptions {
  httpAdapter: AxiosAdapter;
  files?: Map<string, FileContent>;
  /** Awaited after each change. `content` is undefined for a deleted file. */
  persistFile?(path: string, content: FileContent | undefined): Promise<void>;
}

function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  const [, base64] = uri.split(';base64,');
  if (base64 === undefined) throw new Error(`Expected a base64 data URI, received uri=${uri}`);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

function toTextChunks(content: FileContent): string[] {
  return Array.isArray(content) ? content : [new TextDecoder().decode(content)];
}

export function createInMemoryFileStore({
  httpAdapter,
  files = new Map(),
  persistFile,
}: InMemoryFileStoreOptions): InMemoryFileStore {
  const http = createAxios({ adapter: httpAdapter, responseType: 'arraybuffer' });
  let isDiskFull = false;

  function assertFreeSpace(path: string): void {
    if (isDiskFull) throw new StorageFullError(path);
  }

  async function writeContent(path: string, content: FileContent): Promise<void> {
    assertFreeSpace(path);
    files.set(path, content);
    await persistFile?.(path, content);
  }

  function readBytes(path: string): Uint8Array<ArrayBuffer> {
    const content = files.get(path);
    if (!content) throw new Error(`No file at path=${path}`);
    return Array.isArray(content) ? new TextEncoder().encode(content.join('')) : content;
  }

  function listPaths(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    files,
    readBytes,
    writeBytes: writeContent,
    writeText: (path, text) => writeContent(path, [text]),
    importFile: async (sourceUri, path) => writeContent(path, decodeDataUri(sourceUri)),
    getFileUri: async (path) => `file:///documents/${path}`,
    createUploadPart: async (path, mimeType) => new Blob([readBytes(path)], { type: mimeType }),

    async readText(path) {
      const content = files.get(path);
      return content ? toTextChunks(content).join('') : null;
    },

    async appendText(path, text) {
      assertFreeSpace(path);
      const chunks = toTextChunks(files.get(path) ?? []);
      chunks.push(text);
      await writeContent(path, chunks);
    },

    async deletePath(path) {
      const deletedPaths = [path, ...listPaths(path)].filter((filePath) => files.delete(filePath));
      await Promise.all(deletedPaths.map(async (filePath) => persistFile?.(filePath, undefined)));
    },

    async listFiles(directoryPath) {
      const nameOffset = directoryPath.length + 1;
      return listPaths(directoryPath)
        .filter((path) => !path.includes('/', nameOffset))
        .map((path) => ({ name: path.slice(nameOffset), sizeBytes: readBytes(path).byteLength }));
    },

    async downloadFile({ url, path, headers, signal }) {
      const { data } = await http.get<ArrayBuffer>(url, { headers, signal });
      await writeContent(path, new Uint8Array(data));
      return data.byteLength;
    },

    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
