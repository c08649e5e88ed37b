import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SessionExpiredBanner } from '@/features/sync/ui';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { TripList } from '../components/TripList';
import {
  GuestTripsNotice,
  RefreshFailureNotice,
  SignInNotice,
} from '../components/TripListNotices';
import { TripTotalsBand } from '../components/TripTotalsBand';
import { useTripRefresh } from '../hooks/useTripRefresh';
import { useTrips } from '../hooks/useTrips';

function NoTripsState(): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration={artwork.emptyTrips}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'play',
        onPress: () => navigation.navigate('TourPreparation'),
      }}
    />
  );
}

export function TripsScreen(): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const trips = useTrips((state) => state.trips);
  const { canRefresh, isLoading, error, refreshTrips } = useTripRefresh();
  const manualRefresh = useAsyncAction(refreshTrips);
  const hasFailed = error !== undefined && !manualRefresh.isPending;
  const notices = (
    <>
      <OfflineBanner style={styles.banner} />
      <SessionExpiredBanner style={styles.banner} />
      <GuestTripsNotice />
    </>
  );

  function renderPlaceholder(): ReactElement {
    if (isLoading || manualRefresh.isPending) return <SkeletonRows rowCount={5} />;
    if (!hasFailed) return <NoTripsState />;
    return <ErrorState title={t('loadFailed')} error={error} onRetry={manualRefresh.runAction} />;
  }

  if (trips.length === 0) {
    return (
      <Screen color="background">
        <ScreenHeader title={t('common:tabs.Trips')} leading="none" />
        <View style={styles.notices}>{notices}</View>
        {renderPlaceholder()}
      </Screen>
    );
  }
  return (
    <Screen color="background">
      <TripTotalsBand trips={trips} />
      <TripList
        trips={trips}
        header={
          <>
            {notices}
            {hasFailed && <RefreshFailureNotice onRetry={manualRefresh.runAction} />}
          </>
        }
        footer={<SignInNotice />}
        isRefreshing={manualRefresh.isPending}
        onRefresh={canRefresh ? manualRefresh.runAction : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg },
  banner: { marginTop: spacing.lg },
});
