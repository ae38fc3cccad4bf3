import type { Handler } from '../callable/handler';
import { createFieldRefusal, createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, setDocument } from '../database/transactions';
import { enqueuePassengerEvent } from '../operator/passenger-outbox';
import { assertContactWindowOpen } from './contact-window';

export const sendPassengerMessage: Handler<'sendPassengerMessage'> = async (request, context) => {
  const { message_id, journey_id, body } = request;
  const { callerId, nowMs, adapters } = context;
  const reference = collections.messages.doc(message_id);

  const message = await readDocument(context, reference);
  if (message?.sender === 'driver' && message.driver_id === callerId && message.journey_id === journey_id) return;
  if (message) throw createFieldRefusal('message_id', `Another message has the id ${message_id}`);

  await assertContactWindowOpen(context, journey_id);
  if (!adapters.sendPassengerEvent) throw createRefusal('not_configured', 'PASSENGER_CHANNEL_URL is not set');

  setDocument(context, reference, {
    journey_id,
    driver_id: callerId,
    sender: 'driver',
    body,
    sent_at: nowMs,
    delivery_status: 'pending',
  });
  enqueuePassengerEvent(context, { journey_id, event: { type: 'message.sent', message_id, body }, occurred_at: nowMs });
};
