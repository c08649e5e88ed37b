import type {
  AppStateMonitor,
  Clock,
  LatLon,
  LocationAccess,
  LocationFix,
  LocationPermission,
  LocationProvider,
  TrackingListener,
  TrackingOptions,
} from '@/platform';
import { createListenerSet } from '@/platform/listenerSet';

const DEFAULT_ACCURACY_M = 10;
const APPROXIMATE_ACCURACY_M = 2000;

export const FULL_LOCATION_ACCESS: LocationAccess = {
  foreground: 'granted',
  background: 'granted',
  notifications: 'granted',
  isPrecise: true,
  isServiceEnabled: true,
};

interface DeliveryFaults {
  /** `emitFix` withholds fixes until this many have accumulated. */
  batchSize?: number;
  isReversed?: boolean;
  hasDuplicates?: boolean;
  /** A cached fix that precedes every batch. */
  staleFix?: LocationFix;
}

export interface StandInLocationProvider extends LocationProvider {
  /** Defaults to the clock's time and 10 m accuracy. Resolves once the app has handled it. */
  emitFix(fix: LatLon & Partial<LocationFix>): Promise<void>;
  /** Delivers exactly this batch, without delivery faults. */
  deliverFixes(fixes: LocationFix[]): Promise<void>;
  setDeliveryFaults(faults: DeliveryFaults): void;
  getCurrentAccess(): LocationAccess;
  setAccess(changes: Partial<LocationAccess>): void;
  /** The user's answer to the prompt for an undetermined permission. Defaults to `granted`. */
  setPromptAnswer(permission: LocationPermission, answer: 'granted' | 'denied'): void;
  /** Null while tour tracking is stopped. */
  getTrackingOptions(): TrackingOptions | null;
  getWatcherCount(): number;
  getSettingsOpenCount(): number;
  requestedPermissions: LocationPermission[];
}

export function createStandInLocationProvider(
  { clock, appStateMonitor }: { clock: Clock; appStateMonitor: AppStateMonitor },
  registeredOptions: TrackingOptions | null = null,
): StandInLocationProvider {
  const watchers = createListenerSet<LocationFix>();
  const promptAnswers = new Map<LocationPermission, 'granted' | 'denied'>();
  const requestedPermissions: LocationPermission[] = [];
  const withheldFixes: LocationFix[] = [];
  let access = FULL_LOCATION_ACCESS;
  let faults: DeliveryFaults = {};
  let trackingOptions = registeredOptions;
  let trackingListener: TrackingListener | undefined;
  let settingsOpenCount = 0;

  async function deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (access.foreground !== 'granted' || !access.isServiceEnabled) return;
    const isForeground = appStateMonitor.isForeground();
    if (isForeground) fixes.forEach(watchers.notifyListeners);
    if (!trackingOptions) return;
    const isTrackedWhenLocked =
      trackingOptions.isBackgroundAllowed && access.background === 'granted';
    if (isForeground || isTrackedWhenLocked) await trackingListener?.(fixes);
  }

  function applyFaults(fixes: LocationFix[]): LocationFix[] {
    const batch = faults.hasDuplicates ? [...fixes, ...fixes] : fixes;
    if (faults.isReversed) batch.reverse();
    return faults.staleFix ? [faults.staleFix, ...batch] : batch;
  }

  return {
    deliverFixes,
    requestedPermissions,
    watchPosition: watchers.addListener,
    getWatcherCount: watchers.getListenerCount,
    getAccess: async () => access,
    getCurrentAccess: () => access,
    getTrackingOptions: () => trackingOptions,
    getSettingsOpenCount: () => settingsOpenCount,
    setPromptAnswer: (permission, answer) => void promptAnswers.set(permission, answer),

    async emitFix({ lat, lon, timeMs, accuracyM, elevationM }) {
      withheldFixes.push({
        lat,
        lon,
        timeMs: timeMs ?? clock.getTimeMs(),
        accuracyM: access.isPrecise ? (accuracyM ?? DEFAULT_ACCURACY_M) : APPROXIMATE_ACCURACY_M,
        elevationM: elevationM ?? null,
      });
      if (withheldFixes.length < (faults.batchSize ?? 1)) return;
      await deliverFixes(applyFaults(withheldFixes.splice(0)));
    },

    setDeliveryFaults(newFaults) {
      faults = newFaults;
    },

    setAccess(changes) {
      access = { ...access, ...changes };
    },

    async requestPermission(permission) {
      requestedPermissions.push(permission);
      if (access[permission] !== 'undetermined') return;
      access = { ...access, [permission]: promptAnswers.get(permission) ?? 'granted' };
    },

    async openSystemSettings() {
      settingsOpenCount += 1;
    },

    setTrackingListener(listener) {
      trackingListener = listener;
    },

    async startTracking(options) {
      if (!appStateMonitor.isForeground()) {
        throw new Error('startTracking was called in the background');
      }
      if (access.foreground !== 'granted') {
        throw new Error(`startTracking needs permission, but foreground=${access.foreground}`);
      }
      trackingOptions = options;
    },

    async stopTracking() {
      trackingOptions = null;
    },
  };
}
