import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlacePreview } from '@/features/narration/ui';
import { PlaceImage } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { AppText, Icon, IconButton, IconTile, SkeletonBlock, Touchable } from '@/shared/components';
import { heights, spacing } from '@/shared/design/tokens';
import { formatDistance, formatTimeOfDay } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import type { PlaybackLogItem } from '../hooks/usePlaybackLog';

function OutcomeLabel({
  item: { outcome, isPlayed, triggeredAt, distanceM },
}: {
  item: PlaybackLogItem;
}): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const reason = t(`log.outcomes.${outcome}`, {
    time: triggeredAt && formatTimeOfDay(triggeredAt),
  });
  const isOutOfRange = triggeredAt === null && distanceM !== null;
  return (
    <View style={styles.outcome}>
      <View style={styles.outcomeIcon}>
        <Icon
          name={isPlayed ? 'check-circle' : 'circle-outline'}
          size={16}
          color={isPlayed ? 'secondary' : 'textSecondary'}
        />
      </View>
      <AppText variant="metadata" color="textSecondary" style={styles.text}>
        {isOutOfRange
          ? t('log.reasonWithDistance', { reason, distance: formatDistance(distanceM, language) })
          : reason}
      </AppText>
    </View>
  );
}

function AvailablePlaceRow({ item, place }: { item: PlaybackLogItem; place: Place }): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useRootNavigation();
  const name = getLocalizedName(place, useLanguage());
  const { isPlaying, hasFailed, togglePreview } = usePlacePreview(place);
  const isSubdued = item.isPlayed && !isPlaying;
  const idleIcon = item.isPlayed ? 'replay' : 'play';
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.link}
      >
        <PlaceImage place={place} size={heights.target} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          {hasFailed ? (
            <AppText role="alert" variant="metadata" color="error">
              {t('log.previewFailed')}
            </AppText>
          ) : (
            <OutcomeLabel item={item} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon={isPlaying ? 'stop' : idleIcon}
        variant={isSubdued ? 'plain' : 'secondary'}
        color={isSubdued ? 'textSecondary' : 'secondary'}
        label={t(isPlaying ? 'log.stop' : 'log.play', { name })}
        onPress={togglePreview}
      />
    </View>
  );
}

export function PlaybackLogRow({ item }: { item: PlaybackLogItem }): ReactElement {
  const { t } = useTranslation('trips');
  if (item.place) return <AvailablePlaceRow item={item} place={item.place} />;
  const isLoading = item.place === undefined;
  return (
    <View style={styles.row}>
      {isLoading ? (
        <SkeletonBlock width={heights.target} height={heights.target} />
      ) : (
        <IconTile icon="map-marker-off-outline" tone="neutral" />
      )}
      <View style={styles.text}>
        {isLoading ? (
          <SkeletonBlock width="60%" height={18} />
        ) : (
          <AppText variant="label" color="textSecondary">
            {t('log.unavailablePlace')}
          </AppText>
        )}
        <OutcomeLabel item={item} />
      </View>
    </View>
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
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  outcome: { flexDirection: 'row', gap: spacing.xs },
  outcomeIcon: { paddingTop: 2 },
});
