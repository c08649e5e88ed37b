import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { durationsMs, heights, spacing } from '@/shared/design/tokens';

const TABS = ['curated', 'own'] as const;

export type RouteTab = (typeof TABS)[number];

interface RouteTabsProps {
  value: RouteTab;
  onChange: (tab: RouteTab) => void;
}

export function RouteTabs({ value, onChange }: RouteTabsProps): ReactElement {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const underlineStyle = useAnimatedStyle(() => ({
    left: withTiming(value === 'curated' ? '0%' : '50%', {
      duration: durationsMs.tabUnderline,
      easing: Easing.out(Easing.cubic),
    }),
  }));
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={styles.tab}
        >
          <AppText variant="label" color={tab === value ? 'primary' : 'textSecondary'} isCentered>
            {t(`list.${tab}`)}
          </AppText>
        </Touchable>
      ))}
      <Animated.View style={[styles.underline, underlineStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', marginHorizontal: spacing.lg },
  tab: { flex: 1, minHeight: heights.target, justifyContent: 'center' },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: '50%',
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
