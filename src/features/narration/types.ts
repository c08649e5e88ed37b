import type { StoreApi } from 'zustand/vanilla';
import type { Language, Place } from '@/shared/api';
import type { MediaReference } from '@/shared/media/mediaCache';

export interface Utterance {
  text: string;
  /** The language of `text`, which selects the voice. */
  language: Language;
}

export interface NarrationScript {
  purpose: 'clip' | 'preview' | 'notice';
  /** Null for a spoken notice and for the sound test. */
  placeId: string | null;
  language: Language;
  /** Takes audio focus and wakes Bluetooth headphones before the first word. */
  leadInSound: 'chime' | 'silence';
  audio: { media: MediaReference; durationS: number | null } | null;
  /** Spoken when `audio` is null or fails to load. */
  utterances: Utterance[];
}

export interface CurrentNarration extends Pick<
  NarrationScript,
  'purpose' | 'placeId' | 'language'
> {
  isPaused: boolean;
  positionS: number;
  /** Null while it is unknown, as for speech. */
  durationS: number | null;
}

export interface NarrationState {
  current: CurrentNarration | null;
  /** The last utterance never started. On Android only a restart of the app restores speech. */
  isSpeechUnresponsive: boolean;
}

export type NarrationOutcome = 'completed' | 'stopped' | 'failed';

/** `blocked`: the system withheld audio focus, as during a call, so nothing was audible. */
export type NarrationResult = NarrationOutcome | 'blocked';

export interface NarrationListener {
  /** Called at most once, when the audio has advanced or the first utterance has started. */
  onStart?(): void;
  /** Called exactly once, after audio focus is released. */
  onEnd(result: NarrationResult): void;
}

/** Every method does nothing once the narration has ended. */
export interface NarrationHandle {
  /** Releases audio focus, and lets another narration play meanwhile. */
  pause(): void;
  resume(): void;
  stop(): void;
}

/** The app's only audio output, so that two narrations never overlap. */
export interface NarrationPlayer {
  store: StoreApi<NarrationState>;
  /** Stops the narration that is playing, if any. */
  startNarration(script: NarrationScript, listener: NarrationListener): NarrationHandle;
  /** Ends a stalled narration. Call it on every location event, because timers can be frozen. */
  checkTimeouts(): void;
  /** Plays the place's clip, or speaks its text. `language` defaults to the user's. */
  playPreview(place: Place, language?: Language): Promise<NarrationOutcome>;
  /** Also stops the sound test. */
  stopPreview(): void;
  /** Plays a chime and a sentence through the same path as a tour. */
  playSoundTest(): Promise<NarrationOutcome>;
}
