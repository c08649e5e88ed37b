import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { spacing, type Tone } from '@/shared/design/tokens';

interface CheckRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function CheckRow({ icon, tone, title, detail, children }: CheckRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.text}>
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
