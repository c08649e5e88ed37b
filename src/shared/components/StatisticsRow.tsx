import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

interface StatisticsRowProps {
  statistics: { label: string; value: string; unit?: string }[];
  /** White text, for the blue statistics band. */
  isOnBand?: boolean;
}

export function StatisticsRow({ statistics, isOnBand = false }: StatisticsRowProps): ReactElement {
  const styles = useStyles();
  const valueColor = isOnBand ? 'white' : 'text';
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.dividedCell, isOnBand && styles.bandCell]}
        >
          <AppText variant={isOnBand ? 'headline' : 'title'} color={valueColor}>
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
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, borderColor: colors.divider },
  dividedCell: { borderLeftWidth: 1, paddingLeft: spacing.md },
  bandCell: { borderColor: `${colors.white}59` },
}));
