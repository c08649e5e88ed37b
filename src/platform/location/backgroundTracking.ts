import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import {
  Location,
  LocationProfile,
  LocationUpdatesHandle,
  type Position,
} from 'expo-location/next';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { convertLocation, convertPosition, GEOID_HEIGHT_M } from './locationFixes';
import type { TrackingListener, TrackingOptions } from './LocationProvider';

// Android uses expo-location/next. The root API delivers each fix there as a scheduled job, and
// Android 16 stops scheduling jobs once a daily quota is used.

const TASK_NAME = 'tour-location';

type TaskData = { locations: LocationObject[] } | Position | object | null;

export function defineLocationTask(listener: TrackingListener): void {
  defineTask<TaskData>(TASK_NAME, async ({ data }) => {
    // A transient error arrives without fixes, and updates continue after it.
    if (!data) return;
    if ('coordinates' in data) await listener(convertPosition(data, GEOID_HEIGHT_M));
    else if ('locations' in data) {
      await listener(
        data.locations.flatMap((location) => convertLocation(location, GEOID_HEIGHT_M)),
      );
    }
  });
}

export async function startBackgroundTracking({
  notificationTitle,
  notificationBody,
}: TrackingOptions): Promise<void> {
  if (Platform.OS === 'android') {
    // The foreground service is also what permits audio playback in the background.
    await Location.ensureBackgroundSessionStarted({
      notificationTitle,
      notificationBody,
      stopOnTaskRemoved: false,
    });
    // This profile delivers a fix each second. FITNESS withholds fixes for two minutes.
    await new LocationUpdatesHandle(TASK_NAME)
      .withProfile(LocationProfile.AUTOMOTIVE_NAVIGATION)
      .start();
    return;
  }
  await startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Accuracy.Highest,
    distanceInterval: 0,
    activityType: ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
}

export async function stopBackgroundTracking(): Promise<void> {
  if (Platform.OS === 'android') {
    await Promise.all([
      new LocationUpdatesHandle(TASK_NAME).stop(),
      Location.stopBackgroundSession(),
    ]);
  } else if (await hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await stopLocationUpdatesAsync(TASK_NAME);
  }
}
