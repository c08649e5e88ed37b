import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

const UNIT_VARIANTS = {
  liveDistance: 'display',
  liveFigure: 'title',
  liveCompact: 'label',
} as const;

export type LiveNumberVariant = keyof typeof UNIT_VARIANTS;

interface LiveNumberProps {
  value: string;
  unit?: string;
  variant: LiveNumberVariant;
}

/** Already larger than body text at a 200% font scale, so it keeps its size and stays on one line. */
export function LiveNumber({ value, unit, variant }: LiveNumberProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} allowFontScaling={false}>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant={UNIT_VARIANTS[variant]} color="textSecondary" allowFontScaling={false}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
