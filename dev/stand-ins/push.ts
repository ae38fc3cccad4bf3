import type { NotificationTarget } from '@landau/domain';

import { createPressEmitter } from '@/services/notifications/press-emitter';
import type { NotificationPermission, PushService, ReminderPayload } from '@/services/notifications/push-service';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface ScheduledReminder extends ReminderPayload {
  deviceTimeMs: number;
}

export interface FakePushService extends PushService {
  emitOffer(offerId: string): void;
  /** With no listener attached, the press is delivered to the first one, as on a cold start. */
  emitNotificationPress(target: NotificationTarget): void;
  /** Changes the permission, as the user can in system settings. */
  setPermission(permission: NotificationPermission): void;
  /** Returns the pending reminders, earliest first. */
  getScheduledReminders(): ScheduledReminder[];
  /** True between a `register` that returned a token and the next `unregister`. */
  isRegistered(): boolean;
}

interface FakePushOptions {
  /** Null stands for a build that has no device token. */
  token?: string | null;
  /** `register` turns `undetermined` into `granted`. */
  permission?: NotificationPermission;
  /** `openExactAlarmSettings` turns false into true. */
  allowsExactAlarms?: boolean;
}

export function createFakePushService({
  token = FAKE_PUSH_TOKEN,
  permission = 'granted',
  allowsExactAlarms = true,
}: FakePushOptions = {}): FakePushService {
  const offerListeners = new Set<(offerId: string) => void>();
  const pressEmitter = createPressEmitter();
  const reminders = new Map<string, ScheduledReminder>();
  let registeredToken: string | null = null;

  return {
    platform: 'android',
    async register() {
      if (permission === 'undetermined') permission = 'granted';
      registeredToken = permission === 'granted' ? token : null;
      return registeredToken;
    },
    async unregister() {
      registeredToken = null;
    },
    getPermission: async () => permission,
    onOffer(listener) {
      offerListeners.add(listener);
      return () => offerListeners.delete(listener);
    },
    onNotificationPress: pressEmitter.subscribe,
    async schedule(deviceTimeMs, payload) {
      reminders.set(payload.id, { ...payload, deviceTimeMs });
    },
    listReminderIds: async () => [...reminders.keys()],
    async cancelReminder(id) {
      reminders.delete(id);
    },
    canScheduleExactAlarms: async () => allowsExactAlarms,
    async openExactAlarmSettings() {
      allowsExactAlarms = true;
    },

    emitOffer: (offerId) => offerListeners.forEach((listener) => listener(offerId)),
    emitNotificationPress: pressEmitter.emitPress,
    setPermission(newPermission) {
      permission = newPermission;
    },
    getScheduledReminders: () => [...reminders.values()].sort((a, b) => a.deviceTimeMs - b.deviceTimeMs),
    isRegistered: () => registeredToken !== null,
  };
}
