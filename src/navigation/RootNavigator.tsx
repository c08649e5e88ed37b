import {
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, Ref } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen, DeleteAccountScreen, SignInScreen } from '@/features/account/ui';
import { FeedbackScreen } from '@/features/feedback/ui';
import { DownloadButton, DownloadsScreen } from '@/features/offline/ui';
import { AddPlaceScreen, MyPlacesScreen, PlaceDetailScreen } from '@/features/places/ui';
import { FeedbackInboxScreen, PlaceEditorScreen, ReviewQueueScreen } from '@/features/review/ui';
import {
  RouteDetailScreen,
  RouteEditorScreen,
  RouteImportScreen,
  SharedRouteScreen,
} from '@/features/routes/ui';
import { AboutScreen, useSettings } from '@/features/settings/ui';
import { SyncQueueScreen } from '@/features/sync/ui';
import { ActiveTourScreen, TourPreparationScreen } from '@/features/tour/ui';
import { TripDetailScreen } from '@/features/trips/ui';
import { useThemeName } from '@/shared/design/theme';
import type { RootStackParamList } from '@/shared/navigation/screenParams';
import { navigationThemes } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootNavigatorProps {
  linking?: LinkingOptions<RootStackParamList>;
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
}

export function RootNavigator(containerProps: RootNavigatorProps): ReactElement {
  const theme = navigationThemes[useThemeName()];
  const isOnboardingComplete = useSettings((settings) => settings.isOnboardingComplete);
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer {...containerProps} theme={theme}>
      <Stack.Navigator
        initialRouteName={isOnboardingComplete ? 'Tabs' : 'SignIn'}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
        <Stack.Screen name="MyPlaces" component={MyPlacesScreen} />
        <Stack.Screen name="RouteDetail">
          {(props) => <RouteDetailScreen {...props} DownloadButton={DownloadButton} />}
        </Stack.Screen>
        <Stack.Screen name="SharedRoute">
          {(props) => <SharedRouteScreen {...props} DownloadButton={DownloadButton} />}
        </Stack.Screen>
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
        <Stack.Screen name="FeedbackInbox" component={FeedbackInboxScreen} />
        {/* Not native modals, which on iOS would cover toasts. */}
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
          <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
          <Stack.Screen name="RouteImport" component={RouteImportScreen} />
          <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen
            name="ActiveTour"
            component={ActiveTourScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Group>
        <Stack.Screen
          name="TourPreparation"
          component={TourPreparationScreen}
          options={{ presentation: 'containedTransparentModal', animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
