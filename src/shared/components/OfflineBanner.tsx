import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline')}
      message={message}
      style={style}
    />
  );
}
