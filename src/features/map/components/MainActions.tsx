import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTourActive } from '@/features/tour/ui';
import { AppButton } from '@/shared/components';
import { FLOATING_SHADOW } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function MainActions({ isLocationBlocked }: { isLocationBlocked: boolean }): ReactElement {
  const { t } = useTranslation(['common', 'map']);
  const navigation = useRootNavigation();
  const isTourActive = useIsTourActive();
  return (
    <View style={styles.row}>
      <AppButton
        label={t(isTourActive ? 'map:backToTour' : 'freeRide')}
        icon={isTourActive ? 'navigation' : 'play'}
        isDisabled={isLocationBlocked && !isTourActive}
        onPress={() =>
          isTourActive ? navigation.navigate('ActiveTour') : navigation.navigate('TourPreparation')
        }
        style={styles.tourButton}
      />
      <AppButton
        label={t('tabs.Routes')}
        icon="map-marker-path"
        tone="floating"
        onPress={() => navigation.navigate('Tabs', { screen: 'Routes' })}
        style={styles.routesButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  tourButton: { flexGrow: 2, flexShrink: 1, boxShadow: FLOATING_SHADOW },
  routesButton: { flexGrow: 1 },
});
