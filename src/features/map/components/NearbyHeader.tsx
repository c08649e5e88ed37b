import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';

interface NearbyHeaderProps {
  summary: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function NearbyHeader({ summary, isExpanded, onPress }: NearbyHeaderProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="section">{t('nearby.title')}</AppText>
          <AppText variant="metadata" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {summary}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.sm,
    minHeight: heights.target,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    backgroundColor: `${colors.outline}80`,
    borderRadius: radii.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
