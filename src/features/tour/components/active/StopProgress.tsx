import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import type { StopStatus } from '../../types';

interface StopProgressProps {
  stopStatuses: StopStatus[];
  nextStopIndex: number | null;
}

/** One segment for each stop. The heading above states the same for screen readers. */
export const StopProgress = memo(function StopProgress({
  stopStatuses,
  nextStopIndex,
}: StopProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, stopStatuses.length > 20 && styles.denseRow]}>
      {stopStatuses.map((status, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            status === 'played' && styles.played,
            index === nextStopIndex && styles.next,
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  denseRow: { gap: 1 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.divider },
  played: { backgroundColor: colors.secondary },
  next: { backgroundColor: colors.surface, borderColor: colors.primary, borderWidth: 2 },
}));
