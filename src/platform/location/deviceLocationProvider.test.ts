import {
  Accuracy,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { Location, LocationUpdatesHandle } from 'expo-location/next';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { flushPromises } from '../../../dev/standIns/simulatedClock';
import { createDeviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-location/next', () => ({
  Location: { ensureBackgroundSessionStarted: jest.fn(), stopBackgroundSession: jest.fn() },
  LocationProfile: { AUTOMOTIVE_NAVIGATION: 'automotiveNavigation' },
  LocationUpdatesHandle: jest.fn(),
}));

const OPTIONS = {
  isBackgroundAllowed: true,
  notificationTitle: 'Tour',
  notificationBody: 'Recording',
};
const COORDINATES = { latitude: 50.06, longitude: 19.94 };
const isAndroid = Platform.OS === 'android';
const handle = { withProfile: jest.fn().mockReturnThis(), start: jest.fn(), stop: jest.fn() };
const subscription = { remove: jest.fn() };
const startUpdates = isAndroid ? handle.start : startLocationUpdatesAsync;
const stopFunctions = isAndroid
  ? [handle.stop, Location.stopBackgroundSession]
  : [stopLocationUpdatesAsync];
const listener = jest.fn();
let provider;

function runTask({ accuracy = 8, altitude = 250, verticalAccuracy = 5 } = {}) {
  const coords = { ...COORDINATES, accuracy, altitude, altitudeAccuracy: verticalAccuracy };
  const data = isAndroid
    ? {
        coordinates: COORDINATES,
        timestamp: 1000,
        horizontalAccuracy: accuracy,
        altitude,
        verticalAccuracy,
      }
    : { locations: [{ coords, timestamp: 1000.2 }] };
  return defineTask.mock.lastCall[1]({ data });
}

beforeEach(() => {
  jest.clearAllMocks();
  LocationUpdatesHandle.mockReturnValue(handle);
  watchPositionAsync.mockResolvedValue(subscription);
  provider = createDeviceLocationProvider();
  provider.setTrackingListener(listener);
});

describe('the background task', () => {
  it("converts the platform's payload, with elevation above sea level", async () => {
    await runTask();
    expect(listener).toHaveBeenCalledWith([
      { lat: 50.06, lon: 19.94, timeMs: 1000, accuracyM: 8, elevationM: 215 },
    ]);
  });

  it.each([null, 0, -1])('drops a fix with accuracy=%p', async (accuracy) => {
    await runTask({ accuracy });
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([{ altitude: null }, { altitude: 0 }, { verticalAccuracy: -1 }])(
    'reports no elevation for %j',
    async (fields) => {
      await runTask(fields);
      expect(listener).toHaveBeenCalledWith([expect.objectContaining({ elevationM: null })]);
    },
  );

  it('ignores an error that arrives without fixes', async () => {
    await defineTask.mock.lastCall[1]({ data: null, error: { code: 0 } });
    expect(listener).not.toHaveBeenCalled();
  });

  it('stays pending until the app has handled the fix', async () => {
    const completions = [];
    listener.mockImplementationOnce(() => flushPromises().then(() => completions.push('app')));
    await runTask().then(() => completions.push('task'));
    expect(completions).toEqual(['app', 'task']);
  });
});

describe('tracking', () => {
  if (isAndroid) {
    it('starts a foreground service that survives a swipe, and unbatched updates', async () => {
      await provider.startTracking(OPTIONS);
      expect(Location.ensureBackgroundSessionStarted).toHaveBeenCalledWith({
        notificationTitle: 'Tour',
        notificationBody: 'Recording',
        stopOnTaskRemoved: false,
      });
      expect(handle.withProfile).toHaveBeenCalledWith('automotiveNavigation');
      expect(startUpdates).toHaveBeenCalled();
    });
  } else {
    it('starts precise updates that never pause by themselves', async () => {
      await provider.startTracking(OPTIONS);
      expect(startUpdates.mock.lastCall[1]).toMatchObject({
        accuracy: Accuracy.Highest,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
      });
    });
  }

  it('removes a registration left by an earlier process', async () => {
    await provider.stopTracking();
    stopFunctions.forEach((stopFunction) => expect(stopFunction).toHaveBeenCalled());
  });

  it('stops everything after a failed start', async () => {
    startUpdates.mockRejectedValueOnce(new Error('Permission revoked'));
    await expect(provider.startTracking(OPTIONS)).rejects.toThrow('Permission revoked');
    stopFunctions.forEach((stopFunction) => expect(stopFunction).toHaveBeenCalled());
  });

  it('uses a foreground watcher without background permission', async () => {
    await provider.startTracking({ ...OPTIONS, isBackgroundAllowed: false });
    watchPositionAsync.mock.lastCall[1]({ coords: { ...COORDINATES, accuracy: 8 }, timestamp: 1 });
    expect(listener).toHaveBeenCalledTimes(1);
    expect(startUpdates).not.toHaveBeenCalled();
  });

  it('removes a watcher whose start overlaps the stop', async () => {
    await Promise.all([
      provider.startTracking({ ...OPTIONS, isBackgroundAllowed: false }),
      provider.stopTracking(),
    ]);
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

it('removes a position watcher that is unsubscribed before it has started', async () => {
  const unsubscribe = provider.watchPosition(jest.fn());
  unsubscribe();
  await flushPromises();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
