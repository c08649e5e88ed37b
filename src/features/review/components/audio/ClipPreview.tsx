import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findPlaceVersion } from '@/features/narration';
import { usePlacePreview } from '@/features/narration/ui';
import type { Language, Place } from '@/shared/api';
import { AppText, Banner, IconButton, ProgressBar } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatTimer } from '@/shared/i18n/format';

interface ClipPreviewProps {
  place: Place;
  language: Language;
  /** A button at the end of the row. */
  children?: ReactNode;
}

export function ClipPreview({ place, language, children }: ClipPreviewProps): ReactElement {
  const { t } = useTranslation(['review', 'places']);
  const { isPlaying, positionS, progress, hasFailed, togglePreview } = usePlacePreview(
    place,
    language,
  );
  const durationS = findPlaceVersion(place, language)?.audioDurationS ?? 0;
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          variant="secondary"
          label={t(isPlaying ? 'places:preview.stop' : 'audio.play')}
          onPress={togglePreview}
        />
        <View style={styles.progress}>
          <ProgressBar fraction={progress ?? 0} label={t('places:preview.progress')} />
        </View>
        <AppText variant="metadataStrong" color="textSecondary" style={styles.time}>
          {formatTimer(isPlaying ? positionS : durationS)}
        </AppText>
        {children}
      </View>
      {hasFailed && <Banner tone="error" message={t('places:preview.failed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
