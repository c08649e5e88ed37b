import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, LineThumbnail, Touchable } from '@/shared/components';
import { modeIcons } from '@/shared/design/icons';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { decodePolyline } from '@/shared/geo';
import { formatDay, formatDuration, formatKilometres } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { getTripName } from '../services/tripSummary';
import type { LocalTrip } from '../types';
import { TripModeLine } from './TripModeLine';
import { TripSyncBadge } from './TripSyncBadge';

const THUMBNAIL_SIZE = 80;

interface TripCardProps {
  trip: LocalTrip;
  /** Any time of the current day. */
  todayMs: number;
}

export const TripCard = memo(function TripCard({ trip, todayMs }: TripCardProps): ReactElement {
  const { i18n } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { id, mode, startedAt, distanceM, durationS, previewPolylines } = trip;
  const segments = useMemo(
    () => previewPolylines.map(decodePolyline).filter((points) => points.length > 1),
    [previewPolylines],
  );
  return (
    <Touchable onPress={() => navigation.navigate('TripDetail', { tripId: id })}>
      <Card style={styles.card}>
        <View style={styles.thumbnail}>
          {segments.length > 0 ? (
            <LineThumbnail segments={segments} size={THUMBNAIL_SIZE} color="secondary" />
          ) : (
            <Icon name={modeIcons[mode]} size={32} color="secondary" />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {getTripName(trip, i18n)}
          </AppText>
          <TripModeLine mode={mode} variant="body">
            {formatKilometres(distanceM, language)} · {formatDuration(durationS)}
          </TripModeLine>
          <View style={styles.footer}>
            <AppText variant="metadata" color="textSecondary">
              {formatDay(startedAt, todayMs, i18n)}
            </AppText>
            <TripSyncBadge trip={trip} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mapEarth,
    borderRadius: radii.field,
  },
  text: { flex: 1, gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
