import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/shared/components';
import { modeIcons } from '@/shared/design/icons';
import { createFloatingStyle, createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import type { ActiveTour } from '../../types';
import { getTourTitle } from '../../services/tourTitle';

export const TourStatusLabel = memo(function TourStatusLabel({
  plan,
  session,
}: Pick<ActiveTour, 'plan' | 'session'>): ReactElement {
  const { t, i18n } = useTranslation('tour');
  const styles = useStyles();
  const isPaused = session.status !== 'running';
  const pauseText = t(session.pauseReason === 'auto' ? 'status.autoPaused' : 'status.paused');
  return (
    <View accessible aria-live="polite" style={[styles.label, isPaused && styles.pausedLabel]}>
      <Icon
        name={isPaused ? 'pause-circle' : modeIcons[session.mode]}
        color={isPaused ? 'black' : 'primary'}
      />
      <AppText
        variant="label"
        color={isPaused ? 'black' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {isPaused ? pauseText : getTourTitle(plan, i18n)}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  label: {
    ...createFloatingStyle(colors),
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: heights.target,
    borderRadius: radii.field,
    paddingLeft: 10,
    paddingRight: spacing.md,
  },
  pausedLabel: { flexGrow: 1, backgroundColor: colors.accent, borderColor: colors.accent },
  text: { flexShrink: 1 },
}));
