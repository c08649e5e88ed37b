import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton, AppText, ListRow, ListSection, Screen, StickyBar } from '@/shared/components';
import { heights, spacing } from '@/shared/design/tokens';
import { HERO_CARD_OVERLAP } from '@/shared/map';
import { usePlaybackLog, type PlaybackLogItem } from '../hooks/usePlaybackLog';
import { useTrack } from '../hooks/useTrack';
import { useTripActions } from '../hooks/useTripActions';
import type { LocalTrip } from '../types';
import { ElevationChart } from './ElevationChart';
import { PlaybackLogRow } from './PlaybackLogRow';
import { SectionHeading } from './SectionHeading';
import { TripDetailBar } from './TripDetailBar';
import { TripMap } from './TripMap';
import { TripStatisticsCard } from './TripStatisticsCard';
import { TripSyncNotice } from './TripSyncNotice';

const MAP_HEIGHT_FRACTION = 0.43;
const MIN_MAP_HEIGHT = 280;
/** Below this window width, the two export buttons have no room for icons. */
const MIN_WIDTH_FOR_ICONS = 375;

interface TripDetailProps {
  trip: LocalTrip;
  isSummary: boolean;
  onClose: () => void;
}

function PlaybackLogHeading({ logItems }: { logItems: PlaybackLogItem[] }): ReactElement {
  const { t } = useTranslation('trips');
  const count = logItems.length;
  const playedCount = logItems.filter(({ isPlayed }) => isPlayed).length;
  if (count === 0) {
    return (
      <View>
        <SectionHeading title={t('log.emptyTitle')} />
        <AppText variant="metadata" color="textSecondary">
          {t('log.emptyMessage')}
        </AppText>
      </View>
    );
  }
  return (
    <SectionHeading
      title={t('log.title', { playedCount, count })}
      detail={
        playedCount < count ? t('log.missedCount', { count: count - playedCount }) : undefined
      }
    />
  );
}

function RowDivider(): ReactElement {
  return <Divider bold style={styles.divider} />;
}

export function TripDetail({ trip, isSummary, onClose }: TripDetailProps): ReactElement {
  const { t } = useTranslation('trips');
  const window = useWindowDimensions();
  const points = useTrack(trip.id);
  const logItems = usePlaybackLog(trip);
  const { downloadGpx, shareGpx, saveAsRoute } = useTripActions(trip);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const mapHeight = Math.max(MIN_MAP_HEIGHT, Math.round(window.height * MAP_HEIGHT_FRACTION));
  const mapEndOffset = mapHeight - HERO_CARD_OVERLAP - heights.button - useSafeAreaInsets().top;
  const hasIcons = window.width / window.fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <Screen>
      <FlatList
        data={logItems}
        keyExtractor={({ placeId }) => placeId}
        renderItem={({ item }) => <PlaybackLogRow item={item} />}
        ItemSeparatorComponent={RowDivider}
        onScroll={({ nativeEvent }) => setIsMapHidden(nativeEvent.contentOffset.y > mapEndOffset)}
        // Android would otherwise detach the native map view when it scrolls out of sight.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            <TripMap trip={trip} points={points} logItems={logItems} height={mapHeight} />
            <View style={styles.header}>
              <TripStatisticsCard trip={trip} isSummary={isSummary} />
              <TripSyncNotice trip={trip} />
              <PlaybackLogHeading logItems={logItems} />
            </View>
          </>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {points && <ElevationChart points={points} distanceM={trip.distanceM} />}
            {trip.distanceM > 0 && (
              <ListSection>
                <ListRow
                  icon="map-marker-path"
                  title={t('saveAsRoute.title')}
                  description={t('saveAsRoute.description')}
                  hasChevron
                  onPress={saveAsRoute.runAction}
                />
              </ListSection>
            )}
          </View>
        }
      />
      <TripDetailBar trip={trip} isSummary={isSummary} isOpaque={isMapHidden} onClose={onClose} />
      <StickyBar
        action={{
          label: t('exportToApp'),
          icon: hasIcons ? 'export-variant' : undefined,
          isLoading: shareGpx.isPending,
          onPress: shareGpx.runAction,
        }}
      >
        <AppButton
          label={t('downloadGpx')}
          icon={hasIcons ? 'tray-arrow-down' : undefined}
          tone="primary"
          isLoading={downloadGpx.isPending}
          onPress={downloadGpx.runAction}
          style={styles.button}
        />
      </StickyBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  divider: { marginHorizontal: spacing.lg },
  footer: { gap: spacing.xxl, padding: spacing.lg },
  button: { flex: 1 },
});
