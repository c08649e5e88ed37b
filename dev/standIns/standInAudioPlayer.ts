import type {
  AudioPlayback,
  AudioPlayer,
  AudioSource,
  CancelTimer,
  Clock,
  NetworkMonitor,
  PlaybackEvent,
} from '@/platform';
import { recordPlaybacks, type RecordingAudioPlayer } from './recordPlaybacks';

const PROGRESS_INTERVAL_MS = 500;
const BUNDLED_SOUND_DURATION_S = 1;
const DEFAULT_CLIP_DURATION_S = 30;

/**
 * - `neverStarts`: audio focus is refused, so no event arrives.
 * - `failsToLoad`: the file is missing or corrupt.
 * - `stalls`: headphones disconnect halfway, and no further event arrives.
 * - `missingFinish`: the sound plays to its end, but `finished` is not delivered.
 */
type PlaybackFault = 'neverStarts' | 'failsToLoad' | 'stalls' | 'missingFinish';

export interface StandInAudioPlayer extends RecordingAudioPlayer {
  setClipDurationS(durationS: number): void;
  /** Applies to playbacks created afterwards. By default it spares the chime and the silence. */
  setFault(fault: PlaybackFault | null, isAffected?: (source: AudioSource) => boolean): void;
  isAudioModeConfigured(): boolean;
}

interface TimedPlaybackOptions {
  clock: Clock;
  source: AudioSource;
  durationS: number;
  fault: PlaybackFault | null;
}

export function getStartPositionS(source: AudioSource): number {
  return source.kind === 'uri' ? (source.startPositionS ?? 0) : 0;
}

/** A soundless playback that reports progress as `clock` advances. */
export function createTimedPlayback(
  { clock, source, durationS, fault }: TimedPlaybackOptions,
  listener: (event: PlaybackEvent) => void,
): AudioPlayback {
  const endPositionS = fault === 'stalls' ? durationS / 2 : durationS;
  let positionS = getStartPositionS(source);
  let hasEnded = false;
  let cancelInterval: CancelTimer | undefined;

  function stopProgress(): void {
    cancelInterval?.();
    cancelInterval = undefined;
  }

  function reportProgress(): void {
    if (fault === 'failsToLoad') {
      stopProgress();
      listener({ type: 'failed', message: 'The audio source could not be loaded' });
      return;
    }
    positionS = Math.min(endPositionS, positionS + PROGRESS_INTERVAL_MS / 1000);
    listener({ type: 'progress', positionS, durationS });
    if (positionS < endPositionS) return;
    hasEnded = true;
    stopProgress();
    if (!fault) listener({ type: 'finished' });
  }

  return {
    pause: stopProgress,
    release: stopProgress,
    play() {
      if (fault === 'neverStarts' || hasEnded) return;
      cancelInterval ??= clock.startInterval(reportProgress, PROGRESS_INTERVAL_MS);
    },
  };
}

function isSourceUnreachable(source: AudioSource, networkMonitor: NetworkMonitor): boolean {
  return source.kind === 'uri' && source.uri.startsWith('http') && !networkMonitor.isOnline();
}

export function createStandInAudioPlayer(
  clock: Clock,
  networkMonitor: NetworkMonitor,
): StandInAudioPlayer {
  let clipDurationS = DEFAULT_CLIP_DURATION_S;
  let selectFault: (source: AudioSource) => PlaybackFault | null = () => null;
  let isAudioModeConfigured = false;

  const timedPlayer: AudioPlayer = {
    async configureAudioMode() {
      isAudioModeConfigured = true;
    },
    createPlayback(source, listener) {
      const durationS = source.kind === 'uri' ? clipDurationS : BUNDLED_SOUND_DURATION_S;
      const fault = isSourceUnreachable(source, networkMonitor)
        ? 'failsToLoad'
        : selectFault(source);
      return createTimedPlayback({ clock, source, durationS, fault }, listener);
    },
  };

  return {
    ...recordPlaybacks(timedPlayer, clock),
    isAudioModeConfigured: () => isAudioModeConfigured,
    setClipDurationS(durationS) {
      clipDurationS = durationS;
    },
    setFault(fault, isAffected = (source) => source.kind === 'uri') {
      selectFault = (source) => (isAffected(source) ? fault : null);
    },
  };
}
