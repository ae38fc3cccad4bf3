import { SECOND_MS } from '@landau/domain';
import { Webhook } from 'standardwebhooks';

import type { SendWebhook } from './adapters';
import { postJson } from './post-json';

/** Returns a sender of events that are signed as Standard Webhooks. `secret` is base64. */
export function createWebhookSender({ url, secret }: { url: string; secret: string }): SendWebhook {
  return async ({ id, type, occurredAtMs, data }) => {
    const body = JSON.stringify({ type, timestamp: new Date(occurredAtMs).toISOString(), data });
    const attemptTime = new Date();
    await postJson(url, body, {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(attemptTime.getTime() / SECOND_MS)),
      'webhook-signature': new Webhook(secret).sign(id, attemptTime, body),
    });
  };
}
