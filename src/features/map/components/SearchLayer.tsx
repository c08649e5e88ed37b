import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings, useUpdateSettings } from '@/features/settings/ui';
import type { Place } from '@/shared/api';
import { ModeToggle } from '@/shared/components';
import { useThemeColors } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { MapSearchField } from './MapSearchField';
import { SearchResults } from './SearchResults';

interface SearchLayerProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onPlacePress: (place: Place) => void;
}

/** The search field and mode toggle. While the search is open, its results cover the screen. */
export function SearchLayer({
  isOpen,
  onOpenChange,
  onPlacePress,
}: SearchLayerProps): ReactElement {
  const backgroundColor = useThemeColors().surface;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const mode = useSettings((settings) => settings.defaultMode);
  const updateSettings = useUpdateSettings();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  useAndroidBack(isOpen, closeSearch);

  function closeSearch(): void {
    inputRef.current?.blur();
    setText('');
    onOpenChange(false);
  }

  function handlePlacePress(place: Place): void {
    closeSearch();
    onPlacePress(place);
  }

  return (
    <View style={[styles.layer, { paddingTop }, isOpen && { bottom: 0, backgroundColor }]}>
      <View style={styles.row}>
        <MapSearchField
          ref={inputRef}
          text={text}
          isOpen={isOpen}
          onChangeText={setText}
          onOpen={() => onOpenChange(true)}
          onClose={closeSearch}
        />
        {!isOpen && (
          <ModeToggle
            isFloating
            value={mode}
            onChange={(defaultMode) => updateSettings({ defaultMode })}
          />
        )}
      </View>
      {isOpen && <SearchResults text={text} onPlacePress={handlePlacePress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
