import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/shared/components';
import { FLOATING_SHADOW } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { LocationStatus } from '../services/locationStatus';
import { NoticePill } from './NoticePill';

interface MapNoticesProps {
  locationStatus: LocationStatus;
  hasLoadFailed: boolean;
  onRetry: () => void;
}

export function MapNotices({
  locationStatus,
  hasLoadFailed,
  onRetry,
}: MapNoticesProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const isOnline = useIsOnline();
  const { locationProvider } = useCoreServices().adapters;
  const { runAction: openSettings } = useAsyncAction(() => locationProvider.openSystemSettings());
  return (
    <>
      {(locationStatus === 'denied' || locationStatus === 'switchedOff') && (
        <ScrollView alwaysBounceVertical={false} style={styles.banner}>
          <Banner
            tone="warning"
            icon="crosshairs-off"
            title={t(`location.${locationStatus}Title`)}
            message={t(`location.${locationStatus}Message`)}
            action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
          />
        </ScrollView>
      )}
      {locationStatus === 'approximate' && (
        <NoticePill
          icon="crosshairs-question"
          message={t('location.approximate')}
          action={{ label: t('location.approximateAction'), onPress: openSettings }}
        />
      )}
      {!isOnline && <NoticePill icon="cloud-off-outline" message={t('offline.notice')} />}
      {isOnline && hasLoadFailed && (
        <NoticePill
          icon="alert-outline"
          message={t('loadFailed')}
          action={{ label: t('retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
});
