import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { PlaceRow, usePlaceSearch } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { AppText, ModalSheet, SkeletonRows } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

interface PlaceSearchSheetProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

const MAX_RESULT_COUNT = 8;

export function PlaceSearchSheet({ onSelect, onClose }: PlaceSearchSheetProps): ReactElement {
  const { t } = useTranslation('feedback');
  const [query, setQuery] = useState('');
  const { places, status } = usePlaceSearch(query, null);

  function renderResults(): ReactElement | ReactElement[] {
    if (places.length > 0) {
      return places
        .slice(0, MAX_RESULT_COUNT)
        .map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            detail={place.address || null}
            onPress={onSelect}
          />
        ));
    }
    if (status === 'searching') return <SkeletonRows rowCount={3} />;
    return (
      <AppText color="textSecondary" style={styles.hint}>
        {t(status === 'idle' ? 'linkedPlace.searchHint' : 'linkedPlace.noResults')}
      </AppText>
    );
  }

  return (
    <ModalSheet title={t('linkedPlace.add')} onClose={onClose}>
      <TextInput
        autoFocus
        mode="outlined"
        label={t('linkedPlace.search')}
        aria-label={t('linkedPlace.search')}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.results}>{renderResults()}</View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  results: { minHeight: 228, marginHorizontal: -spacing.lg },
  hint: { paddingHorizontal: spacing.lg },
});
