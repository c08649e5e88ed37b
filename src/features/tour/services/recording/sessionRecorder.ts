import type { LocationFix } from '@/platform';
import type { PauseReason, TourSession } from '../../types';
import { getAutoPauseTimeMs, isSessionOver, pauseSession, resumeSession } from '../tourSession';
import type { TrackRecorder } from './trackRecorder';

interface SessionListener {
  /** `cause` is `movement` for an auto-pause and an auto-resume. */
  onSessionChange(session: TourSession, cause: 'command' | 'movement'): void;
}

interface SessionRecorder {
  getSession(): TourSession;
  /** Takes usable fixes in order. Returns true if the tour was running at the time of the fix. */
  handleFix(fix: LocationFix): boolean;
  checkAutoPause(timeMs: number): void;
  pause(reason: PauseReason, timeMs: number): void;
  resume(timeMs: number): void;
}

/** Owns the session's pauses, and decides by them which fixes reach the track. */
export function createSessionRecorder(
  initialSession: TourSession,
  trackRecorder: TrackRecorder,
  { onSessionChange }: SessionListener,
): SessionRecorder {
  let session = initialSession;

  function setSession(nextSession: TourSession, cause: 'command' | 'movement'): void {
    session = nextSession;
    onSessionChange(session, cause);
  }

  function checkAutoPause(timeMs: number): void {
    const autoPauseTimeMs = getAutoPauseTimeMs(session, trackRecorder.getLastMovementAtMs());
    if (timeMs >= autoPauseTimeMs)
      setSession(pauseSession(session, 'auto', autoPauseTimeMs), 'movement');
  }

  /** A batch can arrive after a Pause or Resume that it precedes. */
  function wasRunningAt(timeMs: number): boolean {
    const isBeforeChange = timeMs < session.statusChangedAtMs;
    return session.status === 'running' ? !isBeforeChange : isBeforeChange;
  }

  return {
    getSession: () => session,
    checkAutoPause,
    pause: (reason, timeMs) => setSession(pauseSession(session, reason, timeMs), 'command'),

    resume(timeMs) {
      if (session.status !== 'running') trackRecorder.startSegment();
      setSession(resumeSession(session, timeMs), 'command');
    },

    handleFix(fix) {
      checkAutoPause(fix.timeMs);
      if (wasRunningAt(fix.timeMs)) {
        trackRecorder.recordFix(fix);
        return true;
      }
      if (session.pauseReason !== 'auto' || isSessionOver(session, fix.timeMs)) return false;
      const departedAtMs = trackRecorder.detectDeparture(fix);
      if (departedAtMs !== null) setSession(resumeSession(session, departedAtMs), 'movement');
      return departedAtMs !== null;
    },
  };
}
