import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MapScreen } from '@/features/map/ui';
import { useDownloadedRouteIds } from '@/features/offline/ui';
import { RoutesScreen } from '@/features/routes/ui';
import { TourBar, TourOverlay } from '@/features/tour/ui';
import { GuestTripsPrompt, TripsScreen } from '@/features/trips/ui';
import type { TabParamList } from '@/shared/navigation/screenParams';
import { SettingsTab } from './SettingsTab';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function RoutesTab(): ReactElement {
  return <RoutesScreen downloadedRouteIds={new Set(useDownloadedRouteIds())} />;
}

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return (
    <>
      <TourBar />
      <TabBar {...tabBarProps} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Routes" component={RoutesTab} />
        <Tab.Screen name="Trips" component={TripsScreen} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
      <TourOverlay />
      <GuestTripsPrompt />
    </>
  );
}
