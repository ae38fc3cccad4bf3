import { NotificationTargetSchema, type NotificationTarget } from '@landau/domain';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import type { Unsubscribe } from '@/services/platform';

/** The open app shows its own toast for these, from its Firestore listeners. */
const TOAST_TARGET_TYPES: NotificationTarget['type'][] = ['offer', 'journey', 'journey_removed', 'message'];

function parseTarget({ request: { content, trigger } }: Notifications.Notification): NotificationTarget | null {
  // On iOS, `content.data` is filled only for pushes in the format of Expo's own push service.
  const data = trigger && 'payload' in trigger ? trigger.payload : content.data;
  const target = v.safeParse(NotificationTargetSchema, data);
  return target.success ? target.output : null;
}

/** In the foreground, Android neither displays a data-only push nor passes it to the handler, as it does a local one. */
function repostAndroidPush({ request: { identifier, trigger } }: Notifications.Notification): void {
  const data = trigger && 'remoteMessage' in trigger ? trigger.remoteMessage?.data : undefined;
  if (!data?.channelId) return;
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: data.title, body: data.message, data },
    trigger: { channelId: data.channelId },
  }).catch(console.error);
}

export function setForegroundPushHandler(): void {
  Notifications.addNotificationReceivedListener(repostAndroidPush);
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const target = parseTarget(notification);
      const hasToast = target !== null && TOAST_TARGET_TYPES.includes(target.type);
      // Android shows a banner when either of the first two flags is set.
      return { shouldShowBanner: !hasToast, shouldShowList: !hasToast, shouldPlaySound: true, shouldSetBadge: false };
    },
  });
}

export function observeOfferPushes(listener: (offerId: string) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const target = parseTarget(notification);
    if (target?.type === 'offer') listener(target.offer_id);
  });
  return () => subscription.remove();
}

/** Reports each press on a push once, starting with the press that launched the app. */
export function observePushPresses(listener: (target: NotificationTarget) => void): void {
  // The launch press can arrive both as an event and as the last response.
  let lastPressKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The pushes about one journey have the same identifier.
    const pressKey = `${notification.request.identifier}/${notification.date}`;
    const target = parseTarget(notification);
    if (target === null || pressKey === lastPressKey) return;
    lastPressKey = pressKey;
    listener(target);
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
}
