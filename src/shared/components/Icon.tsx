import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { IconName } from '../design/icons';
import { useThemeColors } from '../design/theme';
import type { ColorName } from '../design/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessible label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useThemeColors()[color]} />
  );
}
