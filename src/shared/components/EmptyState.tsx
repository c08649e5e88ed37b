import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { IconName } from '../design/icons';
import { spacing } from '../design/tokens';
import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  /** An image from `artwork`, or an icon name. */
  illustration: number | IconName;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Fills the remaining space and scrolls when it does not fit. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const imageHeight = Math.min(200, useWindowDimensions().height / 4.2);
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {typeof illustration === 'string' ? (
        <IconTile icon={illustration} tone="primary" size={88} />
      ) : (
        <Image source={illustration} style={{ width: imageHeight * 1.2, height: imageHeight }} />
      )}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <AppButton {...action} style={styles.action} />}
      {secondaryAction && <AppButton {...secondaryAction} tone="link" size="small" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.md },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
