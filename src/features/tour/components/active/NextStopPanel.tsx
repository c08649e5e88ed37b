import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { toDistanceQuantity } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { ActiveTour, NextStop } from '../../types';
import { DirectionIndicator } from './DirectionIndicator';
import { LiveNumber } from './LiveNumber';

interface NextStopPanelProps {
  tour: ActiveTour;
  isCompact: boolean;
  onSkipStop: () => void;
}

// The most characters that fit on one line in the largest type.
const MAX_LARGE_NAME_LENGTH = 19;
const MAX_LARGE_DISTANCE_LENGTH = 3;

export function NextStopPanel({ tour, isCompact, onSkipStop }: NextStopPanelProps): ReactElement {
  const { t } = useTranslation('tour');
  const language = useLanguage();
  const { nextStop, stopStatuses } = tour;
  if (!nextStop) return <NoNextStop tour={tour} />;

  const { place, stopIndex } = nextStop;
  const name = getLocalizedName(place, language);
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.fill}>
          {stopIndex === null
            ? t('nearestPlace')
            : t('nextStop', { stopNumber: stopIndex + 1, stopCount: stopStatuses.length })}
        </AppText>
        {stopIndex !== null && (
          <Touchable aria-label={t('skipStop.label')} hitSlop={spacing.lg} onPress={onSkipStop}>
            <AppText variant="label" color="secondary">
              {t('skipStop.text')}
            </AppText>
          </Touchable>
        )}
      </View>
      <AppText
        role="heading"
        variant={isCompact || name.length > MAX_LARGE_NAME_LENGTH ? 'headline' : 'display'}
        numberOfLines={isCompact ? 1 : 2}
      >
        {name}
      </AppText>
      <StopDistance nextStop={nextStop} isCompact={isCompact} />
    </View>
  );
}

function StopDistance({
  nextStop: { distanceM, directionDeg },
  isCompact,
}: {
  nextStop: NextStop;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation('tour');
  const language = useLanguage();
  if (distanceM === null) {
    return (
      <AppText variant="title" color="textSecondary" style={styles.message}>
        {t('noNextStop.locating.title')}
      </AppText>
    );
  }
  const distance = toDistanceQuantity(distanceM, language);
  const isLarge = !isCompact && distance.value.length <= MAX_LARGE_DISTANCE_LENGTH;
  return (
    <View style={styles.row}>
      <LiveNumber {...distance} variant={isLarge ? 'liveDistance' : 'liveFigure'} />
      {directionDeg !== null && (
        <DirectionIndicator directionDeg={directionDeg} size={isCompact ? 52 : 84} />
      )}
    </View>
  );
}

const NO_NEXT_STOP_ICONS = {
  routeComplete: 'flag-checkered',
  locating: 'crosshairs-gps',
  noPlaces: 'compass-outline',
} as const;

function getNoNextStopReason({ plan, position }: ActiveTour): keyof typeof NO_NEXT_STOP_ICONS {
  if (plan.route) return 'routeComplete';
  return position ? 'noPlaces' : 'locating';
}

function NoNextStop({ tour }: { tour: ActiveTour }): ReactElement {
  const { t } = useTranslation('tour');
  const reason = getNoNextStopReason(tour);
  return (
    <View style={[styles.row, styles.message]}>
      <View accessible style={styles.fill}>
        <AppText role="heading" variant="headline">
          {t(`noNextStop.${reason}.title`)}
        </AppText>
        <AppText color="textSecondary">{t(`noNextStop.${reason}.message`)}</AppText>
      </View>
      <IconTile icon={NO_NEXT_STOP_ICONS[reason]} tone="primary" size={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  message: { paddingVertical: spacing.sm },
});
