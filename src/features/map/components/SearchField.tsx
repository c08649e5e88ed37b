import type { ComponentRef, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, IconButton } from '@/shared/components';
import { createFloatingStyle, createThemedStyles, useThemeColors } from '@/shared/design/theme';
import { heights, radii, spacing, typography } from '@/shared/design/tokens';

interface SearchFieldProps {
  ref: Ref<ComponentRef<typeof TextInput>>;
  text: string;
  isOpen: boolean;
  onChangeText: (text: string) => void;
  onOpen: () => void;
  onClose: () => void;
}

export function SearchField({
  ref,
  text,
  isOpen,
  onChangeText,
  onOpen,
  onClose,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={[styles.field, isOpen ? styles.openField : styles.floatingField]}>
      {isOpen ? (
        <IconButton icon="arrow-left" label={t('search.close')} onPress={onClose} />
      ) : (
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      )}
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        value={text}
        onChangeText={onChangeText}
        onFocus={onOpen}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={[styles.input, !isOpen && styles.closedInput]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: heights.target,
    borderRadius: radii.field,
  },
  floatingField: createFloatingStyle(colors),
  openField: { backgroundColor: colors.surfaceVariant },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    height: heights.target,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  closedInput: { paddingLeft: 44 },
}));
