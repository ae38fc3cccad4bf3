import { randomUUID } from 'node:crypto';

import { IdSchema, PAYMENT_STATUSES } from '@landau/domain';
import * as v from 'valibot';

import { createWebhookSender } from '../functions/src/adapters/webhooks';
import { runCommand } from './command-line';

const USAGE = `Sets the payment status of a completed journey's earning, by sending an earning.updated event.

OPERATOR_WEBHOOK_SECRET=<secret> npm run operator:payment -- --url <URL of receiveOperatorEvent> \\
  --journey-id <id> --status <${PAYMENT_STATUSES.join('|')}>`;

runCommand({
  usage: USAGE,
  flags: {
    url: v.pipe(v.string(), v.url()),
    'journey-id': v.pipe(v.string(), v.trim(), IdSchema),
    status: v.pipe(v.string(), v.toLowerCase(), v.picklist(PAYMENT_STATUSES)),
  },
  async run({ url, 'journey-id': journeyId, status }) {
    // A flag would expose the secret in the process list.
    const secret = process.env.OPERATOR_WEBHOOK_SECRET;
    if (!secret) throw new Error('The environment variable OPERATOR_WEBHOOK_SECRET is not set');

    const sendWebhook = createWebhookSender({ url, secret });
    await sendWebhook({
      id: randomUUID(),
      type: 'earning.updated',
      occurredAtMs: Date.now(),
      data: { journey_id: journeyId, payment_status: status },
    });
    return `Sent payment status ${status} for journey ${journeyId}.`;
  },
});
