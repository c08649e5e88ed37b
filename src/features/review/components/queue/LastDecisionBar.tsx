import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/shared/components';
import { useThemeColors } from '@/shared/design/theme';
import { heights, spacing, tones } from '@/shared/design/tokens';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useReviewState } from '../../hooks/useReviewService';

/** Confirms the last decision and offers to change it. A toast would cover the next card's buttons. */
export function LastDecisionBar(): ReactElement | null {
  const { t } = useTranslation('review');
  const colors = useThemeColors();
  const navigation = useRootNavigation();
  const place = useReviewState(({ placeById, lastReviewedPlaceId }) =>
    lastReviewedPlaceId === null ? undefined : placeById[lastReviewedPlaceId],
  );
  if (!place) return null;

  const isPublished = place.status === 'published';
  const { foreground, background } = isPublished ? tones.primary : tones.error;
  return (
    <Touchable
      onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      <Icon name={isPublished ? 'check' : 'close'} size={20} color={foreground} />
      <AppText variant="metadata" color={foreground} numberOfLines={1} style={styles.text}>
        {t(isPublished ? 'publish.done' : 'reject.done', { name: place.name })}
      </AppText>
      <AppText variant="metadataStrong" color={foreground}>
        {t('queue.changeDecision')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.target,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
