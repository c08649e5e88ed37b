import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components';
import { useLocationAccess } from '@/shared/location/usePosition';
import { WarningBanner } from '../WarningBanner';

/** Explains the permission prompts that Start will show, and warns about refused permissions. */
export function AccessNotices(): ReactElement {
  const { t } = useTranslation('tour', { keyPrefix: 'preparation.permissions' });
  const { foreground, background, notifications, isPrecise, isServiceEnabled } =
    useLocationAccess();
  if (foreground === 'denied') return <WarningBanner warning="locationDenied" />;
  if (!isServiceEnabled) return <WarningBanner warning="locationServiceOff" />;

  const isLocationGranted = foreground === 'granted';
  return (
    <>
      {isLocationGranted && !isPrecise && <WarningBanner warning="approximateLocation" />}
      {isLocationGranted && background === 'denied' && <WarningBanner warning="screenOnOnly" />}
      {(!isLocationGranted || background === 'undetermined') && (
        <Banner
          tone="secondary"
          icon="cellphone-lock"
          title={t('locationTitle')}
          message={t('locationMessage')}
        />
      )}
      {notifications === 'undetermined' && (
        <Banner tone="secondary" icon="bell-outline" message={t('notificationsMessage')} />
      )}
      {notifications === 'denied' && <WarningBanner warning="notificationsOff" />}
    </>
  );
}
