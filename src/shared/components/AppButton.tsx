import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '../design/icons';
import { createFloatingStyle, useThemeColors } from '../design/theme';
import { heights, radii, spacing, tones } from '../design/tokens';
import { logRejection } from '../utils/errors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_TONES = {
  ...tones,
  floating: { foreground: 'primaryStrong', background: 'surface' },
  black: { foreground: 'white', background: 'black' },
  white: { foreground: 'black', background: 'white' },
  link: { foreground: 'secondary', background: 'transparent' },
} as const;

const BUTTON_SIZES = {
  small: { minHeight: heights.target, borderRadius: radii.field, variant: 'label', iconSize: 20 },
  regular: { minHeight: heights.button, borderRadius: radii.card, variant: 'label', iconSize: 22 },
  tour: {
    minHeight: heights.tourButton,
    borderRadius: radii.tourButton,
    variant: 'title',
    iconSize: 28,
  },
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface AppButtonProps extends ButtonAction {
  tone?: keyof typeof BUTTON_TONES;
  /** A `tour` button also gives haptic feedback. */
  size?: keyof typeof BUTTON_SIZES;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  icon,
  tone = 'filled',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const colors = useThemeColors();
  const { minHeight, borderRadius, variant, iconSize } = BUTTON_SIZES[size];
  const foreground = isDisabled ? 'textSecondary' : BUTTON_TONES[tone].foreground;
  const background =
    isDisabled && tone !== 'link' ? 'surfaceVariant' : BUTTON_TONES[tone].background;

  function handlePress(): void {
    if (size === 'tour') logRejection('Haptic feedback', impactAsync(ImpactFeedbackStyle.Medium));
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        tone === 'floating' && createFloatingStyle(colors),
        { minHeight, borderRadius, backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText variant={variant} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
