import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { spacing } from '@/shared/design/tokens';

interface ListMessageProps {
  icon: IconName;
  title: string;
  message: string;
  trailing?: ReactNode;
}

/** An empty state as tall as one row, so that it shows in a collapsed sheet and above a keyboard. */
export function ListMessage({ icon, title, message, trailing }: ListMessageProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="primary" />
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="metadata" color="textSecondary">
          {message}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
