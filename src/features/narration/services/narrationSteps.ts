import type { MediaReference } from '@/shared/media/mediaCache';
import type { NarrationScript, Utterance } from '../types';

export type NarrationStep =
  | { kind: 'leadIn'; sound: NarrationScript['leadInSound'] }
  | { kind: 'audio'; media: MediaReference }
  | { kind: 'speech'; utterance: Utterance }
  /** Silence that holds audio focus, so that Bluetooth does not cut off the last word. */
  | { kind: 'leadOut' };

/** `neverStarted` and `stalled` are timeouts, before and after the first sign of progress. */
export type StepResult = 'finished' | 'failed' | 'neverStarted' | 'stalled';

export interface ActiveStep {
  checkTimeout(): void;
  /** Idempotent. The step reports nothing afterwards. */
  release(): void;
}

export function createSteps({ leadInSound, audio, utterances }: NarrationScript): NarrationStep[] {
  const contentSteps: NarrationStep[] = audio
    ? [{ kind: 'audio', media: audio.media }]
    : utterances.map((utterance) => ({ kind: 'speech', utterance }));
  return [{ kind: 'leadIn', sound: leadInSound }, ...contentSteps, { kind: 'leadOut' }];
}

/** Speech ignores audio focus, so it follows a chime, which cannot play during a call. */
export function createSpeechFallbackSteps(script: NarrationScript): NarrationStep[] {
  return createSteps({ ...script, leadInSound: 'chime', audio: null });
}
