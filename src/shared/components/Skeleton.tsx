import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = radii.field,
}: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { width, height, borderRadius }]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Presents its blocks to screen readers as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {children}
    </View>
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={56} height={56} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.divider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 10 },
}));
