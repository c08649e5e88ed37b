import type { StoreApi } from 'zustand/vanilla';
import type { Language, Place } from '@/shared/api';

export interface CurrentNarration {
  purpose: 'clip' | 'preview' | 'notice';
  /** Null for a spoken notice. */
  placeId: string | null;
  language: Language;
  isPaused: boolean;
  positionS: number;
  /** Null while it is unknown, as for speech. */
  durationS: number | null;
}

export interface NarrationState {
  current: CurrentNarration | null;
}

export type NarrationOutcome = 'completed' | 'stopped' | 'failed';

/** The app's only audio output, so that two narrations never overlap. */
export interface NarrationPlayer {
  store: StoreApi<NarrationState>;
  /** Plays the place's clip, or speaks its text. `language` defaults to the user's. */
  playPreview(place: Place, language?: Language): Promise<NarrationOutcome>;
  stopPreview(): void;
  /** Plays a chime and a sentence through the same path as a tour. */
  playSoundTest(): Promise<NarrationOutcome>;
}
