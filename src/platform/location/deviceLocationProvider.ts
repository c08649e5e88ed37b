import { Accuracy, watchPositionAsync, type LocationSubscription } from 'expo-location';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  defineLocationTask,
  startBackgroundTracking,
  stopBackgroundTracking,
} from './backgroundTracking';
import { getAccess, openSystemSettings, requestPermission } from './locationAccess';
import { convertLocation, GEOID_HEIGHT_M } from './locationFixes';
import type {
  LocationFix,
  LocationProvider,
  TrackingListener,
  TrackingOptions,
} from './LocationProvider';

const FIX_INTERVAL_MS = 1000;

function watchForegroundFixes(listener: (fix: LocationFix) => void): Promise<LocationSubscription> {
  // Only the iOS watcher reports height above sea level. Every other source is ellipsoidal.
  const altitudeOffsetM = Platform.OS === 'ios' ? 0 : GEOID_HEIGHT_M;
  return watchPositionAsync(
    {
      accuracy: Accuracy.Highest,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    (location) => convertLocation(location, altitudeOffsetM).forEach((fix) => listener(fix)),
  );
}

/** Call while the entry module loads: the system unregisters a task that is not defined by then. */
export function createDeviceLocationProvider(): LocationProvider {
  const runExclusively = pLimit(1);
  let trackingListener: TrackingListener | undefined;
  let foregroundSubscription: LocationSubscription | undefined;

  async function deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (fixes.length > 0) await trackingListener?.(fixes);
  }

  function stopForegroundTracking(): void {
    foregroundSubscription?.remove();
    foregroundSubscription = undefined;
  }

  async function stopTracking(): Promise<void> {
    stopForegroundTracking();
    await stopBackgroundTracking();
  }

  async function startTracking(options: TrackingOptions): Promise<void> {
    if (!options.isBackgroundAllowed) {
      await stopTracking();
      foregroundSubscription = await watchForegroundFixes((fix) => {
        deliverFixes([fix]).catch(console.warn);
      });
      return;
    }
    try {
      await startBackgroundTracking(options);
    } catch (error) {
      // A half-started Android session would restart its service whenever the app opens.
      await stopBackgroundTracking();
      throw error;
    }
    stopForegroundTracking();
  }

  defineLocationTask(deliverFixes);

  return {
    getAccess,
    requestPermission,
    openSystemSettings,
    startTracking: (options) => runExclusively(startTracking, options),
    stopTracking: () => runExclusively(stopTracking),

    watchPosition(listener) {
      const subscription = watchForegroundFixes(listener).catch(console.warn);
      return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
    },

    setTrackingListener(listener) {
      trackingListener = listener;
    },
  };
}
