import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usePlaceSearch } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { Banner, SkeletonRows } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useCoarsePosition } from '../hooks/useCoarsePosition';
import { DistanceRow, RowDivider } from './DistanceRow';
import { ListMessage } from './ListMessage';

const RANKING_STEP_M = 200;

interface SearchResultsProps {
  text: string;
  onPlacePress: (place: Place) => void;
}

export function SearchResults({ text, onPlacePress }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('map');
  const origin = useCoarsePosition(RANKING_STEP_M);
  const { places, status } = usePlaceSearch(text, origin);

  function renderEmptyList(): ReactElement {
    if (status === 'searching') return <SkeletonRows rowCount={3} />;
    if (status === 'idle')
      return (
        <ListMessage
          icon="magnify"
          title={t('search.hintTitle')}
          message={t('search.hintMessage')}
        />
      );
    return (
      <ListMessage
        icon="map-search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }

  return (
    <FlatList
      data={places}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <DistanceRow place={item} origin={origin} hasAddress onPress={onPlacePress} />
      )}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        status === 'cachedOnly' ? (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('search.cachedOnly')}
            style={styles.banner}
          />
        ) : undefined
      }
      ListEmptyComponent={renderEmptyList()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
