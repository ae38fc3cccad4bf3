import { emitNotifeeEvent, notifeeModule } from './support/notifee-module';

import { HOUR_MS } from '@landau/domain';
import notifee, { AlarmType, AndroidImportance, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { cancelReminder, listReminderIds, observeReminderPresses, scheduleReminder } from '@/native/local-reminders';

const TARGET = { type: 'reminder', journey_id: 'journey-1' };
const PAYLOAD = { id: 'reminder-1', title: 'Pickup at 14:30', body: 'Heathrow', target: TARGET };
const NOTIFICATION = { id: PAYLOAD.id, data: TARGET };
const TRIGGER_TIME_MS = Date.now() + HOUR_MS;

async function scheduleAndGetArguments(payload = PAYLOAD) {
  await scheduleReminder(TRIGGER_TIME_MS, payload);
  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('scheduleReminder creates a timestamp trigger that carries the target', async () => {
  const { notification, trigger } = await scheduleAndGetArguments();

  expect(notification).toMatchObject({ id: 'reminder-1', title: 'Pickup at 14:30', body: 'Heathrow', data: TARGET });
  expect(trigger.timestamp).toBe(TRIGGER_TIME_MS);
});

test('scheduleReminder keeps an address with markup characters as text', async () => {
  const { notification } = await scheduleAndGetArguments({ ...PAYLOAD, body: 'Café & Bar <rear door>' });

  expect(notification.body).toBe(
    Platform.select({ ios: 'Café & Bar <rear door>', android: 'Café &amp; Bar &lt;rear door>' }),
  );
});

test('listReminderIds returns the ids of the pending triggers', async () => {
  notifeeModule.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-1']);

  expect(await listReminderIds()).toEqual(['reminder-1']);
});

test('cancelReminder cancels the notification with that id', async () => {
  const cancelNotification = jest.spyOn(notifee, 'cancelNotification');

  await cancelReminder('reminder-1');

  expect(cancelNotification).toHaveBeenCalledWith('reminder-1');
});

if (Platform.OS === 'android') {
  test('a reminder opens the app and uses the journeys channel', async () => {
    const { notification } = await scheduleAndGetArguments();

    expect(notification.android).toMatchObject({
      channelId: 'journeys',
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('both channels are created with high importance and a sound', async () => {
    await scheduleAndGetArguments();

    expect(notifeeModule.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'offers', importance: AndroidImportance.HIGH, sound: 'default' },
      { id: 'journeys', importance: AndroidImportance.HIGH, sound: 'default' },
    ]);
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, the alarm type is %s', async (setting, expectedType) => {
    const alarm = AndroidNotificationSetting[setting];
    notifeeModule.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

    const { trigger } = await scheduleAndGetArguments();

    expect(trigger.alarmManager.type).toBe(AlarmType[expectedType]);
  });
}

describe('observeReminderPresses', () => {
  test('reports a press in the foreground', () => {
    const listener = jest.fn();
    observeReminderPresses(listener);

    emitNotifeeEvent(EventType.PRESS, NOTIFICATION);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('reports a press in the background', async () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    const listener = jest.fn();
    observeReminderPresses(listener);

    await onBackgroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('reports the press that launched the app once', async () => {
    notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
    const listener = jest.fn();
    observeReminderPresses(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());

    emitNotifeeEvent(EventType.PRESS, NOTIFICATION);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('ignores a delivery', () => {
    const listener = jest.fn();
    observeReminderPresses(listener);

    emitNotifeeEvent(EventType.DELIVERED, NOTIFICATION);

    expect(listener).not.toHaveBeenCalled();
  });
});
