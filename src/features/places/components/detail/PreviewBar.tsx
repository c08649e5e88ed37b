import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localizePlace } from '@/features/narration';
import { usePlacePreview } from '@/features/narration/ui';
import type { Place } from '@/shared/api';
import { AppText, Banner, ProgressBar, StickyBar } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatTimer } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';

export function PreviewBar({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('places');
  const { audioDurationS } = localizePlace(place, useLanguage());
  const { isPlaying, positionS, durationS, progress, hasFailed, togglePreview } =
    usePlacePreview(place);

  function getLengthText(): string {
    if (durationS !== null)
      return `${formatTimer(positionS)} / ${formatTimer(audioDurationS ?? durationS)}`;
    return audioDurationS === null ? t('preview.speechTitle') : formatTimer(audioDurationS);
  }

  return (
    <>
      {hasFailed && <Banner tone="error" message={t('preview.failed')} style={styles.failure} />}
      <StickyBar
        action={{
          label: t(isPlaying ? 'preview.stop' : 'preview.play'),
          icon: isPlaying ? 'stop' : 'play',
          onPress: togglePreview,
        }}
      >
        <View style={styles.summary}>
          <AppText
            variant={audioDurationS === null ? 'label' : 'section'}
            maxFontSizeMultiplier={1.3}
            style={styles.length}
          >
            {getLengthText()}
          </AppText>
          {progress === null ? (
            <AppText variant="metadata" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t(audioDurationS === null ? 'preview.speechCaption' : 'preview.audioCaption')}
            </AppText>
          ) : (
            <View style={styles.progress}>
              <ProgressBar fraction={progress} label={t('preview.progress')} height={6} />
            </View>
          )}
        </View>
      </StickyBar>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  summary: { width: '36%' },
  length: { fontVariant: ['tabular-nums'] },
  progress: { paddingVertical: 7 },
});
