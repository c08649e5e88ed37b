import { selectAccountId } from '@/shared/api';
import { getLanguage } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { logError } from '@/shared/utils/errors';
import type { TourOptions, TourPlan, TourSession } from '../types';
import { createTourRun, type TourContext, type TourRun } from './tourRun';
import type { TourServices } from './tourServices';
import { recoverSession } from './tourSession';
import { createTripRecord } from './tripRecord';

function createPlan(options: TourOptions): TourPlan {
  return options.kind === 'route'
    ? { route: options.route, isStopsOnly: options.isStopsOnly ?? false, guideLine: null }
    : { route: null, isStopsOnly: false, guideLine: options.guideLine ?? null };
}

function createSession(
  { adapters, sessionStore, i18n }: TourServices,
  options: TourOptions,
): TourSession {
  const route = options.kind === 'route' ? options.route : null;
  const startedAtMs = adapters.clock.getTimeMs();
  return {
    tripId: adapters.generateUuid(),
    ownerId: selectAccountId(sessionStore.getState()),
    mode: options.kind === 'route' ? options.route.mode : options.mode,
    routeId: route && route.id,
    routeName: route && getLocalizedName(route, getLanguage(i18n)),
    startedAtMs,
    status: 'running',
    pauseReason: null,
    statusChangedAtMs: startedAtMs,
    elapsedMs: 0,
  };
}

export async function startRun(context: TourContext, options: TourOptions): Promise<TourRun> {
  const { services, repository } = context;
  // A kill during the last tour's clean-up can have left its events behind.
  await repository.deleteTour();
  const cooldowns = await repository.loadCooldowns();
  const session = createSession(services, options);
  const plan = createPlan(options);
  const run = createTourRun(context, { session, plan, cooldowns, events: [], points: [] });
  const { background } = services.locationService.store.getState().access;
  run.enableAudio(background === 'granted' ? 'started' : 'startedScreenOnly');
  run.writeQueue.enqueueWrite(() => repository.saveSession(session));
  run.writeQueue.enqueueWrite(() => repository.savePlan(plan, session));
  await run.writeQueue.waitUntilIdle();
  return run;
}

/** Rebuilds the tour of a process that was killed. Null if none was active. */
export async function recoverRun(context: TourContext): Promise<TourRun | null> {
  const { clock, appStateMonitor } = context.services.adapters;
  const storedTour = await context.repository.loadTour();
  if (!storedTour) return null;
  const lastPointAtMs = storedTour.points.at(-1)?.timeMs ?? 0;
  const session = recoverSession(storedTour.session, lastPointAtMs, clock.getTimeMs());
  const run = createTourRun(context, { ...storedTour, session });
  const hasNoPointSinceResume =
    session.status === 'running' && lastPointAtMs < session.statusChangedAtMs;
  // Opening the app somewhere else, such as at home, is not movement and must not join the track.
  const isOpenedWhilePaused = session.status !== 'running' && appStateMonitor.isForeground();
  if (hasNoPointSinceResume || isOpenedWhilePaused) run.trackRecorder.startSegment();
  return run;
}

function stopRun(run: TourRun): void {
  run.pause('manual');
  run.guide.scheduler.stopAudio();
}

/** Of a finished tour, only a Free Ride's cooldowns remain. */
async function clearStoredTour({ services, repository }: TourContext, run: TourRun): Promise<void> {
  if (run.getSession().routeId === null) {
    await repository
      .saveCooldowns(run.history.listCooldowns(services.adapters.clock.getTimeMs()))
      .catch((error: unknown) => logError('Saving cooldowns', error));
  }
  await repository.deleteTour();
}

/** Safe to repeat: after a kill, the `ended` session makes the next launch save the same trip. */
export async function saveRun(context: TourContext, run: TourRun): Promise<void> {
  stopRun(run);
  await run.writeQueue.flushWrites();
  await context.repository.saveSession({ ...run.getSession(), status: 'ended' });
  await context.services.tripService.saveTrip(createTripRecord(run));
  await clearStoredTour(context, run);
}

export async function discardRun(context: TourContext, run: TourRun): Promise<void> {
  stopRun(run);
  await run.writeQueue.cancelWrites();
  await context.services.tripService.deleteTrack(run.getSession().tripId);
  await clearStoredTour(context, run);
}
