import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radii } from '../design/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  height?: number;
}

export function ProgressBar({ fraction, label, height = 8 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { height, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: `${colors.outline}40`, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { backgroundColor: colors.secondary, borderRadius: radii.pill },
}));
