import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { StorageFullError, type FileStore } from './FileStore';

/** Marks complete content that is about to replace the file with the same name. */
const REPLACEMENT_SUFFIX = '.replacement';
/** Native errors have no code for a full disk, and iOS localizes their messages. */
const FULL_DISK_THRESHOLD_BYTES = 5_000_000;

let partialFileCount = 0;

/** An overwriting move deletes its target first. This completes one that a crash interrupted. */
function resolveFile(path: string): File {
  const file = new File(Paths.document, path);
  const replacement = new File(Paths.document, path + REPLACEMENT_SUFFIX);
  if (replacement.exists) replacement.moveSync(file, { overwrite: true });
  return file;
}

function toWriteError(path: string, error: unknown): unknown {
  const isDiskFull =
    /ENOSPC|No space left/.test(String(error)) ||
    Paths.availableDiskSpace < FULL_DISK_THRESHOLD_BYTES;
  return isDiskFull ? new StorageFullError(path, error) : error;
}

/** Content is written in the cache directory and reaches `path` only when it is complete. */
async function replaceFile(
  path: string,
  writeContent: (partialFile: File) => unknown,
): Promise<void> {
  partialFileCount += 1;
  const partialName = `partial-${Date.now()}-${partialFileCount}`;
  try {
    const partialFile = new File(Paths.cache, partialName);
    await writeContent(partialFile);
    resolveFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
    partialFile.moveSync(new File(Paths.document, path + REPLACEMENT_SUFFIX));
    resolveFile(path);
  } catch (error) {
    const writeError = toWriteError(path, error);
    const leftoverFile = new File(Paths.cache, partialName);
    if (leftoverFile.exists) leftoverFile.delete();
    throw writeError;
  }
}

/** On a full iPhone, `write` with `append` raises a fatal native exception. A file handle throws. */
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytesSync(bytes);
  } finally {
    handle.close();
  }
}

export const deviceFileStore: FileStore = {
  // A synchronous write keeps overlapping calls for one path in order.
  writeText: (path, text) => replaceFile(path, (file) => file.writeSync(text)),
  importFile: (sourceUri, path) => replaceFile(path, (file) => new File(sourceUri).copy(file)),
  getFileUri: async (path) => resolveFile(path).uri,

  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.textSync() : null;
  },

  async appendText(path, text) {
    try {
      appendBytes(resolveFile(path), new TextEncoder().encode(text));
    } catch (error) {
      throw toWriteError(path, error);
    }
  },

  async deletePath(path) {
    for (const entry of [resolveFile(path), new Directory(Paths.document, path)]) {
      if (entry.exists) entry.delete();
    }
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    const names = new Set(files.map(({ name }) => name.replace(REPLACEMENT_SUFFIX, '')));
    return [...names].map((name) => ({
      name,
      sizeBytes: resolveFile(`${directoryPath}/${name}`).size,
    }));
  },

  // Without a signal, a download on Android blocks every other asynchronous native call.
  async downloadFile({ url, path, headers, signal = new AbortController().signal }) {
    await replaceFile(path, (file) =>
      File.downloadFileAsync(url, file, { headers: { ...headers }, signal }),
    );
    return resolveFile(path).size;
  },

  async createUploadPart(path, mimeType) {
    const { uri, name } = resolveFile(path);
    // React Native's FormData takes this descriptor where the web's takes a Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
