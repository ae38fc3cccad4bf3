import type { Adapters } from '../../functions/src/adapters/adapters';
import { createGorushSender } from '../../functions/src/adapters/gorush';
import { createSmtpMailer } from '../../functions/src/adapters/smtp';
import { createWebhookSender } from '../../functions/src/adapters/webhooks';
import { DEV_HOST, DEV_PORTS, DEV_RELAY_NUMBER, DEV_WEBHOOK_SECRET, PASSENGER_CHANNEL_URL, PUSH_URL } from '../config';

/** The production adapters, addressed to the local stand-ins for the operator's systems. */
export const DEV_ADAPTERS: Adapters = {
  mailer: createSmtpMailer({ url: `smtp://${DEV_HOST}:${DEV_PORTS.smtp}`, from: 'Landau <sign-in@example.com>' }),
  sendPush: createGorushSender({ url: PUSH_URL, token: 'development-token', iosBundleId: 'com.example.landau' }),
  sendPassengerEvent: createWebhookSender({ url: PASSENGER_CHANNEL_URL, secret: DEV_WEBHOOK_SECRET }),
  relayNumber: DEV_RELAY_NUMBER,
  loginCodeKey: 'development-login-code-key',
  webhookSecret: DEV_WEBHOOK_SECRET,
};
