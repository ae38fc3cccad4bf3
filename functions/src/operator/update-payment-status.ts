import { collections } from '../database/collections';
import { readDocument, updateDocument, type TransactionContext } from '../database/transactions';
import { createErrorResponse, SUCCESS_RESPONSE, type EventResponse, type InboundEvent } from './inbound-events';

export async function updatePaymentStatus(
  context: TransactionContext,
  { timestamp, data }: InboundEvent<'earning.updated'>,
): Promise<EventResponse> {
  const reference = collections.earnings.doc(data.journey_id);
  const earning = await readDocument(context, reference);
  if (!earning) return createErrorResponse(404, `Journey ${data.journey_id} does not exist or is not completed`);

  const isStale = earning.payment_event_at !== null && timestamp < earning.payment_event_at;
  const isRepeat = timestamp === earning.payment_event_at && data.payment_status === earning.payment_status;
  if (!isStale && !isRepeat) {
    updateDocument(context, reference, {
      payment_status: data.payment_status,
      payment_event_at: timestamp,
      updated_at: context.nowMs,
    });
  }
  return SUCCESS_RESPONSE;
}
