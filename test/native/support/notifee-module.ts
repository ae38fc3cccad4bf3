import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Replaces only notifee's native module, so that the library's own argument validation runs. Import it first. */
export const notifeeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  getTriggerNotificationIds: jest.fn(async () => []),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1, android: { alarm: 1 }, ios: {} })),
  openAlarmPermissionSettings: jest.fn(async () => {}),
};

NativeModules.NotifeeApiModule = notifeeModule;

export function emitNotifeeEvent(type, notification) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}
