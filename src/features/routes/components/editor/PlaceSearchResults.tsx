import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { PlaceRow, usePlaceSearch } from '@/features/places/ui';
import type { LatLon } from '@/platform';
import type { Place } from '@/shared/api';
import { EmptyState, SkeletonRows } from '@/shared/components';

interface PlaceSearchResultsProps {
  query: string;
  near: LatLon | null;
  onSelect: (place: Place) => void;
}

export function PlaceSearchResults({
  query,
  near,
  onSelect,
}: PlaceSearchResultsProps): ReactElement {
  const { t } = useTranslation('routes');
  const { places, status } = usePlaceSearch(query, near);
  if (places.length === 0 && status === 'searching') return <SkeletonRows rowCount={4} />;
  if (places.length === 0) {
    const message = t(
      status === 'cachedOnly' ? 'picker.noMatch.offline' : 'picker.noMatch.message',
    );
    return (
      <EmptyState illustration="magnify" title={t('picker.noMatch.title')} message={message} />
    );
  }
  return (
    <FlatList
      data={places}
      renderItem={({ item }) => <PlaceRow place={item} detail={item.address} onPress={onSelect} />}
      keyboardShouldPersistTaps="handled"
    />
  );
}
