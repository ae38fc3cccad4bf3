import { isActionAllowed } from '@landau/domain';

import { collections } from '../database/collections';
import { readDocument, setDocument, type TransactionContext } from '../database/transactions';
import { enqueueDriverPush } from '../notifications/push-outbox';
import { createErrorResponse, SUCCESS_RESPONSE, type EventResponse, type InboundEvent } from './inbound-events';

export async function storePassengerMessage(
  context: TransactionContext,
  { timestamp, data }: InboundEvent<'message.received'>,
): Promise<EventResponse> {
  const reference = collections.messages.doc(data.message_id);
  const [journey, message] = await Promise.all([
    readDocument(context, collections.journeys.doc(data.journey_id)),
    readDocument(context, reference),
  ]);
  if (!journey) return createErrorResponse(404, `Journey ${data.journey_id} does not exist`);
  if (message?.sender === 'passenger' && message.journey_id === journey.id) return SUCCESS_RESPONSE;
  if (message) return createErrorResponse(400, `data.message_id: Another message has the id ${data.message_id}`);

  setDocument(context, reference, {
    journey_id: journey.id,
    driver_id: journey.driver_id,
    sender: 'passenger',
    body: data.body,
    // The event's own time keeps the thread in order when events arrive out of order.
    sent_at: Math.min(timestamp, context.nowMs),
  });
  if (journey.driver_id !== null && isActionAllowed('contact_passenger', journey.status)) {
    enqueueDriverPush(context, 'message', journey, journey.driver_id);
  }
  return SUCCESS_RESPONSE;
}
