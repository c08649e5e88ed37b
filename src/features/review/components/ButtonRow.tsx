import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/shared/design/tokens';

const MIN_BUTTON_WIDTH = 140;

/** Buttons of equal width, stacked on a narrow screen or with a large font. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, { flexBasis }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
