import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useThemeColors } from '../design/theme';
import { typography, type ColorName, type TextVariant } from '../design/tokens';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

// Body text may double with the system's font scale; larger text grows by the same amount in points.
const MAX_FONT_GROWTH = 16;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  const font = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={1 + MAX_FONT_GROWTH / font.fontSize}
      {...textProps}
      style={[font, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
