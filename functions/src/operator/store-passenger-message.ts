import { readContactDriverId } from '../contact/contact-window';
import { collections } from '../database/collections';
import { readDocument, setDocument, type TransactionContext } from '../database/transactions';
import { enqueueDriverPush, enqueueOwnerPush } from '../notifications/push-outbox';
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

  const contactDriverId = await readContactDriverId(context, journey);
  setDocument(context, reference, {
    journey_id: journey.id,
    driver_id: journey.driver_id,
    sender: 'passenger',
    body: data.body,
    // The event's own time keeps the thread in order when events arrive out of order.
    sent_at: Math.min(timestamp, context.nowMs),
    delivery_status: null,
  });
  if (contactDriverId === null) enqueueOwnerPush(context, 'passenger_message', journey);
  else enqueueDriverPush(context, 'message', journey, contactDriverId);
  return SUCCESS_RESPONSE;
}
