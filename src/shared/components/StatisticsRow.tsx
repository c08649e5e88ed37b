import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

interface StatisticsRowProps {
  statistics: { label: string; value: string; unit?: string }[];
  /** White text, for the blue statistics band. */
  isOnBand?: boolean;
}

const MIN_LARGE_VALUE_WIDTH = 375;

export function StatisticsRow({ statistics, isOnBand = false }: StatisticsRowProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isLarge = isOnBand && width / fontScale >= MIN_LARGE_VALUE_WIDTH;
  const valueColor = isOnBand ? 'white' : 'text';
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.dividedCell, isOnBand && styles.bandCell]}
        >
          <AppText variant={isLarge ? 'headline' : 'title'} color={valueColor}>
            {value}
            {unit !== undefined && (
              <AppText variant="metadataStrong" color={valueColor}>
                {' '}
                {unit}
              </AppText>
            )}
          </AppText>
          <AppText variant="metadata" color={isOnBand ? 'white' : 'textSecondary'}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, borderColor: colors.divider },
  dividedCell: { borderLeftWidth: 1, paddingLeft: spacing.md },
  bandCell: { borderColor: `${colors.white}59` },
}));
