import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlaceService } from '@/features/places/ui';
import { EmptyState, OfflineBanner, Screen } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { spacing } from '@/shared/design/tokens';
import { POLAND_BOUNDS } from '@/shared/geo';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

/** Replaces the map while the phone is offline and has never downloaded any places. */
export function ConnectOnce(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const placeService = usePlaceService();
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  const { runAction: loadPlaces } = useAsyncAction(() =>
    placeService.fetchClusters({ bounds: POLAND_BOUNDS, zoom: 0, categories: [] }),
  );
  return (
    <Screen color="background">
      <OfflineBanner style={{ marginHorizontal: spacing.lg, marginTop }} />
      <EmptyState
        illustration={artwork.emptyOffline}
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: loadPlaces }}
      />
    </Screen>
  );
}
