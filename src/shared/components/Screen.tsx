import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../design/theme';
import { spacing } from '../design/tokens';

interface ScreenProps {
  children: ReactNode;
  /** `surface` for forms and details, `background` behind cards. */
  color?: 'surface' | 'background';
}

/** A screen's root. It keeps its content, including a sticky bar, above the keyboard. */
export function Screen({ children, color = 'surface' }: ScreenProps): ReactElement {
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: useThemeColors()[color] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the standard margins and gaps, clear of the home indicator. */
export function ScreenContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
});
