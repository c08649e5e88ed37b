import type { PickedFile } from '../files/FilePicker';

export interface AudioRecorder {
  /** Resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<void>;
  /** Also restores the playback audio mode. */
  stopRecording(): Promise<PickedFile>;
}
