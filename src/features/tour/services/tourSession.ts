import type { PauseReason, TourSession } from '../types';

const AUTO_PAUSE_DELAY_MS = 30 * 60_000;
const MAX_PAUSE_DURATION_MS = 6 * 3_600_000;
/** A longer time without a process counts as a pause. */
const MAX_PROCESS_DOWNTIME_MS = 2 * 60_000;
const MIN_TRIP_DISTANCE_M = 100;
const MIN_TRIP_DURATION_S = 60;

function getElapsedMs(
  { status, statusChangedAtMs, elapsedMs }: TourSession,
  nowMs: number,
): number {
  return status === 'running' ? elapsedMs + Math.max(0, nowMs - statusChangedAtMs) : elapsedMs;
}

/** The tour's duration without its pauses. */
export function getElapsedS(session: TourSession, nowMs: number): number {
  return Math.floor(getElapsedMs(session, nowMs) / 1000);
}

/** Pausing a paused session changes only the reason. */
export function pauseSession(
  session: TourSession,
  pauseReason: PauseReason,
  timeMs: number,
): TourSession {
  if (session.status !== 'running') return { ...session, pauseReason };
  return {
    ...session,
    status: 'paused',
    pauseReason,
    statusChangedAtMs: Math.max(timeMs, session.statusChangedAtMs),
    elapsedMs: getElapsedMs(session, timeMs),
  };
}

export function resumeSession(session: TourSession, timeMs: number): TourSession {
  if (session.status === 'running') return session;
  const statusChangedAtMs = Math.max(timeMs, session.statusChangedAtMs);
  return { ...session, status: 'running', pauseReason: null, statusChangedAtMs };
}

/** Infinity unless the session is running. */
export function getAutoPauseTimeMs(session: TourSession, lastMovementAtMs: number): number {
  if (session.status !== 'running') return Infinity;
  return Math.max(lastMovementAtMs, session.statusChangedAtMs) + AUTO_PAUSE_DELAY_MS;
}

export function isSessionOver({ status, statusChangedAtMs }: TourSession, nowMs: number): boolean {
  return (
    status === 'ended' ||
    (status === 'paused' && nowMs - statusChangedAtMs >= MAX_PAUSE_DURATION_MS)
  );
}

/** Keeps the time for which the process was dead out of the tour's duration. */
export function recoverSession(
  session: TourSession,
  lastPointAtMs: number,
  nowMs: number,
): TourSession {
  const lastActiveAtMs = Math.max(lastPointAtMs, session.statusChangedAtMs);
  const wasInterrupted =
    session.status === 'running' && nowMs - lastActiveAtMs > MAX_PROCESS_DOWNTIME_MS;
  return wasInterrupted ? pauseSession(session, 'auto', lastActiveAtMs) : session;
}

export function isShortTrip(distanceM: number, durationS: number): boolean {
  return distanceM < MIN_TRIP_DISTANCE_M || durationS < MIN_TRIP_DURATION_S;
}
