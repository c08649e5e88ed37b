import type { LocationFix } from '@/platform';
import { logError, logRejection } from '@/shared/utils/errors';
import type { ActiveTour, PauseReason, TourSession } from '../types';
import { hasGpsTimedOut } from './fixRules';
import { createGpsMonitor } from './gpsMonitor';
import type { NoticeName } from './notices/noticeScripts';
import { createPlayHistory, type PlayHistory } from './playback/playHistory';
import { createSessionRecorder } from './recording/sessionRecorder';
import { createTrackRecorder, type TrackRecorder } from './recording/trackRecorder';
import type { StoredTour, TourRepository } from './storage/tour.repository';
import { createWriteQueue, type WriteQueue } from './storage/writeQueue';
import { createTourGuide, type TourGuide } from './tourGuide';
import type { TourServices } from './tourServices';
import { listWarnings } from './tourWarnings';

export interface TourContext {
  services: TourServices;
  repository: TourRepository;
  publishState(): void;
}

export interface TourRun {
  guide: TourGuide;
  history: PlayHistory;
  trackRecorder: TrackRecorder;
  writeQueue: WriteQueue;
  getSession(): TourSession;
  getState(): ActiveTour;
  handleFixes(batch: readonly LocationFix[]): Promise<void>;
  /** Applies every rule that depends on time alone. */
  checkTimeouts(): void;
  /** A new run records but is muted until this call. Later calls do nothing. */
  enableAudio(notice: NoticeName): void;
  pause(reason: PauseReason): void;
  resume(): void;
}

/** One tour in one process: connects its recording, its guide and its storage. */
export function createTourRun(
  { services, repository, publishState }: TourContext,
  storedTour: StoredTour,
): TourRun {
  const {
    adapters: { clock },
    downloadService,
    locationService,
    narrationPlayer,
  } = services;
  const { session: initialSession, plan } = storedTour;
  let isMuted = true;

  const writeQueue = createWriteQueue(() => {
    if (writeQueue.hasFailed()) queueNotice('storageFull');
    publishState();
  });
  const history = createPlayHistory(storedTour, (event) =>
    writeQueue.enqueueWrite(() => repository.appendEvent(event)),
  );
  const guide = createTourGuide(services, {
    session: initialSession,
    plan,
    history,
    onChange: publishState,
  });
  const trackRecorder = createTrackRecorder({
    mode: initialSession.mode,
    storedPoints: storedTour.points,
    storePoint: (point) =>
      writeQueue.enqueueWrite(() => repository.appendPoint(initialSession.tripId, point)),
  });
  const sessionRecorder = createSessionRecorder(initialSession, trackRecorder, {
    onSessionChange(session, cause) {
      writeQueue.enqueueWrite(() => repository.saveSession(session));
      updateAudioPause();
      if (cause === 'movement')
        queueNotice(session.status === 'running' ? 'resumed' : 'autoPaused');
      publishState();
    },
  });
  const { getSession } = sessionRecorder;
  const gpsMonitor = createGpsMonitor(initialSession, storedTour.points.at(-1), (notice) => {
    queueNotice(notice);
    // A revoked permission raises no event, so missing fixes are its only sign.
    logRejection('Refreshing location access', locationService.refreshAccess());
    publishState();
  });

  function updateAudioPause(): void {
    guide.scheduler.setPaused(isMuted || getSession().status !== 'running');
  }

  function queueNotice(name: NoticeName): void {
    if (!isMuted && getSession().pauseReason !== 'manual') guide.scheduler.queueNotice(name);
  }

  function checkTimeouts(): void {
    sessionRecorder.checkAutoPause(clock.getTimeMs());
    gpsMonitor.checkSignal(getSession(), clock.getTimeMs());
    narrationPlayer.checkTimeouts();
    guide.advancePlayback();
  }

  async function handleFixes(batch: readonly LocationFix[]): Promise<void> {
    const fixes = gpsMonitor.acceptFixes(batch, clock.getTimeMs());
    const newestFix = fixes.at(-1);
    if (!newestFix) return;
    const isAudible = !isMuted && !hasGpsTimedOut(newestFix.timeMs, clock.getTimeMs());
    const guideFixes = fixes.map((fix) => ({
      fix,
      canTrigger: sessionRecorder.handleFix(fix) && isAudible,
    }));
    await writeQueue.waitUntilIdle();
    if (isAudible) {
      await downloadService
        .loadAhead(newestFix)
        .catch((error: unknown) => logError('Loading places ahead', error));
    }
    guide.handleFixes(guideFixes);
    publishState();
  }

  function getState(): ActiveTour {
    return {
      session: getSession(),
      plan,
      isAwaitingRecovery: isMuted,
      distanceM: trackRecorder.getDistanceM(),
      track: trackRecorder.getLiveTrack(),
      warnings: listWarnings({
        access: locationService.store.getState().access,
        isGpsLost: gpsMonitor.isSignalLost(),
        hasWriteFailed: writeQueue.hasFailed(),
        isSpeechUnresponsive: narrationPlayer.store.getState().isSpeechUnresponsive,
      }),
      ...guide.getState(),
    };
  }

  return {
    guide,
    history,
    trackRecorder,
    writeQueue,
    getSession,
    getState,
    handleFixes,
    checkTimeouts,

    enableAudio(notice) {
      if (!isMuted) return;
      isMuted = false;
      updateAudioPause();
      queueNotice(notice);
      guide.advancePlayback();
    },

    pause(reason) {
      sessionRecorder.checkAutoPause(clock.getTimeMs());
      sessionRecorder.pause(reason, clock.getTimeMs());
      if (reason === 'screenOff') queueNotice('screenOff');
      guide.advancePlayback();
    },

    resume() {
      sessionRecorder.resume(clock.getTimeMs());
      guide.advancePlayback();
    },
  };
}
