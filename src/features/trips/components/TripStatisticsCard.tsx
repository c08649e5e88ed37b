import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, StatisticsRow } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import {
  formatDay,
  formatNumber,
  formatTimeOfDay,
  toDurationQuantity,
  toKilometreQuantity,
} from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { calculateAverageSpeedKmh, getTripName } from '../services/tripSummary';
import type { LocalTrip } from '../types';
import { TripModeLine } from './TripModeLine';
import { TripSyncBadge } from './TripSyncBadge';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 40;

interface TripStatisticsCardProps {
  trip: LocalTrip;
  isSummary: boolean;
}

export function TripStatisticsCard({ trip, isSummary }: TripStatisticsCardProps): ReactElement {
  const { t, i18n } = useTranslation('trips');
  const language = useLanguage();
  const styles = useStyles();
  const nowMs = useCoreServices().adapters.clock.getTimeMs();
  const { mode, startedAt, endedAt, distanceM, durationS } = trip;
  const name = getTripName(trip, i18n);
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        {isSummary && (
          <View style={styles.confirmation}>
            <Icon name="check-circle" size={18} color="primary" />
            <AppText variant="metadataStrong" color="primary">
              {t('saved')}
            </AppText>
          </View>
        )}
        <AppText role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}>
          {name}
        </AppText>
        <View style={styles.metadata}>
          <TripModeLine mode={mode} variant="metadata">
            {formatDay(startedAt, nowMs, i18n)}, {formatTimeOfDay(startedAt)}–
            {formatTimeOfDay(endedAt)}
          </TripModeLine>
          <TripSyncBadge trip={trip} />
        </View>
      </View>
      <View style={styles.band}>
        <StatisticsRow
          isOnBand
          statistics={[
            { label: t('statistics.distance'), ...toKilometreQuantity(distanceM, language) },
            { label: t('statistics.duration'), ...toDurationQuantity(durationS) },
            {
              label: t('statistics.averageSpeed'),
              value: formatNumber(calculateAverageSpeedKmh(trip), language, 1),
              unit: 'km/h',
            },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: FLOATING_SHADOW },
  heading: {
    gap: spacing.xs,
    borderColor: colors.floatingBorder,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
  },
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  band: {
    backgroundColor: colors.statisticsBand,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
