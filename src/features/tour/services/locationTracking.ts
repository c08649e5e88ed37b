import type { LocationAccess } from '@/platform';
import { isLocationAvailable } from '@/shared/location/location.service';
import { logError } from '@/shared/utils/errors';
import type { TourServices } from './tourServices';

interface LocationTracking {
  startTracking(): Promise<void>;
  /** Registers again in a new process or after a change of permissions, once that is possible. */
  updateTracking(): Promise<void>;
  /** Never rejects: the next launch removes a leftover registration. */
  stopTracking(): Promise<void>;
  /** Without background permission a tour may run only while the app is visible. */
  isTourAllowedToRun(): boolean;
}

export function createLocationTracking({
  adapters: { appStateMonitor, locationProvider },
  i18n,
  locationService,
}: TourServices): LocationTracking {
  let registeredAccess: LocationAccess | null = null;

  function getAccess(): LocationAccess {
    return locationService.store.getState().access;
  }

  async function startTracking(): Promise<void> {
    const access = getAccess();
    await locationProvider.startTracking({
      isBackgroundAllowed: access.background === 'granted',
      notificationTitle: i18n.t('narration:notification.title'),
      notificationBody: i18n.t('narration:notification.body'),
    });
    registeredAccess = access;
  }

  return {
    startTracking,
    isTourAllowedToRun: () =>
      appStateMonitor.isForeground() || getAccess().background === 'granted',

    async updateTracking() {
      const canRegister = isLocationAvailable(getAccess()) && appStateMonitor.isForeground();
      if (canRegister && getAccess() !== registeredAccess) await startTracking();
    },

    async stopTracking() {
      registeredAccess = null;
      await locationProvider
        .stopTracking()
        .catch((error: unknown) => logError('Stopping tracking', error));
    },
  };
}
