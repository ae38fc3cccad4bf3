import { createHash } from 'node:crypto';

import { PUSH_PLATFORMS, SECOND_MS } from '@landau/domain';
import * as v from 'valibot';

import type { Push, PushFailure, SendPush } from './adapters';
import { postJson } from './post-json';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const PLATFORM_CODES = { ios: 1, android: 2 };
/** gorush passes on the `reason` of an APNs error, and the message of an FCM error without its code. */
const UNREGISTERED_TOKEN_ERROR = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;

/** `logs` has only failures. Its tokens are masked by default, so an entry is matched by `notif_id`. */
const ReplySchema = v.object({
  counts: v.number(),
  logs: v.array(v.object({ notif_id: v.string(), error: v.string() })),
});

interface GorushOptions {
  /** The full URL of `POST /api/push`. */
  url: string;
  /** The bearer token for the proxy in front of gorush. */
  token: string;
  iosBundleId: string;
}

function getIosFields(push: Push, iosBundleId: string) {
  return {
    title: push.title,
    message: push.body,
    data: push.target,
    topic: iosBundleId,
    // APNs allows 64 bytes, and an id can have 128.
    collapse_id: createHash('sha256').update(push.collapseId).digest('base64url'),
    expiration: Math.floor(push.expiresAtMs / SECOND_MS),
    sound: 'default',
  };
}

/**
 * A data-only message, which expo-notifications displays. `title`, `message` or `sound` outside `data` would make it a
 * notification message, whose tap loses its data once the process has ended. `topic` would make it a broadcast.
 */
function getAndroidFields({ title, body, target, collapseId, expiresAtMs }: Push) {
  const channelId = target.type === 'offer' ? 'offers' : 'journeys';
  const ttlSeconds = Math.max(0, Math.floor((expiresAtMs - Date.now()) / SECOND_MS));
  return {
    data: { ...target, title, message: body, channelId, tag: collapseId },
    android: { priority: 'high', ttl: `${ttlSeconds}s` },
  };
}

function createFailure({ token }: Push, error: string, isTokenUnregistered = false): PushFailure {
  return { token, error, isTokenUnregistered };
}

async function postBatch(batch: Push[], { url, token, iosBundleId }: GorushOptions): Promise<PushFailure[]> {
  const notifications = batch.map((push, index) => ({
    notif_id: String(index),
    tokens: [push.token],
    platform: PLATFORM_CODES[push.platform],
    priority: 'high',
    ...(push.platform === 'ios' ? getIosFields(push, iosBundleId) : getAndroidFields(push)),
  }));
  const reply = await postJson(url, JSON.stringify({ notifications }), { authorization: `Bearer ${token}` });

  const { counts, logs } = v.parse(ReplySchema, JSON.parse(reply));
  return batch.flatMap((push, index) => {
    if (counts === 0) return createFailure(push, `gorush has ${push.platform}.enabled set to false`);
    const entry = logs.find(({ notif_id }) => notif_id === String(index));
    return entry ? createFailure(push, entry.error, UNREGISTERED_TOKEN_ERROR.test(entry.error)) : [];
  });
}

/** A batch has one platform, because only the reply's `counts` shows that gorush dropped a disabled one. */
function* createBatches(pushes: Push[]): Generator<Push[]> {
  for (const platform of PUSH_PLATFORMS) {
    const remainingPushes = pushes.filter((push) => push.platform === platform);
    while (remainingPushes.length > 0) yield remainingPushes.splice(0, MAX_NOTIFICATIONS_PER_REQUEST);
  }
}

export function createGorushSender(options: GorushOptions): SendPush {
  const sendBatch = (batch: Push[]) =>
    postBatch(batch, options).catch((error: unknown) => batch.map((push) => createFailure(push, String(error))));

  return async (pushes) => (await Promise.all([...createBatches(pushes)].map(sendBatch))).flat();
}
