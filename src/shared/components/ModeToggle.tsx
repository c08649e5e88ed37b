import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { zTravelMode, type TravelMode } from '../api';
import { modeIcons } from '../design/icons';
import { createFloatingStyle, createThemedStyles } from '../design/theme';
import { heights, radii, spacing } from '../design/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ModeToggleProps {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
  isFloating?: boolean;
}

export function ModeToggle({ value, onChange, isFloating = false }: ModeToggleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('travelMode')}
      style={[styles.group, isFloating ? styles.floating : styles.inline]}
    >
      {zTravelMode.options.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-label={t(`modes.${mode}`)}
          aria-checked={mode === value}
          hitSlop={spacing.xs}
          onPress={() => onChange(mode)}
          style={[styles.option, mode === value && styles.selectedOption]}
        >
          <Icon name={modeIcons[mode]} color={mode === value ? 'onPrimary' : 'textSecondary'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, borderRadius: radii.field },
  floating: { ...createFloatingStyle(colors), height: heights.target, paddingHorizontal: 3 },
  inline: {
    backgroundColor: colors.surfaceVariant,
    height: heights.button,
    paddingHorizontal: spacing.sm,
  },
  option: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
