import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatTimer, toKilometreQuantity } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useElapsedS } from '../../hooks/useElapsedS';
import type { TourSession } from '../../types';
import { LiveNumber, type LiveNumberVariant } from './LiveNumber';

interface TourFiguresProps {
  session: TourSession;
  distanceM: number;
  isCompact: boolean;
}

// The most digits and separators that fit side by side in the larger type.
const MAX_LARGE_CHARACTER_COUNT = 10;

export function TourFigures({ session, distanceM, isCompact }: TourFiguresProps): ReactElement {
  const { t } = useTranslation('tour');
  const elapsedText = formatTimer(useElapsedS(session));
  const distance = toKilometreQuantity(distanceM, useLanguage());
  const characterCount = elapsedText.length + distance.value.length;
  const variant: LiveNumberVariant =
    isCompact || characterCount > MAX_LARGE_CHARACTER_COUNT ? 'liveCompact' : 'liveFigure';
  return (
    <View style={styles.row}>
      <View accessible style={styles.figure}>
        <AppText variant="label" color="textSecondary">
          {t('elapsed')}
        </AppText>
        <LiveNumber value={elapsedText} variant={variant} />
      </View>
      <View accessible style={styles.figure}>
        <AppText variant="label" color="textSecondary">
          {t('travelled')}
        </AppText>
        <LiveNumber {...distance} variant={variant} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  figure: { flexGrow: 1 },
});
