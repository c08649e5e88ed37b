import type { BrowserAdapters } from '../adapters/createBrowserAdapters';
import { createRideController } from './rideController';
import type { Timeline } from './timeline';
import type { Simulator, SimulatorState, SimulatorStore } from './types';

const FIX_INTERVAL_MS = 1000;
const STATIONARY_FIX_INTERVAL_MS = 5000;

/** Drives the browser adapters from the simulator's state. */
export function createSimulator(
  store: SimulatorStore,
  timeline: Timeline,
  adapters: BrowserAdapters,
): Simulator {
  const { appStateMonitor, audioPlayer, clock, locationProvider, networkMonitor } = adapters;
  const { advanceRide, ...rideControls } = createRideController(store);
  let previousStepTimeMs = clock.getTimeMs();
  let previousFix = { timeMs: 0, position: store.getState().position, watcherCount: 0 };

  function applyState({ access, isAirplaneMode, isLocked, isMetered }: SimulatorState): void {
    locationProvider.setAccess(access);
    networkMonitor.setMetered(isMetered);
    networkMonitor.setOnline(!isAirplaneMode);
    appStateMonitor.setForeground(!isLocked);
  }

  async function emitFixWhenDue(): Promise<void> {
    const { position, accuracyM, hasGpsSignal, tracking } = store.getState();
    const timeMs = clock.getTimeMs();
    const watcherCount = locationProvider.getWatcherCount();
    const hasNewWatcher = watcherCount > previousFix.watcherCount;
    previousFix.watcherCount = watcherCount;
    const isStationary = !tracking && position === previousFix.position;
    const intervalMs = isStationary ? STATIONARY_FIX_INTERVAL_MS : FIX_INTERVAL_MS;
    if (!hasGpsSignal || (!hasNewWatcher && timeMs - previousFix.timeMs < intervalMs)) return;
    previousFix = { timeMs, position, watcherCount };
    const { lat, lon, elevationM } = position;
    await locationProvider.emitFix({ lat, lon, elevationM, accuracyM });
  }

  async function handleStep(): Promise<void> {
    const tracking = locationProvider.getTrackingOptions();
    if (tracking !== store.getState().tracking) store.setState({ tracking });
    advanceRide(clock.getTimeMs() - previousStepTimeMs);
    previousStepTimeMs = clock.getTimeMs();
    await emitFixWhenDue();
  }

  function getTimeScale(): number {
    const { isAudioAccelerated, isRiding, timeScale } = store.getState();
    const isAccelerated = audioPlayer.isAudioFocusHeld() ? isAudioAccelerated : isRiding;
    return isAccelerated ? timeScale : 1;
  }

  applyState(store.getState());
  store.subscribe(applyState);
  void timeline.runForever({ getTimeScale, handleStep });

  return {
    ...rideControls,
    store,
    apiUrl: adapters.apiUrl,
    skipTime: timeline.skipTime,
    isAudioFocusHeld: audioPlayer.isAudioFocusHeld,
    setPromptAnswer: locationProvider.setPromptAnswer,
    updateSettings: (changes) => store.setState(changes),
    setAccess(changes) {
      appStateMonitor.setForeground(false);
      store.setState(({ access }) => ({ access: { ...access, ...changes } }));
    },
  };
}
