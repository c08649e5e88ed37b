import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFix } from '@/platform';
import { Icon, MessageRow } from '@/shared/components';
import { isLocationAvailable } from '@/shared/location/location.service';
import { useLocationAccess } from '@/shared/location/usePosition';

export function LocationCheck({ position }: { position: LocationFix | null }): ReactElement {
  const { t } = useTranslation('tour', { keyPrefix: 'preparation.location' });
  if (!isLocationAvailable(useLocationAccess())) {
    return (
      <MessageRow
        icon="crosshairs-off"
        tone="warning"
        title={t('unavailable')}
        detail={t('unavailableDetail')}
      />
    );
  }
  if (!position)
    return (
      <MessageRow
        icon="crosshairs"
        tone="secondary"
        title={t('searching')}
        detail={t('searchingDetail')}
      />
    );
  return (
    <MessageRow
      icon="crosshairs-gps"
      tone="primary"
      title={t('found')}
      detail={t('accuracy', { accuracyM: Math.round(position.accuracyM) })}
    >
      <Icon name="check-circle" size={28} color="primary" />
    </MessageRow>
  );
}
