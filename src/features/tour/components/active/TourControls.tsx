import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useTourController } from '../../hooks/useTourController';
import { EndTourSheet } from './EndTourSheet';

interface TourControlsProps {
  isPaused: boolean;
  playedPlaceCount: number;
  /** Drops the icons of the second row, which does not fit a narrow screen with them. */
  isNarrow: boolean;
}

export const TourControls = memo(function TourControls({
  isPaused,
  playedPlaceCount,
  isNarrow,
}: TourControlsProps): ReactElement {
  const { t } = useTranslation('tour', { keyPrefix: 'controls' });
  const { pauseTour, resumeTour, skipAudio } = useTourController();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.xs;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  return (
    <View style={[styles.controls, { paddingBottom }]}>
      <AppButton
        size="tour"
        label={t(isPaused ? 'resume' : 'pause')}
        icon={isPaused ? 'play' : 'pause'}
        onPress={isPaused ? resumeTour : pauseTour}
      />
      <View style={styles.row}>
        <AppButton
          size="tour"
          tone="neutral"
          label={t('skipAudio')}
          icon={isNarrow ? undefined : 'skip-next'}
          onPress={skipAudio}
          style={styles.button}
        />
        <AppButton
          size="tour"
          tone="error"
          label={t('end')}
          icon={isNarrow ? undefined : 'stop'}
          onPress={() => setIsConfirmingEnd(true)}
          style={styles.button}
        />
      </View>
      {isConfirmingEnd && (
        <EndTourSheet
          playedPlaceCount={playedPlaceCount}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
