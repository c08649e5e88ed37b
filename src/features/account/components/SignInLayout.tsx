import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';

/** The illustration takes the height that the form leaves, so it gives way to the keyboard. */
export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StatusBar style="dark" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.illustration, { minHeight: insets.top + 3 * radii.sheet }]}>
          <Image source={artwork.signIn} style={StyleSheet.absoluteFill} />
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, marginBottom: -radii.sheet },
  panel: {
    gap: spacing.md,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    padding: spacing.xxl,
  },
}));
