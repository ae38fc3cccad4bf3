import {
  getJourneySummary,
  getOfferUnavailableReason,
  isOfferOpen,
  type Journey,
  type Offer,
  type WithdrawalReason,
} from '@landau/domain';

import type { CallContext } from '../callable/handler';
import { createFieldRefusal, createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import {
  queryDocuments,
  readDocument,
  setDocument,
  updateDocument,
  type TransactionContext,
} from '../database/transactions';
import { enqueueOfferPushes } from '../notifications/push-outbox';

/** Another driver's offer is reported as missing. */
async function readCallerOffer(context: CallContext, offerId: string): Promise<Offer> {
  const offer = await readDocument(context, collections.offers.doc(offerId));
  if (offer?.driver_id === context.callerId) return offer;
  throw createRefusal('not_found', `User ${context.callerId} has no offer ${offerId}`);
}

/** An answer that names its journey saves a round trip, since the offer and the journey are then read together. */
export async function readAnswerJourneyId(
  context: CallContext,
  { offer_id, journey_id }: { offer_id: string; journey_id: string | null },
): Promise<string> {
  return journey_id ?? (await readCallerOffer(context, offer_id)).journey_id;
}

/** Returns the caller's offer of `journeyId`. It needs a read only when it is not among `pendingOffers`. */
export async function findAnsweredOffer(
  context: CallContext,
  offerId: string,
  journeyId: string,
  pendingOffers: Offer[],
): Promise<Offer> {
  const pendingOffer = pendingOffers.find(({ id, driver_id }) => id === offerId && driver_id === context.callerId);
  const offer = pendingOffer ?? (await readCallerOffer(context, offerId));
  if (offer.journey_id === journeyId) return offer;
  throw createFieldRefusal('journey_id', `Offer ${offer.id} is not for journey ${journeyId}`);
}

/** Includes offers that are past `expires_at` and that `expireOffers` has not marked yet. */
export function readPendingOffers(
  context: TransactionContext,
  field: 'journey_id' | 'driver_id',
  id: string,
): Promise<Offer[]> {
  return queryDocuments(context, collections.offers.where(field, '==', id).where('state', '==', 'pending'));
}

export function assertAnswerAllowed(offer: Offer, validUntilMs: number | null, nowMs: number): void {
  const reason = getOfferUnavailableReason(offer, nowMs);
  if (reason !== null) throw createRefusal('offer_unavailable', `Offer ${offer.id} is unavailable: ${reason}`);
  if (validUntilMs !== null && validUntilMs < nowMs) {
    throw createFieldRefusal('valid_until', `The request expired at ${validUntilMs} and was handled at ${nowMs}`);
  }
}

export function issueOffers(
  context: TransactionContext,
  journey: Journey,
  recipients: Pick<Offer, 'driver_id' | 'expires_at' | 'changes'>[],
): Offer[] {
  const summary = getJourneySummary(journey);
  const offers = recipients.map((recipient): Offer => ({
    ...recipient,
    id: collections.offers.doc().id,
    journey_id: journey.id,
    state: 'pending',
    journey_summary: summary,
    created_at: context.nowMs,
    closed_at: null,
    decline_reason: null,
    withdrawal_reason: null,
    replaced_by: null,
  }));

  for (const offer of offers) setDocument(context, collections.offers.doc(offer.id), offer);
  enqueueOfferPushes(context, offers);
  return offers;
}

export function closeOffer(
  context: TransactionContext,
  offer: Offer,
  fields: Pick<Offer, 'state'> & Partial<Offer>,
): void {
  const closedAtMs = Math.min(context.nowMs, offer.expires_at);
  updateDocument(context, collections.offers.doc(offer.id), { ...fields, closed_at: closedAtMs });
}

/** Marks those of `pendingOffers` that are past `expires_at` as expired, and returns the rest. */
export function markExpiredOffers(context: TransactionContext, pendingOffers: Offer[]): Offer[] {
  const openOffers: Offer[] = [];
  for (const offer of pendingOffers) {
    if (isOfferOpen(offer, context.nowMs)) openOffers.push(offer);
    else closeOffer(context, offer, { state: 'expired' });
  }
  return openOffers;
}

export function withdrawOffers(context: TransactionContext, pendingOffers: Offer[], reason: WithdrawalReason): void {
  for (const offer of markExpiredOffers(context, pendingOffers)) {
    closeOffer(context, offer, { state: 'withdrawn', withdrawal_reason: reason });
  }
}
