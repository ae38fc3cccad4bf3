import { SECOND_MS } from '@landau/domain';

import type { Push, SendPush } from './adapters';
import { postJson } from './post-json';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const PLATFORM_CODES = { ios: 1, android: 2 };

interface GorushOptions {
  /** The full URL of `POST /api/push`. */
  url: string;
  /** gorush has no authentication, so this bearer token is for the proxy in front of it. */
  token: string;
  iosBundleId: string;
}

function getIosFields(push: Push, iosBundleId: string) {
  return {
    topic: iosBundleId,
    collapse_id: push.collapseId,
    expiration: Math.floor(push.expiresAtMs / SECOND_MS),
    sound: 'default',
  };
}

/** Never includes `topic`, which on Android means a broadcast to that topic's subscribers. */
function getAndroidFields(push: Push) {
  const ttlSeconds = Math.max(0, Math.floor((push.expiresAtMs - Date.now()) / SECOND_MS));
  return {
    android: {
      priority: 'high',
      ttl: `${ttlSeconds}s`,
      notification: { channel_id: push.target.type === 'offer' ? 'offers' : 'journeys', tag: push.collapseId },
    },
  };
}

export function createGorushSender({ url, token, iosBundleId }: GorushOptions): SendPush {
  return async (pushes) => {
    const notifications = pushes.map((push) => ({
      tokens: [push.token],
      platform: PLATFORM_CODES[push.platform],
      title: push.title,
      message: push.body,
      data: push.target,
      priority: 'high',
      ...(push.platform === 'ios' ? getIosFields(push, iosBundleId) : getAndroidFields(push)),
    }));

    for (let index = 0; index < notifications.length; index += MAX_NOTIFICATIONS_PER_REQUEST) {
      const body = JSON.stringify({ notifications: notifications.slice(index, index + MAX_NOTIFICATIONS_PER_REQUEST) });
      await postJson(url, body, { authorization: `Bearer ${token}` });
    }
  };
}
