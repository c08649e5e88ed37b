import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '../design/icons';
import { createFloatingStyle, createThemedStyles } from '../design/theme';
import { heights, radii, type ColorName } from '../design/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is the square control over a map; `neutral` and `secondary` are tinted circles. */
  variant?: 'plain' | 'floating' | 'neutral' | 'secondary';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'secondary' ? 'secondary' : 'text',
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: heights.target,
    height: heights.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  floating: { ...createFloatingStyle(colors), borderRadius: radii.field },
  neutral: { backgroundColor: colors.surfaceVariant },
  secondary: { backgroundColor: colors.secondaryContainer },
  disabled: { opacity: 0.4 },
}));
