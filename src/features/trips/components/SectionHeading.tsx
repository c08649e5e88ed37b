import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, style }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="metadata" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
