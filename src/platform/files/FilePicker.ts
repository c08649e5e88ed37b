export interface PickedFile {
  /** Temporary. Keep the file with `FileStore.importFile`. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export type PhotoSource = 'camera' | 'library';

export class CameraPermissionError extends Error {
  constructor() {
    super('Camera permission is denied');
    this.name = 'CameraPermissionError';
  }
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickDocument(kind: 'any' | 'audio'): Promise<PickedFile | null>;
  /** Returns a JPEG of bounded size. Rejects with `CameraPermissionError`. */
  pickPhoto(source: PhotoSource): Promise<PickedFile | null>;
}
