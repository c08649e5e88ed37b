import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, SkeletonBlock, SkeletonGroup } from '@/shared/components';
import { heights, spacing } from '@/shared/design/tokens';

const CARD_INDICES = [0, 1, 2];

function TextSkeleton(): ReactElement {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width="85%" height={16} />
      <SkeletonBlock width="55%" height={12} />
    </View>
  );
}

export function QueueSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {CARD_INDICES.map((index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={56} height={56} />
            <TextSkeleton />
          </View>
          {index === 0 && (
            <>
              <SkeletonBlock height={128} />
              <TextSkeleton />
              <SkeletonBlock height={heights.button} />
            </>
          )}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function InboxSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {CARD_INDICES.map((index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock height={16} />
          <TextSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.list, styles.form]}>
      <SkeletonBlock height={184} />
      <SkeletonBlock height={heights.button} />
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock height={heights.button} />
      <SkeletonBlock height={104} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  form: { gap: spacing.lg, paddingTop: 0 },
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flexGrow: 1, gap: 10 },
});
