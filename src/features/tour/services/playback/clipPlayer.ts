import {
  createPlaceScript,
  type NarrationHandle,
  type NarrationResult,
} from '@/features/narration';
import type { Place, PlaybackOutcome } from '@/shared/api';
import type { TourServices } from '../tourServices';
import { createLogEntry, type Trigger } from './playbackRules';
import type { PlayHistory } from './playHistory';

const OUTCOME_BY_RESULT: Record<NarrationResult, PlaybackOutcome> = {
  completed: 'completed',
  stopped: 'skipped',
  failed: 'failed',
  blocked: 'failed',
};

interface Clip {
  trigger: Trigger;
  /** A repeat changes neither the playback log nor the cooldown. */
  isRepeat: boolean;
  isMarkedPlayed: boolean;
}

interface ClipListener {
  onClipStart(): void;
  /** Not called for a repeat. */
  onClipEnd(trigger: Trigger, result: NarrationResult): void;
}

export interface ClipPlayer {
  playClip(trigger: Trigger): void;
  /** Restarts the current clip, or plays the last one again. */
  repeatClip(): void;
  /** Null unless a clip is playing or paused. */
  getHandle(): NarrationHandle | null;
  getLastPlace(): Place | null;
}

/** Plays a place, and records in the history how that went. */
export function createClipPlayer(
  { adapters: { clock }, narrationPlayer, settingsService }: TourServices,
  history: PlayHistory,
  listener: ClipListener,
): ClipPlayer {
  let lastClip: Clip | null = null;
  let currentHandle: NarrationHandle | null = null;

  function markPlayed(clip: Clip): void {
    if (clip.isMarkedPlayed) return;
    clip.isMarkedPlayed = true;
    const { id, lat, lon } = clip.trigger.place;
    history.recordEvent({
      type: 'played',
      play: { placeId: id, lat, lon, playedAtMs: clock.getTimeMs() },
    });
    // This entry stands if the process is killed before the clip ends.
    history.recordEvent({ type: 'logged', entry: createLogEntry(clip.trigger, 'skipped') });
  }

  function endClip(clip: Clip, result: NarrationResult): void {
    currentHandle = null;
    if (clip.isRepeat) return;
    const outcome = OUTCOME_BY_RESULT[result];
    if (outcome !== 'failed') markPlayed(clip);
    history.recordEvent({ type: 'logged', entry: createLogEntry(clip.trigger, outcome) });
    listener.onClipEnd(clip.trigger, result);
  }

  function startClip(clip: Clip): void {
    const { language, shouldReadDescriptions } = settingsService.store.getState();
    const script = createPlaceScript(clip.trigger.place, {
      purpose: 'clip',
      userLanguage: language,
      shouldReadDescription: clip.trigger.isStop || shouldReadDescriptions,
    });
    const restartedHandle = currentHandle;
    currentHandle = null;
    lastClip = clip;
    const handle = narrationPlayer.startNarration(script, {
      onStart() {
        markPlayed(clip);
        listener.onClipStart();
      },
      onEnd(result) {
        if (currentHandle === handle) endClip(clip, result);
      },
    });
    currentHandle = handle;
    restartedHandle?.stop();
  }

  return {
    getHandle: () => currentHandle,
    getLastPlace: () => lastClip?.trigger.place ?? null,
    playClip: (trigger) => startClip({ trigger, isRepeat: false, isMarkedPlayed: false }),

    repeatClip() {
      if (!lastClip) return;
      startClip(currentHandle ? lastClip : { ...lastClip, isRepeat: true, isMarkedPlayed: true });
    },
  };
}
