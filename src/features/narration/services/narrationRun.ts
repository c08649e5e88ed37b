import type { AudioSource } from '@/platform';
import type { MediaReference } from '@/shared/media/mediaCache';
import type { CoreServices } from '@/shared/services/coreServices';
import type { CurrentNarration, NarrationResult, NarrationScript } from '../types';
import {
  createSpeechFallbackSteps,
  createSteps,
  type ActiveStep,
  type NarrationStep,
  type StepResult,
} from './narrationSteps';
import { startSoundStep } from './soundStep';
import { startSpeechStep } from './speechStep';

const LEAD_OUT_DURATION_S = 0.4;

interface RunListener {
  onProgress(): void;
  onSpeechResponse(isResponsive: boolean): void;
  onEnd(result: NarrationResult): void;
}

export interface NarrationRun {
  getState(): CurrentNarration;
  play(): void;
  pause(): void;
  stop(): void;
  checkTimeout(): void;
}

/** Plays the steps of one script in order. The caller drops the run once it has ended. */
export function createNarrationRun(
  { adapters, mediaCache }: Pick<CoreServices, 'adapters' | 'mediaCache'>,
  script: NarrationScript,
  listener: RunListener,
): NarrationRun {
  const { purpose, placeId, language } = script;
  /** Settled sounds stay here too: they hold the audio focus that ducks other apps for speech. */
  const startedSteps: ActiveStep[] = [];
  let remainingSteps = createSteps(script);
  let progress = { positionS: 0, durationS: script.audio?.durationS ?? null };
  let isPaused = false;

  function releaseSteps(): void {
    startedSteps.splice(0).forEach((step) => step.release());
  }

  function endRun(result: NarrationResult): void {
    releaseSteps();
    listener.onEnd(result);
  }

  function reportProgress(positionS: number, durationS: number | null): void {
    progress = { positionS, durationS };
    listener.onProgress();
  }

  function handleSpeechStart(): void {
    listener.onSpeechResponse(true);
    reportProgress(0, null);
  }

  async function resolveLeadInSource(kind: NarrationScript['leadInSound']): Promise<AudioSource> {
    // The audio mode is global, and recording resets it.
    await adapters.audioPlayer.configureAudioMode();
    return { kind };
  }

  async function resolveAudioSource(media: MediaReference): Promise<AudioSource> {
    const source = await mediaCache.resolveSource(media);
    return { kind: 'uri', ...source, startPositionS: progress.positionS };
  }

  function startStep(step: NarrationStep): ActiveStep {
    const onSettle = (result: StepResult): void => handleStepResult(step, result);
    switch (step.kind) {
      case 'leadIn':
        return startSoundStep(adapters, {
          resolveSource: () => resolveLeadInSource(step.sound),
          onSettle,
        });
      case 'audio':
        return startSoundStep(adapters, {
          resolveSource: () => resolveAudioSource(step.media),
          onProgress: reportProgress,
          onSettle,
        });
      case 'speech':
        return startSpeechStep(adapters, {
          utterance: step.utterance,
          onStart: handleSpeechStart,
          onSettle,
        });
      case 'leadOut':
        return startSoundStep(adapters, {
          resolveSource: async () => ({ kind: 'silence' }),
          endPositionS: LEAD_OUT_DURATION_S,
          onSettle,
        });
    }
  }

  function playSteps(steps: NarrationStep[]): void {
    remainingSteps = steps;
    const [step] = steps;
    if (step) startedSteps.push(startStep(step));
    else endRun('completed');
  }

  /** A cached file times out because of a call or lost headphones, which speech must not override. */
  function isLoadFailure(media: MediaReference, result: StepResult): boolean {
    const isStreamed = mediaCache.getCachedSizeBytes(media.path) === undefined;
    return result === 'failed' || isStreamed;
  }

  function handleStepResult(step: NarrationStep, result: StepResult): void {
    if (result === 'finished' || step.kind === 'leadOut') return playSteps(remainingSteps.slice(1));
    if (step.kind === 'leadIn') {
      return result === 'failed' ? playSteps(remainingSteps.slice(1)) : endRun('blocked');
    }
    if (step.kind === 'audio' && isLoadFailure(step.media, result)) {
      return playSteps(createSpeechFallbackSteps(script));
    }
    if (step.kind === 'speech' && result === 'neverStarted') listener.onSpeechResponse(false);
    endRun('failed');
  }

  return {
    getState: () => ({ purpose, placeId, language, isPaused, ...progress }),
    checkTimeout: () => startedSteps.at(-1)?.checkTimeout(),
    stop: () => endRun(remainingSteps[0]?.kind === 'leadOut' ? 'completed' : 'stopped'),

    play() {
      isPaused = false;
      const hasLeadIn = remainingSteps[0]?.kind === 'leadIn';
      playSteps(
        hasLeadIn ? remainingSteps : [{ kind: 'leadIn', sound: 'silence' }, ...remainingSteps],
      );
    },

    pause() {
      isPaused = true;
      releaseSteps();
    },
  };
}
