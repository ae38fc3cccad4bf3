import type { PushPlatform } from '@landau/domain';
import * as v from 'valibot';

const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

/** The `reason` that APNs gives for each failure, and the message that FCM gives. */
const ERRORS = {
  unregistered: { ios: 'Unregistered', android: 'Requested entity was not found.' },
  unavailable: { ios: 'ServiceUnavailable', android: 'Internal error encountered.' },
  too_large: { ios: 'PayloadTooLarge', android: 'Android message is too big' },
};

const NotificationSchema = v.object({
  notif_id: v.optional(v.string()),
  tokens: v.strictTuple([v.string()]),
  platform: v.pipe(
    v.picklist([1, 2]),
    v.transform((code): PushPlatform => (code === 1 ? 'ios' : 'android')),
  ),
  title: v.optional(v.string()),
  message: v.optional(v.string(), ''),
  data: v.record(v.string(), v.string()),
  topic: v.optional(v.string()),
  collapse_id: v.optional(v.string(), ''),
});
type Notification = v.InferOutput<typeof NotificationSchema>;

const RequestSchema = v.object({ notifications: v.pipe(v.array(NotificationSchema), v.nonEmpty(), v.maxLength(100)) });

/** A push as its phone receives it, in the same form for both platforms. */
function getDeliveredPush({ tokens: [token], platform, ...notification }: Notification) {
  const { title, message, tag, channelId: _channelId, ...data } = notification.data;
  return platform === 'ios'
    ? { token, title: notification.title, message: notification.message, data, collapseId: notification.collapse_id }
    : { token, title, message, data, collapseId: tag };
}
export type DeliveredPush = ReturnType<typeof getDeliveredPush>;

/** Stands in for gorush with `core.sync: true`, and for APNs and FCM behind it. */
export function createPushGateway(onDelivery: (push: DeliveredPush) => void) {
  const disabledPlatforms = new Set<PushPlatform>();
  const failuresByToken = new Map<string, keyof typeof ERRORS>();

  function getError({ tokens: [token], platform, topic, collapse_id, ...payload }: Notification): string | null {
    if (platform === 'ios' && !topic) return 'MissingTopic';
    if (Buffer.byteLength(collapse_id) > MAX_COLLAPSE_ID_BYTES) return 'BadCollapseId';
    if (Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES) return ERRORS.too_large[platform];
    const failure = failuresByToken.get(token);
    return failure ? ERRORS[failure][platform] : null;
  }

  /** Returns the body of gorush's 200 reply, and throws where gorush answers 400. */
  function handleRequest(body: unknown) {
    const notifications = v
      .parse(RequestSchema, body)
      .notifications.filter(({ platform }) => !disabledPlatforms.has(platform));
    const logs = [];
    for (const notification of notifications) {
      const { notif_id, platform, tokens, message } = notification;
      const error = getError(notification);
      if (error === null) onDelivery(getDeliveredPush(notification));
      else logs.push({ notif_id, type: 'failed-push', platform, token: '*'.repeat(tokens[0].length), message, error });
    }
    return { success: 'ok', counts: notifications.length, logs };
  }

  return { handleRequest, disabledPlatforms, failuresByToken };
}
