import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type {
  Adapters,
  LocationAccess,
  LocationFix,
  LocationPermission,
  Unsubscribe,
} from '@/platform';
import { logRejection } from '../utils/errors';

interface LocationState {
  access: LocationAccess;
  /** The newest foreground fix. Null before the first one and while location is unavailable. */
  position: LocationFix | null;
}

export interface LocationService {
  store: StoreApi<LocationState>;
  restoreState(): Promise<unknown>;
  /** Also runs whenever the app returns to the foreground. */
  refreshAccess(): Promise<LocationAccess>;
  requestPermission(permission: LocationPermission): Promise<LocationAccess>;
  /** Keeps `position` current while the app is visible. All watchers share one GPS subscription. */
  watchPosition(): Unsubscribe;
}

const INITIAL_ACCESS: LocationAccess = {
  foreground: 'undetermined',
  background: 'undetermined',
  notifications: 'undetermined',
  isPrecise: true,
  isServiceEnabled: true,
};

export function isLocationAvailable(access: LocationAccess): boolean {
  return access.foreground === 'granted' && access.isServiceEnabled;
}

export function createLocationService({
  locationProvider,
  appStateMonitor,
}: Pick<Adapters, 'locationProvider' | 'appStateMonitor'>): LocationService {
  const store = createStore<LocationState>(() => ({ access: INITIAL_ACCESS, position: null }));
  let watcherCount = 0;
  let unsubscribe: Unsubscribe | null = null;

  function updateSubscription(): void {
    const isNeeded =
      watcherCount > 0 &&
      appStateMonitor.isForeground() &&
      isLocationAvailable(store.getState().access);
    if (isNeeded) {
      unsubscribe ??= locationProvider.watchPosition((position) => store.setState({ position }));
    } else {
      unsubscribe?.();
      unsubscribe = null;
    }
  }

  async function refreshAccess(): Promise<LocationAccess> {
    const access = await locationProvider.getAccess();
    if (!shallow(access, store.getState().access)) {
      store.setState(isLocationAvailable(access) ? { access } : { access, position: null });
    }
    updateSubscription();
    return access;
  }

  appStateMonitor.addListener(() => {
    if (appStateMonitor.isForeground()) logRejection('Refreshing location access', refreshAccess());
    else updateSubscription();
  });

  return {
    store,
    restoreState: refreshAccess,
    refreshAccess,

    async requestPermission(permission) {
      await locationProvider.requestPermission(permission);
      return refreshAccess();
    },

    watchPosition() {
      watcherCount += 1;
      updateSubscription();
      return () => {
        watcherCount -= 1;
        updateSubscription();
      };
    },
  };
}
