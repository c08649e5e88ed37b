import pLimit from 'p-limit';
import type { CancelTimer, LocationFix } from '@/platform';
import { selectAccountId } from '@/shared/api';
import { isLocationAvailable } from '@/shared/location/location.service';
import { logError, logRejection } from '@/shared/utils/errors';
import { createTourStore, publishTour } from '../store/tourStore';
import type { TourController, TourOptions, TourSession, TourStartResult } from '../types';
import { createLocationTracking } from './locationTracking';
import { createTourRepository } from './storage/tour.repository';
import { discardRun, recoverRun, saveRun, startRun } from './tourLifecycle';
import type { TourRun } from './tourRun';
import type { TourServices } from './tourServices';
import { getElapsedS, isSessionOver, isShortTrip } from './tourSession';

/** Best effort: it only matters while no fix arrives, and Android freezes it in the background. */
const TICK_INTERVAL_MS = 5000;

export function createTourController(services: TourServices): TourController {
  const { locationService, sessionStore } = services;
  const { appStateMonitor, clock, locationProvider } = services.adapters;
  const store = createTourStore();
  const context = { services, repository: createTourRepository(services), publishState };
  const tracking = createLocationTracking(services);
  /** Location callbacks can overlap each other and the commands that start or end a tour. */
  const runSerially = pLimit(1);
  let markRestoreSettled: () => void;
  const restoreSettled = new Promise<void>((resolve) => (markRestoreSettled = resolve));
  let isStoredTourLoaded = false;
  let isClosing = false;
  let run: TourRun | null = null;
  let cancelTick: CancelTimer | undefined;

  function publishState(): void {
    if (run) publishTour(store, run.getState());
  }

  function attachRun(newRun: TourRun): void {
    run = newRun;
    cancelTick = clock.startInterval(
      () => logRejection('Checking tour timeouts', runSerially(checkTimeouts)),
      TICK_INTERVAL_MS,
    );
    publishState();
  }

  async function closeRun(action: 'save' | 'discard'): Promise<string | null> {
    if (!run) return null;
    isClosing = true;
    try {
      await (action === 'save' ? saveRun(context, run) : discardRun(context, run));
    } finally {
      isClosing = false;
    }
    const savedTripId = action === 'save' ? run.getSession().tripId : null;
    cancelTick?.();
    run.guide.scheduler.dispose();
    run = null;
    store.setState({ tour: null, savedTripId });
    await tracking.stopTracking();
    return savedTripId;
  }

  /** An account's tour ends with its sign-out, so that the next user neither sees nor extends it. */
  function shouldEndTour(session: TourSession): boolean {
    const { ownerId } = session;
    const hasOwnerSignedOut =
      ownerId !== null && ownerId !== selectAccountId(sessionStore.getState());
    return hasOwnerSignedOut || isSessionOver(session, clock.getTimeMs());
  }

  async function checkTimeouts(): Promise<void> {
    run?.checkTimeouts();
    if (run && shouldEndTour(run.getSession())) await closeRun('save');
  }

  async function handleFixes(batch: LocationFix[]): Promise<void> {
    await loadStoredTour();
    if (tracking.isTourAllowedToRun()) await run?.handleFixes(batch);
    await checkTimeouts();
  }

  /** Follows a change of permissions, of the account or of the app's visibility. */
  async function applyDeviceState(): Promise<void> {
    await checkTimeouts();
    if (!run) return;
    const { status, pauseReason } = run.getSession();
    if (!tracking.isTourAllowedToRun() && status === 'running') run.pause('screenOff');
    if (tracking.isTourAllowedToRun() && pauseReason === 'screenOff') run.resume();
    publishState();
    await tracking.updateTracking();
  }

  /** A failed read is retried later, so that a new tour never overwrites a stored one. */
  async function loadStoredTour(): Promise<void> {
    if (isStoredTourLoaded) return;
    await locationService.refreshAccess();
    const recoveredRun = await recoverRun(context);
    isStoredTourLoaded = true;
    if (!recoveredRun) return tracking.stopTracking();
    attachRun(recoveredRun);
    await applyDeviceState().catch((error: unknown) => logError('Recovering the tour', error));
  }

  async function startTour(options: TourOptions): Promise<TourStartResult> {
    await loadStoredTour();
    if (run) return 'alreadyActive';
    if (!isLocationAvailable(await locationService.refreshAccess())) return 'locationUnavailable';
    try {
      await tracking.startTracking();
      attachRun(await startRun(context, options));
      return 'started';
    } catch (error) {
      await tracking.stopTracking();
      throw error;
    }
  }

  function createCommand(applyCommand: (activeRun: TourRun) => void): () => void {
    return () => {
      if (run && !isClosing) applyCommand(run);
      publishState();
    };
  }

  function handleDeviceChange(): void {
    logRejection('Applying the device state', runSerially(applyDeviceState));
  }

  appStateMonitor.addListener(handleDeviceChange);
  sessionStore.subscribe(handleDeviceChange);
  locationService.store.subscribe(({ access }, previousState) => {
    if (access !== previousState.access) handleDeviceChange();
  });
  locationProvider.setTrackingListener(async (batch) => {
    await restoreSettled;
    await runSerially(handleFixes, batch).catch((error: unknown) =>
      logError('Handling fixes', error),
    );
  });

  return {
    store,
    restoreState: () => runSerially(loadStoredTour).finally(markRestoreSettled),
    startTour: (options) => runSerially(startTour, options),
    endTour: () => runSerially(closeRun, 'save'),
    discardTour: async () => void (await runSerially(closeRun, 'discard')),
    pauseTour: createCommand(({ pause }) => pause('manual')),
    resumeTour: createCommand(({ resume, enableAudio }) => {
      resume();
      enableAudio('resumed');
    }),
    skipAudio: createCommand(({ guide }) => guide.scheduler.skipAudio()),
    skipStop: createCommand(({ guide }) => guide.skipStop()),
    repeatLastClip: createCommand(({ guide }) => guide.scheduler.repeatClip()),

    isTripShort: () =>
      run !== null &&
      isShortTrip(
        run.trackRecorder.getFinalDistanceM(),
        getElapsedS(run.getSession(), clock.getTimeMs()),
      ),

    deleteAccountData: (accountId) =>
      runSerially(async () => {
        if (run?.getSession().ownerId === accountId) await closeRun('discard');
        // Cooldowns tell where the user has been.
        await context.repository.saveCooldowns([]);
      }),
  };
}
