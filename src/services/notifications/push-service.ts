import type { NotificationContent, NotificationTarget, PushPlatform } from '@landau/domain';

import type { Unsubscribe } from '../platform';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderPayload extends NotificationContent {
  /** Scheduling an id again replaces the pending reminder. */
  id: string;
}

export interface PushService {
  /** The platform whose push network issues the device token. */
  platform: PushPlatform;
  /** Asks for permission if it is undetermined. Resolves to the device token, or to null when there is none. */
  register(): Promise<string | null>;
  /** Invalidates the device token, so that pushes stop even when the server cannot be told. Can reject offline. */
  unregister(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Reports an offer push that arrives while the app is in the foreground. */
  onOffer(listener: (offerId: string) => void): Unsubscribe;
  /** Reports a tap on a push or a reminder, including the tap that launched the app, once. */
  onNotificationPress(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Schedules a local reminder. `deviceTimeMs` is by the device clock, and must be in the future. */
  schedule(deviceTimeMs: number, payload: ReminderPayload): Promise<void>;
  listReminderIds(): Promise<string[]>;
  cancelReminder(id: string): Promise<void>;
  /** False when the system may deliver a local reminder late, as Android 14 does by default. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}
