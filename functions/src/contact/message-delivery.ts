import { MINUTE_MS, type Message } from '@landau/domain';

import { collections } from '../database/collections';
import { readDocument, runTransaction, updateDocument, type TransactionContext } from '../database/transactions';
import { readContactDriverId } from './contact-window';

/** A message sent just before Complete is still in the outbox when the trip ends. */
const MAX_AGE_AFTER_COMPLETION_MS = 5 * MINUTE_MS;

async function isMessageCurrent(context: TransactionContext, message: Message): Promise<boolean> {
  const journey = await readDocument(context, collections.journeys.doc(message.journey_id));
  if (journey?.driver_id !== message.driver_id) return false;
  if (journey.status === 'completed') return context.nowMs - message.sent_at <= MAX_AGE_AFTER_COMPLETION_MS;
  return (await readContactDriverId(context, journey)) !== null;
}

/** Calls `sendEvent` unless the driver's message has gone stale, and records which in its `delivery_status`. */
export async function deliverMessage(
  messageId: string,
  expiresAtMs: number,
  sendEvent: () => Promise<void>,
): Promise<void> {
  const reference = collections.messages.doc(messageId);
  const shouldSend = await runTransaction(async (context) => {
    const message = await readDocument(context, reference);
    if (!message) return false;
    if (context.nowMs < expiresAtMs && (await isMessageCurrent(context, message))) return true;
    // A trigger can run again after it has succeeded.
    if (message.delivery_status !== 'delivered') updateDocument(context, reference, { delivery_status: 'dropped' });
    return false;
  });
  if (!shouldSend) return;

  await sendEvent();
  await reference.update({ delivery_status: 'delivered' });
}
