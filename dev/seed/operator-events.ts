import { randomUUID } from 'node:crypto';

import type { PaymentStatus } from '@landau/domain';

import { createWebhookSender } from '../../functions/src/adapters/webhooks';
import { DEV_WEBHOOK_SECRET, FUNCTIONS_URL } from '../config';

const sendWebhook = createWebhookSender({ url: `${FUNCTIONS_URL}/receiveOperatorEvent`, secret: DEV_WEBHOOK_SECRET });

function sendOperatorEvent(type: string, data: Record<string, string>): Promise<void> {
  return sendWebhook({ id: randomUUID(), type, occurredAtMs: Date.now(), data });
}

export function sendPaymentStatus(journeyId: string, paymentStatus: PaymentStatus): Promise<void> {
  return sendOperatorEvent('earning.updated', { journey_id: journeyId, payment_status: paymentStatus });
}

export function sendPassengerReply(journeyId: string, body: string): Promise<void> {
  return sendOperatorEvent('message.received', { journey_id: journeyId, message_id: randomUUID(), body });
}
