import type { Adapters, AudioPlayback, AudioSource, PlaybackEvent } from '@/platform';
import { logError } from '@/shared/utils/errors';
import type { ActiveStep, StepResult } from './narrationSteps';

const PROGRESS_TIMEOUT_MS = 10_000;
const FINISH_EVENT_TIMEOUT_MS = 1500;
/** The last progress event can precede the end of the sound by this much. */
const END_POSITION_TOLERANCE_S = 0.75;

interface SoundStepOptions {
  resolveSource(): Promise<AudioSource>;
  /** The step finishes at this position, if the sound is longer. */
  endPositionS?: number;
  onProgress?(positionS: number, durationS: number): void;
  onSettle(result: StepResult): void;
}

/** Plays one sound. It keeps audio focus after it has settled, until `release`. */
export function startSoundStep(
  { audioPlayer, clock }: Pick<Adapters, 'audioPlayer' | 'clock'>,
  { resolveSource, endPositionS = Infinity, onProgress, onSettle }: SoundStepOptions,
): ActiveStep {
  let playback: AudioPlayback | undefined;
  let isSettled = false;
  let lastProgress = { timeMs: clock.getTimeMs(), positionS: 0, isAtEnd: false };

  function settleStep(result: StepResult): void {
    if (isSettled) return;
    isSettled = true;
    // A sound that timed out must not continue later, over the next step.
    if (result === 'finished') playback?.pause();
    else playback?.release();
    onSettle(result);
  }

  function handleEvent(event: PlaybackEvent): void {
    if (event.type !== 'progress') return settleStep(event.type);
    const { positionS, durationS } = event;
    if (isSettled || positionS <= lastProgress.positionS) return;
    const isAtEnd = durationS > 0 && durationS - positionS <= END_POSITION_TOLERANCE_S;
    lastProgress = { timeMs: clock.getTimeMs(), positionS, isAtEnd };
    onProgress?.(positionS, durationS);
    if (positionS >= endPositionS) settleStep('finished');
  }

  async function startPlayback(): Promise<void> {
    const source = await resolveSource();
    if (isSettled) return;
    playback = audioPlayer.createPlayback(source, handleEvent);
    playback.play();
  }

  startPlayback().catch((error: unknown) => {
    logError('Starting playback', error);
    settleStep('failed');
  });

  return {
    checkTimeout() {
      const { timeMs, positionS, isAtEnd } = lastProgress;
      const elapsedMs = clock.getTimeMs() - timeMs;
      if (isAtEnd && elapsedMs >= FINISH_EVENT_TIMEOUT_MS) settleStep('finished');
      else if (elapsedMs >= PROGRESS_TIMEOUT_MS)
        settleStep(positionS > 0 ? 'stalled' : 'neverStarted');
    },

    release() {
      isSettled = true;
      playback?.release();
    },
  };
}
