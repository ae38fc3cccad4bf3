import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { withTimeout } from '@/api-client/with-timeout';
import { createPressEmitter } from '@/services/notifications/press-emitter';
import type { NotificationPermission, PushService } from '@/services/notifications/push-service';

import {
  cancelReminder,
  canScheduleExactAlarms,
  listReminderIds,
  observeReminderPresses,
  openExactAlarmSettings,
  scheduleReminder,
} from './local-reminders';
import { createNotificationChannels } from './notification-channels';
import { observeOfferPushes, observePushPresses, setForegroundPushHandler } from './remote-notifications';

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // From Android 13, `status` is already `denied` before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getDeviceToken(): Promise<string | null> {
  try {
    // On Android the request rejects without `googleServicesFile`. On iOS it can stay pending indefinitely.
    return (await withTimeout('getDevicePushTokenAsync', Notifications.getDevicePushTokenAsync())).data;
  } catch (error) {
    console.warn(error);
    return null;
  }
}

/** Call it once, while the entry module loads, so that a press that launches the app is not missed. */
export function createPushService(): PushService {
  const pressEmitter = createPressEmitter();
  // Android allows a second request after a refusal, and closing its dialog counts as a return to the foreground.
  let hasRequestedPermission = false;

  setForegroundPushHandler();
  observePushPresses(pressEmitter.emitPress);
  observeReminderPresses(pressEmitter.emitPress);

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    async register() {
      // Android shows the permission dialog only once a channel exists.
      await createNotificationChannels();
      if (!hasRequestedPermission && (await getPermission()) === 'undetermined') {
        hasRequestedPermission = true;
        await Notifications.requestPermissionsAsync();
      }
      return (await getPermission()) === 'granted' ? getDeviceToken() : null;
    },
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await withTimeout('unregisterForNotificationsAsync', Notifications.unregisterForNotificationsAsync());
    },
    getPermission,
    onOffer: observeOfferPushes,
    onNotificationPress: pressEmitter.subscribe,
    schedule: scheduleReminder,
    listReminderIds,
    cancelReminder,
    canScheduleExactAlarms,
    openExactAlarmSettings,
  };
}
