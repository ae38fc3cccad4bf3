import notifee, { AndroidImportance } from '@notifee/react-native';

import { translate } from '@/locales/translate';

const CHANNEL_IDS = ['offers', 'journeys'] as const;

/** Creates the Android channels that pushes and reminders name. It is idempotent, and does nothing on iOS. */
export function createNotificationChannels(): Promise<void> {
  return notifee.createChannels(
    CHANNEL_IDS.map((id) => ({
      id,
      name: translate(`settings.channels.${id}`),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}
