import { NotificationTargetSchema, type NotificationTarget } from '@landau/domain';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { ReminderPayload } from '@/services/notifications/push-service';

import { createNotificationChannels } from './notification-channels';

/** The drawable that the expo-notifications config plugin generates. */
const SMALL_ICON = 'notification_icon';

export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function openExactAlarmSettings(): Promise<void> {
  return notifee.openAlarmPermissionSettings();
}

/** On Android, notifee parses the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export async function scheduleReminder(
  deviceTimeMs: number,
  { id, title, body, target }: ReminderPayload,
): Promise<void> {
  await createNotificationChannels();
  // Without the permission, an exact trigger is dropped with no error.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: target,
      // A press opens the app only with the `default` press action.
      android: { channelId: 'journeys', smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: deviceTimeMs, alarmManager: { type: alarmType } },
  );
}

export function listReminderIds(): Promise<string[]> {
  return notifee.getTriggerNotificationIds();
}

/** Also removes the reminder from the notification list, if it has been delivered. */
export function cancelReminder(id: string): Promise<void> {
  return notifee.cancelNotification(id);
}

/** Call it once, while the entry module loads: notifee keeps a single background handler. */
export function observeReminderPresses(listener: (target: NotificationTarget) => void): void {
  // The press that launches the app can arrive both as an event and as the initial notification.
  let lastPressedId: string | undefined;

  function handlePress(notification: Notification | undefined): void {
    const target = v.safeParse(NotificationTargetSchema, notification?.data);
    if (!target.success || notification?.id === lastPressedId) return;
    lastPressedId = notification?.id;
    listener(target.output);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then((initial) => handlePress(initial?.notification), console.error);
}
