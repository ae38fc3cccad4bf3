import { readContactDriverId } from '../contact/contact-window';
import { collections } from '../database/collections';
import { readDocument, type TransactionContext } from '../database/transactions';
import { createErrorResponse, type EventResponse, type InboundEvent } from './inbound-events';

const UNKNOWN_PIN_RESPONSE = createErrorResponse(404, 'The PIN is unknown, or its contact window is closed');

export async function resolveRelayPin(
  context: TransactionContext,
  { data }: InboundEvent<'relay.requested'>,
): Promise<EventResponse> {
  const pin = await readDocument(context, collections.relayPins.doc(data.pin));
  if (!pin) return UNKNOWN_PIN_RESPONSE;

  const [journey, contact] = await Promise.all([
    readDocument(context, collections.journeys.doc(pin.journey_id)),
    readDocument(context, collections.journeyContacts.doc(pin.journey_id)),
  ]);
  const isWindowOpen = journey !== undefined && (await readContactDriverId(context, journey)) === pin.driver_id;
  if (!isWindowOpen || !contact) return UNKNOWN_PIN_RESPONSE;
  return { status: 200, body: { passenger_phone: contact.passenger_phone } };
}
