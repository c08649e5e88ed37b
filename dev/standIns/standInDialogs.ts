import { Buffer } from 'node:buffer';
import type {
  AppleAuthenticator,
  AppleCredential,
  AudioRecorder,
  FilePicker,
  FileSharer,
  GpxFile,
  PickedFile,
} from '@/platform';

// Each stand-in here replaces a system dialog. Its setters choose the user's answer.

export interface StandInFilePicker extends FilePicker {
  /** Null, the default, cancels. An error is thrown. */
  setResult(result: PickedFile | Error | null): void;
}

export interface StandInFileSharer extends FileSharer {
  savedFiles: GpxFile[];
  sharedFiles: GpxFile[];
  sharedLinks: { title: string; url: string }[];
  setSaveCancelled(isCancelled: boolean): void;
}

export interface StandInAudioRecorder extends AudioRecorder {
  isRecording(): boolean;
  setPermissionGranted(isGranted: boolean): void;
  setResult(file: PickedFile): void;
}

export interface StandInAppleAuthenticator extends AppleAuthenticator {
  requestedNonces: string[];
  /** Also makes Apple sign-in available. Null cancels. */
  setResult(credential: AppleCredential | null): void;
}

export function createPickedFile(
  name: string,
  content: string | Uint8Array,
  mimeType = 'application/octet-stream',
): PickedFile {
  const bytes = Buffer.from(content);
  return {
    name,
    mimeType,
    uri: `data:${mimeType};base64,${bytes.toString('base64')}`,
    sizeBytes: bytes.byteLength,
    readBytes: async () => new Uint8Array(bytes),
  };
}

export function createStandInFilePicker(): StandInFilePicker {
  let result: PickedFile | Error | null = null;

  async function pickFile(): Promise<PickedFile | null> {
    if (result instanceof Error) throw result;
    return result;
  }

  return {
    pickDocument: pickFile,
    pickPhoto: pickFile,
    setResult(newResult) {
      result = newResult;
    },
  };
}

export function createStandInFileSharer(): StandInFileSharer {
  let isSaveCancelled = false;
  const sharer: StandInFileSharer = {
    savedFiles: [],
    sharedFiles: [],
    sharedLinks: [],
    shareGpxFile: async (file) => void sharer.sharedFiles.push(file),
    shareLink: async (link) => void sharer.sharedLinks.push(link),
    async saveGpxFile(file) {
      if (!isSaveCancelled) sharer.savedFiles.push(file);
      return !isSaveCancelled;
    },
    setSaveCancelled(isCancelled) {
      isSaveCancelled = isCancelled;
    },
  };
  return sharer;
}

export function createStandInAudioRecorder(): StandInAudioRecorder {
  let isPermissionGranted = true;
  let isRecording = false;
  let result = createPickedFile('recording.m4a', 'recorded audio', 'audio/mp4');
  return {
    isRecording: () => isRecording,
    requestPermission: async () => isPermissionGranted,
    async startRecording() {
      if (!isPermissionGranted) throw new Error('Microphone permission is denied');
      isRecording = true;
    },
    async stopRecording() {
      if (!isRecording) throw new Error('stopRecording was called without a recording');
      isRecording = false;
      return result;
    },
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    setResult(file) {
      result = file;
    },
  };
}

export function createStandInAppleAuthenticator(): StandInAppleAuthenticator {
  const requestedNonces: string[] = [];
  let result: AppleCredential | null | undefined;
  return {
    requestedNonces,
    isAvailable: async () => result !== undefined,
    async requestCredential(nonce) {
      requestedNonces.push(nonce);
      return result ?? null;
    },
    setResult(credential) {
      result = credential;
    },
  };
}
