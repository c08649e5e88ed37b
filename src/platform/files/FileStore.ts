export interface FileEntry {
  name: string;
  sizeBytes: number;
}

export interface FileDownload {
  url: string;
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Thrown by every `FileStore` write when the device has no free space. */
export class StorageFullError extends Error {
  constructor(path: string, cause?: unknown) {
    super(`No free space to write path=${path}`, { cause });
    this.name = 'StorageFullError';
  }
}

/** Files in the document directory, by relative path. Writes create missing directories. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Atomic: after a crash the file holds either the previous text or the new text. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Lists complete files only. A missing directory is empty. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Copies a picked or recorded file into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** `path` exists only once the download is complete. Resolves to its size in bytes. */
  downloadFile(download: FileDownload): Promise<number>;
  /** A URI for images, audio playback and sharing. */
  getFileUri(path: string): Promise<string>;
  /** A value for `FormData.append`. */
  createUploadPart(path: string, mimeType: string): Promise<Blob>;
}
