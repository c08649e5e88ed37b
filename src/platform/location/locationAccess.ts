import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type PermissionResponse,
} from 'expo-location';
import { Location } from 'expo-location/next';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationPermission, PermissionStatus } from './LocationProvider';

/** Android reports `denied` after one refusal, although it still shows the prompt again. */
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, notifications, isServiceEnabled] = await Promise.all([
    getForegroundPermissionsAsync(),
    getBackgroundPermissionsAsync(),
    Platform.OS === 'android' ? Location.getNotificationPermissions() : null,
    hasServicesEnabledAsync(),
  ]);
  const isApproximate =
    foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced';
  return {
    foreground: toPermissionStatus(foreground),
    background: toPermissionStatus(background),
    notifications: notifications ? toPermissionStatus(notifications) : 'granted',
    isPrecise: !(foreground.granted && isApproximate),
    isServiceEnabled,
  };
}

export async function requestPermission(permission: LocationPermission): Promise<void> {
  if (permission === 'foreground') await requestForegroundPermissionsAsync();
  else if (permission === 'background') await requestBackgroundPermissionsAsync();
  else if (Platform.OS === 'android') await Location.requestNotificationPermissions();
}

export async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'android' && !(await hasServicesEnabledAsync())) {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}
