import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppText } from './AppText';

interface StickyBarProps {
  /** The screen's main action, which fills the remaining width. */
  action: Omit<AppButtonProps, 'style'>;
  /** One fact, shown before the action. */
  note?: string;
  /** Other content before the action. */
  children?: ReactNode;
}

export function StickyBar({ action, note, children }: StickyBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.xs;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {note !== undefined && (
        <AppText variant="metadata" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
      {children}
      <AppButton {...action} style={styles.action} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  note: { flex: 1 },
  action: { flex: 1 },
}));
