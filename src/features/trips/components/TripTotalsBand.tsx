import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, StatisticsRow } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { formatNumber, toDurationQuantity, toKilometreQuantity } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { calculateTotals } from '../services/tripSummary';
import type { LocalTrip } from '../types';

export function TripTotalsBand({ trips }: { trips: LocalTrip[] }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const language = useLanguage();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const { distanceM, durationS, playedPlaceCount } = calculateTotals(trips);
  return (
    <View style={[styles.band, { paddingTop }]}>
      {isFocused && <StatusBar style="light" />}
      <AppText role="heading" variant="headline" color="white">
        {t('common:tabs.Trips')}
      </AppText>
      <StatisticsRow
        isOnBand
        statistics={[
          { label: t('statistics.distance'), ...toKilometreQuantity(distanceM, language) },
          { label: t('statistics.time'), ...toDurationQuantity(durationS) },
          { label: t('statistics.playedCount'), value: formatNumber(playedPlaceCount, language) },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: {
    gap: spacing.lg,
    backgroundColor: colors.statisticsBand,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
}));
