import { createStandInAdapters, type StandInAdapters } from './createStandInAdapters';
import { createInMemoryKeyValueStore, createInMemoryTokenStore } from './inMemoryStorage';
import { createSimulatedClock } from './simulatedClock';
import { createStandInLocationProvider } from './standInLocationProvider';
import { createStandInAppStateMonitor, createStandInNetworkMonitor } from './standInMonitors';

/**
 * Simulates a process kill and returns the adapters of the next launch. Storage, time, permissions,
 * the network state and the location registration carry over. Storage is copied, so that work
 * still pending in the killed process cannot change it.
 */
export function restartProcess(
  killed: StandInAdapters,
  { isHeadless = false } = {},
): StandInAdapters {
  const clock = createSimulatedClock(killed.clock.getTimeMs());
  const appStateMonitor = createStandInAppStateMonitor({ isHeadless });
  const restarted = createStandInAdapters({
    clock,
    appStateMonitor,
    apiUrl: killed.apiUrl,
    deviceLanguageCode: killed.deviceLanguageCode,
    httpAdapter: killed.serverAdapter,
    keyValueStore: createInMemoryKeyValueStore(new Map(killed.keyValueStore.items)),
    tokenStore: createInMemoryTokenStore(killed.tokenStore.getStoredToken()),
    locationProvider: createStandInLocationProvider(
      { clock, appStateMonitor },
      killed.locationProvider.getTrackingOptions(),
    ),
    networkMonitor: createStandInNetworkMonitor({
      isOnline: killed.networkMonitor.isOnline(),
      isMetered: killed.networkMonitor.isMetered(),
    }),
  });
  restarted.locationProvider.setAccess(killed.locationProvider.getCurrentAccess());
  for (const [path, content] of killed.fileStore.files) {
    restarted.fileStore.files.set(path, content.slice());
  }
  for (const [name, pack] of killed.offlineMapStore.packs) {
    restarted.offlineMapStore.packs.set(name, pack);
  }

  killed.networkMonitor.setOnline(false);
  killed.clock.cancelAllTimers();
  return restarted;
}
