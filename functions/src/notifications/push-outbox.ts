import { DAY_MS, getJourneySummary, type JourneySummary, type Offer, type PushedDispatchAlert } from '@landau/domain';

import { collections } from '../database/collections';
import { setDocument, type TransactionContext } from '../database/transactions';

// A job is committed with the change that causes it, and `deliverPushes` sends it afterwards.

type IdentifiedSummary = JourneySummary & { id: string };

const PUSH_LIFETIME_MS = DAY_MS;

const DRIVER_TARGET_TYPES = {
  assigned: 'journey',
  request_declined: 'journey',
  start_undone: 'journey',
  edited: 'journey',
  removed: 'journey_removed',
  cancelled: 'journey_removed',
  reminder: 'reminder',
  message: 'message',
} as const;

/** `offers` are for one journey, and share one job and so one trigger invocation, which reads each of them. */
export function enqueueOfferPushes(context: TransactionContext, offers: Offer[]): void {
  const [firstOffer] = offers;
  if (!firstOffer) return;

  setDocument(context, collections.pushOutbox.doc(), {
    push_type: 'offer',
    journey_summary: firstOffer.journey_summary,
    recipients: offers.map(({ id, driver_id }) => ({ user_id: driver_id, target: { type: 'offer', offer_id: id } })),
    expires_at: context.nowMs + PUSH_LIFETIME_MS,
  });
}

export function enqueueDriverPush(
  context: TransactionContext,
  pushType: keyof typeof DRIVER_TARGET_TYPES,
  journey: IdentifiedSummary,
  driverId: string,
): void {
  setDocument(context, collections.pushOutbox.doc(), {
    push_type: pushType,
    journey_summary: getJourneySummary(journey),
    recipients: [{ user_id: driverId, target: { type: DRIVER_TARGET_TYPES[pushType], journey_id: journey.id } }],
    expires_at: pushType === 'reminder' ? journey.pickup_time : context.nowMs + PUSH_LIFETIME_MS,
  });
}

export function enqueueOwnerPush(
  context: TransactionContext,
  pushType: 'reassignment_requested' | 'needs_driver' | 'passenger_message' | PushedDispatchAlert,
  journey: IdentifiedSummary,
): void {
  setDocument(context, collections.pushOutbox.doc(), {
    push_type: pushType,
    journey_summary: getJourneySummary(journey),
    recipients: [{ user_id: null, target: { type: 'dispatch', journey_id: journey.id } }],
    expires_at: context.nowMs + PUSH_LIFETIME_MS,
  });
}
