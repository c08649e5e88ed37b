import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { LatLon } from '@/platform';
import { DirectionArrow, PlaceRow } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { AppText } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { measureDistanceM } from '@/shared/geo';
import { formatDistance } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';

interface DistanceRowProps {
  place: Place;
  origin: LatLon | null;
  /** Tells apart search results of the same name. */
  hasAddress?: boolean;
  onPress: (place: Place) => void;
}

export const DistanceRow = memo(function DistanceRow({
  place,
  origin,
  hasAddress = false,
  onPress,
}: DistanceRowProps): ReactElement {
  const language = useLanguage();
  const distance = origin && (
    <View style={styles.distance}>
      <DirectionArrow from={origin} to={place} size={20} />
      <AppText variant="metadataStrong" maxFontSizeMultiplier={1.4}>
        {formatDistance(measureDistanceM(origin, place), language)}
      </AppText>
    </View>
  );
  return (
    <PlaceRow place={place} trailing={distance} onPress={onPress} style={styles.row}>
      {hasAddress && place.address !== '' && (
        <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
          {place.address}
        </AppText>
      )}
    </PlaceRow>
  );
});

export function RowDivider(): ReactElement {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  // A name of two lines still fits into the collapsed sheet.
  row: { minHeight: 76, paddingVertical: spacing.sm },
  distance: { alignItems: 'center', gap: 2, minWidth: 48 },
  divider: { marginHorizontal: spacing.lg },
});
