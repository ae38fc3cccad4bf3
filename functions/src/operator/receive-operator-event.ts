import type { Request } from 'firebase-functions/v2/https';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as v from 'valibot';

import type { Adapters } from '../adapters/adapters';
import { runTransaction, type TransactionContext } from '../database/transactions';
import { createErrorResponse, InboundEventSchema, type EventResponse, type InboundEvent } from './inbound-events';
import { resolveRelayPin } from './resolve-relay-pin';
import { storePassengerMessage } from './store-passenger-message';
import { updatePaymentStatus } from './update-payment-status';

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

function applyEvent(context: TransactionContext, event: InboundEvent): Promise<EventResponse> {
  switch (event.type) {
    case 'message.received':
      return storePassengerMessage(context, event);
    case 'earning.updated':
      return updatePaymentStatus(context, event);
    case 'relay.requested':
      return resolveRelayPin(context, event);
  }
}

export async function receiveOperatorEvent(request: Request, { webhookSecret }: Adapters): Promise<EventResponse> {
  if (request.method !== 'POST') return createErrorResponse(405, `Expected method POST, received ${request.method}`);

  let payload: unknown;
  try {
    const headers = Object.fromEntries(SIGNATURE_HEADERS.map((name) => [name, request.get(name) ?? '']));
    // `rawBody` is undefined for a request with no body.
    payload = new Webhook(webhookSecret).verify(request.rawBody ?? '', headers);
  } catch (error) {
    if (error instanceof WebhookVerificationError) return createErrorResponse(401, error.message);
    if (error instanceof SyntaxError) return createErrorResponse(400, error.message);
    throw error;
  }

  const result = v.safeParse(InboundEventSchema, payload, { abortEarly: true });
  if (result.success) return runTransaction((context) => applyEvent(context, result.output));

  const [issue] = result.issues;
  return createErrorResponse(400, `${v.getDotPath(issue) ?? 'event'}: ${issue.message}`);
}
