import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { onCall } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createGorushSender } from './adapters/gorush';
import { createSmtpMailer } from './adapters/smtp';
import { createWebhookSender } from './adapters/webhooks';
import { buildHandlers } from './build-handlers';

/** The default of 100 can exceed a new project's Cloud Run quota. An instance serves 80 requests at once. */
const MAX_INSTANCES = 10;

const region = defineString('FUNCTIONS_REGION', { description: 'The region of the functions, such as europe-west2' });
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes' });
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', {
  default: '',
  description: 'The URL of the gorush endpoint, ending in /api/push (optional)',
});
const iosBundleId = defineString('IOS_BUNDLE_ID', {
  default: '',
  description: 'The bundle id of the iOS app (required with PUSH_GATEWAY_URL)',
});
const relayNumber = defineString('RELAY_NUMBER', {
  default: '',
  description: 'The number of the phone relay, in E.164 (optional)',
});
const passengerChannelUrl = defineString('PASSENGER_CHANNEL_URL', {
  default: '',
  description: 'The URL that receives passenger events (optional)',
});
const acceptOfferMinInstances = defineInt('ACCEPT_OFFER_MIN_INSTANCES', {
  default: 1,
  description: 'How many instances of acceptOffer stay running, and are billed, while idle',
});

/** Such as `smtps://user:password@mail.example.com`. */
const smtpUrl = defineSecret('SMTP_URL');
// Each of these is a random value, such as the output of `openssl rand -base64 32`.
const loginCodeKey = defineSecret('LOGIN_CODE_KEY');
const webhookSecret = defineSecret('OPERATOR_WEBHOOK_SECRET');
const pushGatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');

// An instance that throws here fails its health check, and so fails the deployment.
if (process.env.PUSH_GATEWAY_URL && !process.env.IOS_BUNDLE_ID) {
  throw new Error('IOS_BUNDLE_ID is empty, and is required when PUSH_GATEWAY_URL is set');
}

setGlobalOptions({
  region,
  maxInstances: MAX_INSTANCES,
  secrets: [smtpUrl, loginCodeKey, webhookSecret, pushGatewayToken],
});

// The Firebase CLI loads this module at deployment, when parameters have no values yet, so each adapter is a getter.
const handlers = buildHandlers({
  get mailer() {
    return createSmtpMailer({ url: smtpUrl.value(), from: mailFrom.value() });
  },
  get sendPush() {
    const url = pushGatewayUrl.value();
    return url ? createGorushSender({ url, token: pushGatewayToken.value(), iosBundleId: iosBundleId.value() }) : null;
  },
  get sendPassengerEvent() {
    const url = passengerChannelUrl.value();
    return url ? createWebhookSender({ url, secret: webhookSecret.value() }) : null;
  },
  get relayNumber() {
    return relayNumber.value() || null;
  },
  get loginCodeKey() {
    return loginCodeKey.value();
  },
  get webhookSecret() {
    return webhookSecret.value();
  },
});

// The first driver to accept gets the journey, so acceptOffer must not wait for a cold start.
export = { ...handlers, acceptOffer: onCall({ minInstances: acceptOfferMinInstances }, handlers.acceptOffer.run) };
