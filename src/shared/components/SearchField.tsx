import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createFloatingStyle, createThemedStyles, useThemeColors } from '../design/theme';
import { heights, radii, spacing, typography } from '../design/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxFontSizeMultiplier' | 'onFocus'
> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  value: string;
  placeholder: string;
  clearLabel: string;
  onChange: (value: string) => void;
  /** Replaces the search icon. */
  leading?: ReactElement;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  placeholder,
  clearLabel,
  onChange,
  leading,
  isFloating = false,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={[styles.field, isFloating ? styles.floatingField : styles.filledField, style]}>
      {leading ?? (
        <View style={styles.icon}>
          <Icon name="magnify" color={isFloating ? 'text' : 'textSecondary'} />
        </View>
      )}
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, !leading && styles.inputWithIcon]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={clearLabel}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  floatingField: createFloatingStyle(colors),
  filledField: { backgroundColor: colors.surfaceVariant },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: heights.target,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputWithIcon: { paddingLeft: 44 },
}));
