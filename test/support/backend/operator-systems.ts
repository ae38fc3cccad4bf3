import { createHmac, randomUUID } from 'node:crypto';

import {
  DEV_WEBHOOK_SECRET,
  FUNCTIONS_URL,
  OPERATOR_SYSTEMS_URL,
  PASSENGER_CHANNEL_URL,
  PUSH_URL,
} from '../../../dev/config';
import { waitUntil } from './wait-until';

async function fetchRecords(url, parameterName, value) {
  const response = await fetch(`${url}?${parameterName}=${encodeURIComponent(value)}`);
  return JSON.parse(await response.text());
}

/** Resolves to the `{ to, subject, text, code }` of each mail to `email` so far, oldest first. */
export function readMails(email) {
  return fetchRecords(`${OPERATOR_SYSTEMS_URL}/mail`, 'to', email);
}

/** Waits for a mail to `email`, and resolves to the code in the newest one. */
export function readSignInCode(email) {
  return waitUntil(async () => (await readMails(email)).at(-1)?.code);
}

/** Resolves to the `{ title, message, data, collapseId }` of each push that has reached `token` so far. */
export function readPushes(token) {
  return fetchRecords(PUSH_URL, 'token', token);
}

/** Resolves to the `{ type, timestamp, data }` of each event that the passenger channel has received so far. */
export function readPassengerEvents(journeyId) {
  return fetchRecords(PASSENGER_CHANNEL_URL, 'journey_id', journeyId);
}

/** Posts a signed event to `receiveOperatorEvent`, and resolves to the response's `{ status, body }`. */
export async function sendOperatorEvent(
  type,
  data,
  { occurredAtMs = Date.now(), signedAtMs = Date.now(), secret = DEV_WEBHOOK_SECRET } = {},
) {
  const id = randomUUID();
  const signedAtSeconds = String(Math.floor(signedAtMs / 1000));
  const body = JSON.stringify({ type, timestamp: new Date(occurredAtMs).toISOString(), data });
  const hmac = createHmac('sha256', Buffer.from(secret, 'base64')).update(`${id}.${signedAtSeconds}.${body}`);

  const response = await fetch(`${FUNCTIONS_URL}/receiveOperatorEvent`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': signedAtSeconds,
      'webhook-signature': `v1,${hmac.digest('base64')}`,
    },
    body,
  });
  return { status: response.status, body: JSON.parse(await response.text()) };
}

/** Runs a scheduled function, which the emulator serves as `<name>-0`, and waits until it ends. */
export async function runScheduledFunction(name) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}-0`, { method: 'POST' });
  const body = await response.text();
  if (!response.ok) throw new Error(`${name}: received status ${response.status}: ${body}`);
}
