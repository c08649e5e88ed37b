import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MessageRow } from '@/shared/components';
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
    <MessageRow
      isLiveRegion
      icon={icon}
      tone="primary"
      title={title}
      detail={message}
      style={styles.row}
    >
      {trailing}
    </MessageRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 76, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
