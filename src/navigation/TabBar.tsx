import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncItems } from '@/features/sync/ui';
import { AppText, Icon, Touchable } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import type { TabParamList } from '@/shared/navigation/screenParams';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Map: { selected: 'map', unselected: 'map-outline' },
  Routes: { selected: 'map-marker-path', unselected: 'map-marker-path' },
  Trips: { selected: 'flag-variant', unselected: 'flag-variant-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation(['common', 'sync']);
  const styles = useStyles();
  const hasFailedSyncItem = useSyncItems().some(({ status }) => status === 'failed');

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryStrong' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
              {name === 'Settings' && hasFailedSyncItem && (
                <View role="img" aria-label={t('sync:status.failed')} style={styles.attentionDot} />
              )}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingHorizontal: spacing.sm,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 7, paddingBottom: spacing.xs },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  attentionDot: {
    position: 'absolute',
    top: 2,
    right: 12,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.error,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
