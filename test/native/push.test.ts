import './support/notifee-module';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { DEFAULT_TIMEOUT_MS } from '@/api-client/with-timeout';
import { createPushService } from '@/native/push';

jest.mock('expo-notifications', () => require('./support/expo-notifications'));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const NOT_REQUESTED = {
  status: Platform.select({ ios: 'undetermined', android: 'denied' }),
  granted: false,
  canAskAgain: true,
};
const OFFER_TARGET = { type: 'offer', offer_id: 'offer-1' };

/** Returns a push as expo-notifications serialises it on the current platform. */
function createNotification(target, date = 1) {
  const data = { ...target, title: 'Title', message: 'Body', channelId: 'journeys', tag: 'push-1' };
  const request = Platform.select({
    ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...target } } },
    android: { content: { data }, trigger: { type: 'push', remoteMessage: { notification: null, data } } },
  });
  return { date, request: { identifier: 'push-1', ...request } };
}

function emitPress(notification) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
}

function emitNotification(notification) {
  Notifications.addNotificationReceivedListener.mock.calls.forEach(([listener]) => listener(notification));
}

function getForegroundBehavior(target) {
  createPushService();
  return Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(createNotification(target));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
});

describe('register', () => {
  test('requests the permission, then returns the device token', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(NOT_REQUESTED);

    expect(await createPushService().register()).toBe('device-token');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('does not request the permission again after a refusal', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);
    const push = createPushService();

    await push.register();
    await push.register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('returns null when notifications are blocked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED);

    expect(await createPushService().register()).toBeNull();
  });

  test('returns null when the token request rejects', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Unable to get Firebase Messaging instance'));

    expect(await createPushService().register()).toBeNull();
  });

  test('returns null when the token request hangs', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = createPushService().register();
    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);

    expect(await token).toBeNull();
  });
});

test('unregister removes delivered notifications and invalidates the token', async () => {
  await createPushService().unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

describe('a push in the foreground', () => {
  test.each(['offer', 'journey', 'journey_removed', 'message'])('has no banner for the type %s', async (type) => {
    const behavior = await getForegroundBehavior({ type, offer_id: 'offer-1', journey_id: 'journey-1' });

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  });

  test.each(['reminder', 'dispatch'])('has a banner for the type %s', async (type) => {
    const behavior = await getForegroundBehavior({ type, journey_id: 'journey-1' });

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('is posted as a local notification only on Android, which does not display a data-only message', () => {
    const target = { type: 'reminder', journey_id: 'journey-1' };
    createPushService();

    emitNotification(createNotification(target));

    const localRequest = {
      identifier: 'push-1',
      content: { title: 'Title', body: 'Body', data: target },
      trigger: { channelId: 'journeys' },
    };
    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject(
      Platform.select({ ios: [], android: [[localRequest]] }),
    );
  });

  test('is not posted again when its local notification arrives', () => {
    const { request } = createNotification(OFFER_TARGET);
    createPushService();

    emitNotification({ request: { ...request, trigger: { channelId: 'offers' } } });

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('reaches onOffer only if it is an offer', () => {
    const listener = jest.fn();
    createPushService().onOffer(listener);

    emitNotification(createNotification({ type: 'journey', journey_id: 'journey-1' }));
    emitNotification(createNotification(OFFER_TARGET));

    expect(listener.mock.calls).toEqual([['offer-1']]);
  });
});

describe('onNotificationPress', () => {
  test('reports the press that launched the app once', () => {
    const notification = createNotification(OFFER_TARGET);
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
    const push = createPushService();
    const listener = jest.fn();

    push.onNotificationPress(listener)();
    expect(listener.mock.calls).toEqual([[OFFER_TARGET]]);
    push.onNotificationPress(listener);
    emitPress(notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports presses on two pushes that share a collapse id', () => {
    const listener = jest.fn();
    createPushService().onNotificationPress(listener);

    emitPress(createNotification(OFFER_TARGET, 1));
    emitPress(createNotification(OFFER_TARGET, 2));

    expect(listener.mock.calls).toEqual([[OFFER_TARGET], [OFFER_TARGET]]);
  });

  test('ignores a push with a malformed target', () => {
    const listener = jest.fn();
    createPushService().onNotificationPress(listener);

    emitPress(createNotification({ type: 'offer', offer_id: 'offers/1' }));

    expect(listener).not.toHaveBeenCalled();
  });
});
