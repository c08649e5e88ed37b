import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useHeroHeight } from './PlaceHero';

export function PlaceSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={useHeroHeight()} borderRadius={0} />
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="45%" height={14} />
      </View>
      <View style={styles.lines}>
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="60%" height={14} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.md, padding: spacing.lg } });
