import type { Adapters, SpeechEvent } from '@/platform';
import type { Utterance } from '../types';
import type { ActiveStep, StepResult } from './narrationSteps';

const START_TIMEOUT_MS = 6000;
const BASE_FINISH_TIMEOUT_MS = 5000;
/** About twice the time that a voice takes at its default rate. */
const FINISH_TIMEOUT_PER_CHARACTER_MS = 140;

interface SpeechStepOptions {
  utterance: Utterance;
  onStart(): void;
  onSettle(result: StepResult): void;
}

export function startSpeechStep(
  { speechSynthesizer, clock }: Pick<Adapters, 'speechSynthesizer' | 'clock'>,
  { utterance: { text, language }, onStart, onSettle }: SpeechStepOptions,
): ActiveStep {
  const finishTimeoutMs = BASE_FINISH_TIMEOUT_MS + text.length * FINISH_TIMEOUT_PER_CHARACTER_MS;
  let deadlineMs = clock.getTimeMs() + START_TIMEOUT_MS;
  let state: 'starting' | 'speaking' | 'settled' = 'starting';

  function handleEvent(event: SpeechEvent): void {
    if (state === 'settled') return;
    if (event === 'started') {
      state = 'speaking';
      deadlineMs = clock.getTimeMs() + finishTimeoutMs;
      onStart();
    } else {
      state = 'settled';
      onSettle(event);
    }
  }

  function stopSpeech(): void {
    if (state === 'settled') return;
    state = 'settled';
    speechSynthesizer.stopSpeech();
  }

  speechSynthesizer.speakText(text, language, handleEvent);

  return {
    release: stopSpeech,

    checkTimeout() {
      if (state === 'settled' || clock.getTimeMs() < deadlineMs) return;
      const result = state === 'speaking' ? 'finished' : 'neverStarted';
      stopSpeech();
      onSettle(result);
    },
  };
}
