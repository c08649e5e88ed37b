import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ErrorState, IconButton, Screen } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { PlaceContent } from '../components/detail/PlaceContent';
import { PlaceMapHeader } from '../components/detail/PlaceMapHeader';
import { PlaceSkeleton } from '../components/detail/PlaceSkeleton';
import { PreviewBar } from '../components/detail/PreviewBar';
import { usePlaceDetail } from '../hooks/usePlaceDetail';

export function PlaceDetailScreen({
  route,
  navigation,
}: RootScreenProps<'PlaceDetail'>): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles();
  const { place, isPending, error, retryRefresh } = usePlaceDetail(route.params.placeId);

  function renderContent(): ReactElement {
    if (place) return <PlaceContent place={place} />;
    if (isPending) return <PlaceSkeleton />;
    if (error)
      return <ErrorState title={t('detail.errorTitle')} error={error} onRetry={retryRefresh} />;
    return (
      <EmptyState
        illustration="map-marker-off-outline"
        title={t('detail.unavailableTitle')}
        message={t('detail.unavailableMessage')}
        action={{ label: t('common:actions.back'), icon: 'arrow-left', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen>
      <PlaceMapHeader place={place} />
      <View style={styles.panel}>
        {renderContent()}
        <IconButton
          icon="close"
          variant="floating"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
          style={styles.closeButton}
        />
        {place && <PreviewBar place={place} />}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  closeButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.pill,
  },
}));
