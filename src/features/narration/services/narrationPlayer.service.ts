import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '@/platform';
import { getLanguage } from '@/shared/i18n/format';
import type { CoreServices } from '@/shared/services/coreServices';
import type {
  NarrationHandle,
  NarrationListener,
  NarrationOutcome,
  NarrationPlayer,
  NarrationScript,
  NarrationState,
} from '../types';
import { createNarrationRun, type NarrationRun } from './narrationRun';
import { createNoticeScript, createPlaceScript } from './narrationScript';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;

export function createNarrationPlayer(services: CoreServices): NarrationPlayer {
  const { adapters, i18n } = services;
  const store = createStore<NarrationState>(() => ({ current: null, isSpeechUnresponsive: false }));
  let playingRun: NarrationRun | null = null;
  let pausedRun: NarrationRun | null = null;
  let cancelInterval: CancelTimer | null = null;

  function checkTimeouts(): void {
    playingRun?.checkTimeout();
  }

  function publishState(): void {
    if (playingRun) {
      cancelInterval ??= adapters.clock.startInterval(checkTimeouts, TIMEOUT_CHECK_INTERVAL_MS);
    } else {
      cancelInterval?.();
      cancelInterval = null;
    }
    store.setState({ current: (playingRun ?? pausedRun)?.getState() ?? null });
  }

  function playRun(run: NarrationRun): void {
    const replacedRun = playingRun;
    playingRun = run;
    if (pausedRun === run) pausedRun = null;
    // The sound starts asynchronously. Publishing first keeps the replaced run's listener from
    // seeing an idle player and starting a third narration.
    run.play();
    publishState();
    replacedRun?.stop();
  }

  function createHandle(run: NarrationRun): NarrationHandle {
    return {
      pause() {
        if (playingRun !== run) return;
        pausedRun?.stop();
        [playingRun, pausedRun] = [null, run];
        run.pause();
        publishState();
      },
      resume() {
        if (pausedRun === run) playRun(run);
      },
      stop() {
        if (playingRun === run || pausedRun === run) run.stop();
      },
    };
  }

  function startNarration(script: NarrationScript, listener: NarrationListener): NarrationHandle {
    let hasStarted = false;
    const run = createNarrationRun(services, script, {
      onSpeechResponse: (isResponsive) => store.setState({ isSpeechUnresponsive: !isResponsive }),
      onProgress() {
        if (!hasStarted) listener.onStart?.();
        hasStarted = true;
        publishState();
      },
      onEnd(result) {
        if (playingRun === run) playingRun = null;
        if (pausedRun === run) pausedRun = null;
        listener.onEnd(result);
        publishState();
      },
    });
    playRun(run);
    return createHandle(run);
  }

  function playScript(script: NarrationScript): Promise<NarrationOutcome> {
    return new Promise((resolve) => {
      startNarration(script, {
        onEnd: (result) => resolve(result === 'blocked' ? 'failed' : result),
      });
    });
  }

  return {
    store,
    startNarration,
    checkTimeouts,

    playPreview: (place, userLanguage = getLanguage(i18n)) =>
      playScript(
        createPlaceScript(place, { purpose: 'preview', userLanguage, shouldReadDescription: true }),
      ),

    stopPreview() {
      if (playingRun?.getState().purpose === 'preview') playingRun.stop();
    },

    playSoundTest() {
      const utterance = { text: i18n.t('narration:soundTest'), language: getLanguage(i18n) };
      return playScript({ ...createNoticeScript([utterance], 'chime'), purpose: 'preview' });
    },
  };
}
