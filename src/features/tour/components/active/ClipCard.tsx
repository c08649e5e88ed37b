import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { localizePlace } from '@/features/narration';
import { useNarrationPlayer } from '@/features/narration/ui';
import { PlaceImage } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { AppText, Icon, IconTile, ModalSheet, ProgressBar, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import { useVisibleStore } from '@/shared/hooks/useVisibleStore';
import { useLanguage } from '@/shared/i18n/useLanguage';

interface ClipCardProps {
  /** Null until the first clip. */
  place: Place | null;
  status: 'playing' | 'paused' | 'finished';
  onRepeat: () => void;
}

export const ClipCard = memo(function ClipCard({
  place,
  status,
  onRepeat,
}: ClipCardProps): ReactElement {
  const { t } = useTranslation('tour', { keyPrefix: 'clip' });
  const styles = useStyles();
  const language = useLanguage();
  const [isTextOpen, setIsTextOpen] = useState(false);

  if (!place) {
    return (
      <View style={[styles.card, styles.summary]}>
        <IconTile icon="headphones" tone="secondary" size={heights.button} />
        <AppText color="textSecondary" style={styles.fill}>
          {t('hint')}
        </AppText>
      </View>
    );
  }

  const { name, description } = localizePlace(place, language);
  return (
    <View style={[styles.card, status === 'playing' && styles.playingCard]}>
      <Touchable
        accessibilityHint={t('showText')}
        onPress={() => setIsTextOpen(true)}
        style={[styles.summary, styles.fill, styles.besideButton]}
      >
        <PlaceImage place={place} size={heights.button} />
        <View style={styles.fill}>
          <View style={styles.statusRow}>
            <AppText variant="chip" color={status === 'playing' ? 'secondary' : 'textSecondary'}>
              {t(status)}
            </AppText>
            <Icon name="text-box-outline" size={15} color="secondary" />
          </View>
          <AppText variant="section" numberOfLines={1}>
            {name}
          </AppText>
          {status !== 'finished' && <ClipProgress />}
        </View>
      </Touchable>
      <Touchable onPress={onRepeat} style={styles.repeatButton}>
        <Icon name="replay" size={30} color="secondary" />
        <AppText variant="metadataStrong" color="secondary">
          {t('repeat')}
        </AppText>
      </Touchable>
      {isTextOpen && (
        <ModalSheet title={name} onClose={() => setIsTextOpen(false)}>
          <PlaceImage place={place} style={styles.photo} />
          <AppText>{description || t('noDescription')}</AppText>
          {[place.photoCredit, place.textCredit].filter(Boolean).map((credit) => (
            <AppText key={credit} variant="caption" color="textSecondary">
              {credit}
            </AppText>
          ))}
        </ModalSheet>
      )}
    </View>
  );
});

function ClipProgress(): ReactElement | null {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const narration = useVisibleStore(useNarrationPlayer().store, (state) => state.current);
  if (narration?.purpose !== 'clip' || !narration.durationS) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar
        fraction={narration.positionS / narration.durationS}
        label={t('clip.progress')}
        height={4}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceVariant,
    borderRadius: radii.tourButton,
  },
  playingCard: { backgroundColor: colors.secondaryContainer },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  besideButton: { paddingRight: 0 },
  fill: { flex: 1 },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  progress: { marginTop: 6 },
  repeatButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: heights.tourButton,
    paddingHorizontal: spacing.md,
  },
  photo: { height: 180, borderRadius: radii.card },
}));
