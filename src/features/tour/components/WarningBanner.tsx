import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { TourWarning } from '../types';

const SYSTEM_SETTING_WARNINGS: TourWarning[] = [
  'locationDenied',
  'locationServiceOff',
  'approximateLocation',
  'screenOnOnly',
  'notificationsOff',
];

export function WarningBanner({ warning }: { warning: TourWarning }): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const { locationProvider } = useCoreServices().adapters;
  const { runAction: openSettings } = useAsyncAction(locationProvider.openSystemSettings);
  const settingsAction = { label: t('common:actions.openSettings'), onPress: openSettings };
  return (
    <Banner
      tone="warning"
      title={t(`warnings.${warning}.title`)}
      message={t(`warnings.${warning}.message`)}
      action={SYSTEM_SETTING_WARNINGS.includes(warning) ? settingsAction : undefined}
    />
  );
}
