import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusBadge, useSyncStatus } from '@/features/sync/ui';
import { Badge } from '@/shared/components';
import type { LocalTrip } from '../types';

export function TripSyncBadge({ trip }: { trip: LocalTrip }): ReactElement {
  const { t } = useTranslation('trips');
  const isQueued = useSyncStatus(trip.id) !== undefined;
  if (isQueued || trip.trackPath !== null) return <SyncStatusBadge recordId={trip.id} />;
  return <Badge tone="neutral" icon="cellphone" label={t('localOnly')} />;
}
