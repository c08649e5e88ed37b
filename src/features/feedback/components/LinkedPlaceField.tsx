import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceRow, usePlaceService } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { AppButton, AppText, Card, IconButton, ListRow, SkeletonRows } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { PlaceSearchSheet } from './PlaceSearchSheet';

interface LinkedPlaceFieldProps {
  placeId: string | null;
  onChange: (placeId: string | null) => void;
}

export function LinkedPlaceField({ placeId, onChange }: LinkedPlaceFieldProps): ReactElement {
  const { t } = useTranslation('feedback');
  const [isSearching, setIsSearching] = useState(false);

  function selectPlace(place: Place): void {
    setIsSearching(false);
    onChange(place.id);
  }

  if (placeId === null) {
    return (
      <>
        <AppButton
          label={t('linkedPlace.add')}
          icon="map-marker-plus-outline"
          tone="secondary"
          size="small"
          onPress={() => setIsSearching(true)}
        />
        {isSearching && (
          <PlaceSearchSheet onSelect={selectPlace} onClose={() => setIsSearching(false)} />
        )}
      </>
    );
  }
  return (
    <View style={styles.field}>
      <AppText role="heading" variant="label">
        {t('linkedPlace.title')}
      </AppText>
      <Card>
        <LinkedPlaceRow placeId={placeId} onRemove={() => onChange(null)} />
      </Card>
    </View>
  );
}

function LinkedPlaceRow({
  placeId,
  onRemove,
}: {
  placeId: string;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('feedback');
  const placeService = usePlaceService();
  const { result: place } = useRefresh(
    useCallback(() => placeService.loadPlace(placeId), [placeService, placeId]),
  );

  if (place === undefined) return <SkeletonRows rowCount={1} />;
  const removeButton = (
    <IconButton
      icon="close"
      color="textSecondary"
      label={t('linkedPlace.remove')}
      onPress={onRemove}
    />
  );
  if (place === null)
    return (
      <ListRow
        icon="map-marker-outline"
        title={t('linkedPlace.unavailable')}
        trailing={removeButton}
      />
    );
  return <PlaceRow place={place} detail={null} trailing={removeButton} style={styles.row} />;
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
