import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/features/sync/ui';
import { Banner } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useTripService } from '../hooks/useTripService';
import type { LocalTrip } from '../types';

/** Shown for an account's trip that will not reach the server without the user's action. */
export function TripSyncNotice({ trip }: { trip: LocalTrip }): ReactElement | null {
  const { t } = useTranslation('trips');
  const navigation = useRootNavigation();
  const tripService = useTripService();
  const syncStatus = useSyncStatus(trip.id);
  const upload = useAsyncAction(() => tripService.saveTrip(trip));

  if (syncStatus === 'failed') {
    const action = {
      label: t('syncNotice.showReason'),
      onPress: () => navigation.navigate('SyncQueue'),
    };
    return <Banner tone="error" message={t('syncNotice.failed')} action={action} />;
  }
  if (syncStatus || trip.trackPath !== null || trip.ownerId === null) return null;
  const action = { label: t('guestTrips.upload'), onPress: upload.runAction };
  return <Banner tone="secondary" message={t('syncNotice.localOnly')} action={action} />;
}
