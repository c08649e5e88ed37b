import type { NarrationHandle, NarrationScript, NarrationState } from '@/features/narration';
import type { LatLon } from '@/platform';
import type { GuideState } from '../../types';
import { createStatusScript, TOPIC_BY_NOTICE, type NoticeName } from '../notices/noticeScripts';
import type { TourServices } from '../tourServices';
import { createClipPlayer } from './clipPlayer';
import type { PlaybackQueue } from './playbackQueue';
import type { PlayHistory } from './playHistory';

interface SchedulerOptions {
  queue: PlaybackQueue;
  history: PlayHistory;
  getPosition(): LatLon | undefined;
  /** What to say once the clips have ended, if anything. */
  createFollowUpHint(): NarrationScript | undefined;
  /** Called for a change that a player event caused. */
  onChange(): void;
}

export interface AudioScheduler {
  advancePlayback(): void;
  queueNotice(name: NoticeName): void;
  /** Plays at once, and yields to a clip. */
  playHint(script: NarrationScript, onStart?: () => void): void;
  /** A pause holds clips back and cancels earlier notices. Later notices still play. */
  setPaused(isPaused: boolean): void;
  skipAudio(): void;
  repeatClip(): void;
  /** Stops what is playing and drops what is waiting. Call it while paused. */
  stopAudio(): void;
  /** 0 while something plays and during a pause. */
  getSilenceMs(): number;
  getState(): Pick<GuideState, 'clipPlace' | 'isClipActive'>;
  dispose(): void;
}

function isSilent({ current }: NarrationState): boolean {
  return current === null || current.isPaused;
}

/** Shares the one audio output between clips, notices and hints, in that order of priority. */
export function createAudioScheduler(
  services: TourServices,
  { queue, history, getPosition, createFollowUpHint, onChange }: SchedulerOptions,
): AudioScheduler {
  const { adapters, i18n, narrationPlayer } = services;
  const noticeByTopic = new Map<string, NoticeName>();
  let speech: { handle: NarrationHandle; kind: 'notice' | 'hint' } | null = null;
  let isPaused = true;
  let isFollowUpDue = false;
  let silentSinceMs = adapters.clock.getTimeMs();

  const clipPlayer = createClipPlayer(services, history, {
    onClipStart: onChange,
    onClipEnd(trigger, result) {
      if (result === 'blocked') queue.requeue(trigger);
      isFollowUpDue = result === 'completed' || result === 'stopped';
    },
  });

  function isOutputFree(): boolean {
    return isSilent(narrationPlayer.store.getState());
  }

  function playSpeech(
    kind: 'notice' | 'hint',
    script: NarrationScript,
    onStart?: () => void,
  ): void {
    const handle = narrationPlayer.startNarration(script, {
      onStart() {
        onStart?.();
        onChange();
      },
      onEnd() {
        speech = null;
      },
    });
    speech = { handle, kind };
  }

  function playNextClip(position: LatLon): void {
    const canStart = !isPaused && (isOutputFree() || speech?.kind === 'hint');
    const trigger = canStart ? queue.takeNext(position) : undefined;
    queue.dropExcess(position);
    if (trigger) clipPlayer.playClip(trigger);
  }

  function playNextSpeech(): void {
    const [name] = noticeByTopic.values();
    if (name) {
      noticeByTopic.delete(TOPIC_BY_NOTICE[name]);
      playSpeech('notice', createStatusScript(name, i18n));
    } else if (isFollowUpDue) {
      isFollowUpDue = false;
      const script = isPaused ? undefined : createFollowUpHint();
      if (script) playSpeech('hint', script);
    }
  }

  function advancePlayback(): void {
    const position = getPosition();
    if (position) playNextClip(position);
    if (isOutputFree()) playNextSpeech();
  }

  const dispose = narrationPlayer.store.subscribe((state, previousState) => {
    if (!isSilent(state) || isSilent(previousState)) return;
    silentSinceMs = adapters.clock.getTimeMs();
    advancePlayback();
    onChange();
  });

  return {
    advancePlayback,
    dispose,
    repeatClip: clipPlayer.repeatClip,
    queueNotice: (name) => void noticeByTopic.set(TOPIC_BY_NOTICE[name], name),
    playHint: (script, onStart) => playSpeech('hint', script, onStart),
    skipAudio: () => (speech?.handle ?? clipPlayer.getHandle())?.stop(),
    getSilenceMs: () =>
      isOutputFree() && !isPaused ? adapters.clock.getTimeMs() - silentSinceMs : 0,
    getState: () => ({
      clipPlace: clipPlayer.getLastPlace(),
      isClipActive: clipPlayer.getHandle() !== null,
    }),

    setPaused(shouldPause) {
      if (isPaused === shouldPause) return;
      isPaused = shouldPause;
      noticeByTopic.clear();
      if (isPaused) clipPlayer.getHandle()?.pause();
      else clipPlayer.getHandle()?.resume();
      speech?.handle.stop();
    },

    stopAudio() {
      noticeByTopic.clear();
      queue.dropAll();
      speech?.handle.stop();
      clipPlayer.getHandle()?.stop();
    },
  };
}
