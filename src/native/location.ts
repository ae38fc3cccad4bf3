import { SECOND_MS } from '@landau/domain';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { translate } from '@/locales/translate';
import type { FixListener, LocationFix, LocationService, PermissionStatus } from '@/services/location-service';
import { createStoredValue, getDeviceKey, type KeyValueStorage } from '@/services/storage';

const TASK_NAME = 'landau-trip-location';

// Android requires both intervals to elapse and iOS ignores timeInterval, so shouldRecordPoint does the sampling.
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  // After a headless launch, Android destroys the JavaScript runtime 2 s after the last task.
  timeInterval: SECOND_MS,
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    speedMps: coords.speed,
    deviceTimeMs: timestamp,
  };
}

function getPermissionStatus({ granted, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function stopLocationTask(): Promise<void> {
  // Stopping a task that is not running throws.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/** Must be called at module scope of the entry point, because a headless launch renders nothing. */
export function defineLocationTask(onFixes: FixListener): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) throw new Error(`${TASK_NAME}: location error ${error.code}: ${error.message}`);
    await onFixes(data.locations.map(convertLocation));
  });
}

export function createLocationService(storage: KeyValueStorage): LocationService {
  // iOS shows its background prompt once, and expo-location forgets that at each launch.
  const wasPromptShown = createStoredValue(storage, getDeviceKey('background-location-prompt'), v.boolean());
  let subscription: Location.LocationSubscription | undefined;

  function removeSubscription(): void {
    subscription?.remove();
    subscription = undefined;
  }

  async function stopUpdates(): Promise<void> {
    removeSubscription();
    await stopLocationTask();
  }

  return {
    async getPermission() {
      const [foreground, background, isServiceEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      if (getPermissionStatus(foreground) === 'requestable') await wasPromptShown.remove();
      const canAskAgain = background.canAskAgain && !(await wasPromptShown.read());
      return {
        foreground: getPermissionStatus(foreground),
        background: getPermissionStatus({ ...background, canAskAgain }),
        isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
        isServiceEnabled,
      };
    },
    async requestPermission(scope) {
      if (scope === 'foreground') await Location.requestForegroundPermissionsAsync();
      else await Location.requestBackgroundPermissionsAsync();
      if (scope === 'background' && Platform.OS === 'ios') await wasPromptShown.write(true);
    },
    async startBackgroundUpdates() {
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...UPDATE_OPTIONS,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: translate('trip.sharing.notificationTitle'),
          notificationBody: translate('trip.sharing.notificationBody'),
          killServiceOnDestroy: false,
        },
      });
      removeSubscription();
    },
    // startLocationUpdatesAsync would keep tracking in the background, which the user has not permitted.
    async startForegroundUpdates(listener) {
      await stopUpdates();
      subscription = await Location.watchPositionAsync(
        // Closing Android's settings dialog is a return to the foreground, which would show the dialog again.
        { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
        (location) => listener([convertLocation(location)]).catch(console.error),
      );
    },
    stopUpdates,
  };
}
