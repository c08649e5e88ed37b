import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceImage } from '@/features/places/ui';
import { AppText, Touchable } from '@/shared/components';
import { heights, spacing } from '@/shared/design/tokens';
import { formatDistance, formatKilometres } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { PlaceAlongLine } from '../../services/placesAlongLine';
import { StopNumber } from '../StopNumber';

// A shorter distance would be shown as 0.0 km.
const START_ZONE_M = 50;

interface ImportPlaceRowProps {
  placeAlongLine: PlaceAlongLine;
  /** Null while the place is not selected. */
  stopIndex: number | null;
  isDisabled: boolean;
  onToggle: () => void;
}

export function ImportPlaceRow({
  placeAlongLine: { place, pass, isWithinTriggerRadius },
  stopIndex,
  isDisabled,
  onToggle,
}: ImportPlaceRowProps): ReactElement {
  const { t } = useTranslation('routes');
  const language = useLanguage();
  const isSelected = stopIndex !== null;
  const positionText =
    pass.distanceAlongM < START_ZONE_M
      ? t('stop.start')
      : t('import.distanceAlong', { distance: formatKilometres(pass.distanceAlongM, language) });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
      style={styles.row}
    >
      <PlaceImage place={place} size={heights.target} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {getLocalizedName(place, language)}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {`${positionText} · `}
          <AppText variant="metadata" color={isWithinTriggerRadius ? 'textSecondary' : 'warning'}>
            {isWithinTriggerRadius
              ? t('import.onLine')
              : t('import.offLine', { distance: formatDistance(pass.distanceToLineM, language) })}
          </AppText>
        </AppText>
      </View>
      <View style={isDisabled && styles.disabled}>
        <StopNumber index={stopIndex} isFilled={isSelected} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.3 },
});
