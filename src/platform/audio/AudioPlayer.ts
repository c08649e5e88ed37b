export type AudioSource =
  | { kind: 'uri'; uri: string; headers?: Record<string, string>; startPositionS?: number }
  /** Bundled sounds. `silence` lasts long enough to wake Bluetooth headphones. */
  | { kind: 'chime' }
  | { kind: 'silence' };

/** `finished` and `failed` may never arrive, for example after a call or a headphone disconnection. */
export type PlaybackEvent =
  | { type: 'progress'; positionS: number; durationS: number }
  | { type: 'finished' }
  | { type: 'failed'; message: string };

/** Ducks other apps' audio from `play` until `release`, also after the sound has finished. */
export interface AudioPlayback {
  play(): void;
  pause(): void;
  /** Idempotent. No event is delivered afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** Enables background playback, ducking and playback in silent mode. Await it before playing. */
  configureAudioMode(): Promise<void>;
  createPlayback(source: AudioSource, listener: (event: PlaybackEvent) => void): AudioPlayback;
}
