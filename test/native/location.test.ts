import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createLocationService, defineLocationTask } from '@/native/location';

import { createMemoryStorage } from '../support/fake-platform';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  const { LocationAccuracy, LocationActivityType } = jest.requireActual('expo-location');
  return {
    Accuracy: LocationAccuracy,
    ActivityType: LocationActivityType,
    getForegroundPermissionsAsync: jest.fn(),
    getBackgroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    requestBackgroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
  };
});

const NATIVE_LOCATION = { coords: { latitude: 51.47, longitude: -0.4543, accuracy: 8, speed: -1 }, timestamp: 1000.5 };
const EXPECTED_FIX = { lat: 51.47, lng: -0.4543, accuracyMeters: 8, speedMps: -1, deviceTimeMs: 1000.5 };

const subscription = { remove: jest.fn() };
const listener = jest.fn();
let storage;

beforeEach(() => {
  jest.clearAllMocks();
  storage = createMemoryStorage();
  listener.mockResolvedValue();
  Location.watchPositionAsync.mockResolvedValue(subscription);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

function defineTask() {
  defineLocationTask(listener);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { taskName, runTask };
}

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted', true],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'granted', false],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'granted', false],
  [{ granted: false, canAskAgain: true }, 'requestable', true],
  [{ granted: false, canAskAgain: false }, 'blocked', true],
])('getPermission reads %j as %s with isPrecise %s', async (response, foreground, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  const permission = await createLocationService(storage).getPermission();

  expect(permission).toEqual({ foreground, isPrecise, background: 'blocked', isServiceEnabled: true });
});

test.each([
  ['foreground', 1, 0],
  ['background', 0, 1],
])('requestPermission shows only the %s prompt', async (scope, foregroundCount, backgroundCount) => {
  await createLocationService(storage).requestPermission(scope);

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(foregroundCount);
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(backgroundCount);
});

describe('after the background prompt was refused, at the next launch', () => {
  beforeEach(async () => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await createLocationService(storage).requestPermission('background');
  });

  test('only Android can show the prompt again', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    const permission = await createLocationService(storage).getPermission();

    expect(permission.background).toBe(Platform.OS === 'ios' ? 'blocked' : 'requestable');
  });

  test('a reset of the permission makes the prompt available again', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    const permission = await createLocationService(storage).getPermission();

    expect(permission.background).toBe('requestable');
  });
});

test('background updates go to the defined task, unfiltered and never paused', async () => {
  await createLocationService(storage).startBackgroundUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    defineTask().taskName,
    expect.objectContaining({
      accuracy: 4,
      distanceInterval: 0,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({
        notificationTitle: 'Trip in progress',
        killServiceOnDestroy: false,
      }),
    }),
  );
});

test('the task passes its locations to the listener as fixes', async () => {
  await defineTask().runTask({ data: { locations: [NATIVE_LOCATION] }, error: null });

  expect(listener).toHaveBeenCalledWith([EXPECTED_FIX]);
});

test('the task rejects with the code of a location error', async () => {
  const result = defineTask().runTask({ data: null, error: { code: 1, message: 'Denied' } });

  await expect(result).rejects.toThrow('location error 1: Denied');
});

test('foreground updates replace the task with a watch', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await createLocationService(storage).startForegroundUpdates(listener);
  Location.watchPositionAsync.mock.lastCall[1](NATIVE_LOCATION);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(defineTask().taskName);
  expect(listener).toHaveBeenCalledWith([EXPECTED_FIX]);
});

test.each(['startBackgroundUpdates', 'startForegroundUpdates', 'stopUpdates'])(
  '%s removes the running watch',
  async (methodName) => {
    const service = createLocationService(storage);
    await service.startForegroundUpdates(listener);

    await service[methodName](listener);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  },
);

test('stopUpdates does not stop a task that is not running', async () => {
  await createLocationService(storage).stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
