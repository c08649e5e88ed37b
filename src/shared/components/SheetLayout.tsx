import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../design/theme';
import { durationsMs, radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Hide the button only where the content has its own way to cancel. */
  hasCloseButton?: boolean;
  /** A `StickyBar` below the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 120;

/** A bottom sheet over a scrim. It fills its parent: a modal or a transparent screen. */
export function SheetLayout({
  title,
  subtitle,
  onClose,
  children,
  hasCloseButton = true,
  footer,
}: SheetLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: durationsMs.sheet,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <View style={styles.heading}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText color="textSecondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {hasCloseButton && (
            <IconButton
              icon="close"
              variant="neutral"
              label={t('actions.close')}
              onPress={onClose}
            />
          )}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
        {footer}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim, overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.floatingBorder}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  heading: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
