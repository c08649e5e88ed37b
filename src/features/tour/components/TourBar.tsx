import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/shared/components';
import { modeIcons } from '@/shared/design/icons';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, spacing } from '@/shared/design/tokens';
import { formatKilometres, formatTimer } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useActiveTour } from '../hooks/useActiveTour';
import { useElapsedS } from '../hooks/useElapsedS';
import type { ActiveTour } from '../types';
import { getTourTitle } from '../services/tourTitle';

/** Sits above the tab bar during a tour and leads back to it. */
export function TourBar(): ReactElement | null {
  const tour = useActiveTour();
  return tour && <ActiveTourBar tour={tour} />;
}

function ActiveTourBar({ tour: { plan, session, distanceM } }: { tour: ActiveTour }): ReactElement {
  const { t, i18n } = useTranslation('tour');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const figures = `${formatTimer(useElapsedS(session))} · ${formatKilometres(distanceM, useLanguage())}`;
  const isPaused = session.status !== 'running';
  const color = isPaused ? 'black' : 'white';
  return (
    <Touchable
      aria-label={t('backToTour')}
      onPress={() => navigation.navigate('ActiveTour')}
      style={[styles.bar, isPaused && styles.pausedBar]}
    >
      <Icon name={isPaused ? 'pause-circle' : modeIcons[session.mode]} color={color} />
      <View style={styles.text}>
        <AppText variant="label" color={color} numberOfLines={1}>
          {isPaused ? t('status.paused') : getTourTitle(plan, i18n)}
        </AppText>
        <AppText variant="metadata" color={color} style={styles.figures}>
          {figures}
        </AppText>
      </View>
      <Icon name="chevron-up" color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.button,
    backgroundColor: colors.brand,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pausedBar: { backgroundColor: colors.accent },
  text: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
}));
