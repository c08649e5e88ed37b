import type { ComponentRef, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton, SearchField } from '@/shared/components';
import { heights } from '@/shared/design/tokens';

interface MapSearchFieldProps {
  ref: Ref<ComponentRef<typeof TextInput>>;
  text: string;
  isOpen: boolean;
  onChangeText: (text: string) => void;
  onOpen: () => void;
  onClose: () => void;
}

export function MapSearchField({
  ref,
  text,
  isOpen,
  onChangeText,
  onOpen,
  onClose,
}: MapSearchFieldProps): ReactElement {
  const { t } = useTranslation('map');
  const closeButton = <IconButton icon="arrow-left" label={t('search.close')} onPress={onClose} />;
  return (
    <SearchField
      ref={ref}
      value={text}
      placeholder={t('search.placeholder')}
      clearLabel={t('search.clear')}
      leading={isOpen ? closeButton : undefined}
      isFloating={!isOpen}
      maxFontSizeMultiplier={1.4}
      onChange={onChangeText}
      onFocus={onOpen}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, height: heights.target },
});
