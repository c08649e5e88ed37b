import { getForegroundPermissionsAsync } from 'expo-location';
import { Location } from 'expo-location/next';
import { Linking, Platform } from 'react-native';
import { getAccess, openSystemSettings, requestPermission } from './locationAccess';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => false,
}));
jest.mock('expo-location/next', () => ({
  Location: {
    getNotificationPermissions: async () => ({ granted: false, canAskAgain: false }),
    requestNotificationPermissions: jest.fn(),
  },
}));

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('converts response=%j to %s', async (response, expectedStatus) => {
  getForegroundPermissionsAsync.mockResolvedValueOnce(response);
  expect((await getAccess()).foreground).toBe(expectedStatus);
});

it('detects an approximate grant', async () => {
  const accuracy = Platform.select({ ios: 'reduced', android: 'coarse' });
  getForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: true,
    [Platform.OS]: { accuracy },
  });
  expect(await getAccess()).toMatchObject({ foreground: 'granted', isPrecise: false });
});

it('detects that location is switched off', async () => {
  expect((await getAccess()).isServiceEnabled).toBe(false);
});

it('uses notification permission on Android only', async () => {
  await requestPermission('notifications');
  expect(Location.requestNotificationPermissions).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
  expect((await getAccess()).notifications).toBe(
    Platform.select({ ios: 'granted', android: 'denied' }),
  );
});

it("opens Android's location switch or the app's iOS settings while location is off", async () => {
  await openSystemSettings();
  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});
