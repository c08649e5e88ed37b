import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@/shared/api';
import { AppText, Icon } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { measureDistanceM } from '@/shared/geo';
import { formatDistance } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { usePosition } from '@/shared/location/usePosition';
import { CategoryLabel } from '../CategoryLabel';
import { DirectionArrow } from '../DirectionArrow';

/** Category, distance and address. The only part of the screen that renders on a GPS fix. */
export function PlaceFacts({ place }: { place: Place }): ReactElement {
  const language = useLanguage();
  const position = usePosition();
  return (
    <View style={styles.facts}>
      <CategoryLabel category={place.category} />
      {position && (
        <View style={styles.fact}>
          <DirectionArrow from={position} to={place} size={16} />
          <AppText variant="metadata" color="textSecondary">
            {formatDistance(measureDistanceM(position, place), language)}
          </AppText>
        </View>
      )}
      {place.address !== '' && (
        <View style={styles.fact}>
          <Icon name="map-marker-outline" size={16} color="textSecondary" />
          <AppText selectable variant="metadata" color="textSecondary" style={styles.address}>
            {place.address}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  address: { flexShrink: 1 },
});
