import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../design/icons';
import { spacing, type Tone } from '../design/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface MessageRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Screen readers announce a change of the text. */
  isLiveRegion?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function MessageRow({
  icon,
  tone,
  title,
  detail,
  isLiveRegion = false,
  style,
  children,
}: MessageRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <IconTile icon={icon} tone={tone} />
      <View accessible aria-live={isLiveRegion ? 'polite' : undefined} style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="metadata" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
