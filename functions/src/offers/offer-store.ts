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
export async function readCallerOffer(context: CallContext, offerId: string): Promise<Offer> {
  const offer = await readDocument(context, collections.offers.doc(offerId));
  if (offer?.driver_id === context.callerId) return offer;
  throw createRefusal('not_found', `User ${context.callerId} has no offer ${offerId}`);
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
  driverIds: string[],
  expiresAtMs: number,
): Offer[] {
  const summary = getJourneySummary(journey);
  const offers = driverIds.map((driverId): Offer => ({
    id: collections.offers.doc().id,
    journey_id: journey.id,
    driver_id: driverId,
    state: 'pending',
    journey_summary: summary,
    created_at: context.nowMs,
    expires_at: expiresAtMs,
    decline_reason: null,
    withdrawal_reason: null,
    replaced_by: null,
  }));

  for (const offer of offers) setDocument(context, collections.offers.doc(offer.id), offer);
  enqueueOfferPushes(context, offers);
  return offers;
}

/** Links each withdrawn offer to its driver's offer in `replacements`, if there is one. */
export function withdrawOffers(
  context: TransactionContext,
  offers: Offer[],
  reason: WithdrawalReason,
  replacements: Offer[] = [],
): void {
  for (const offer of offers) {
    updateDocument(context, collections.offers.doc(offer.id), {
      state: 'withdrawn',
      withdrawal_reason: reason,
      replaced_by: replacements.find(({ driver_id }) => driver_id === offer.driver_id)?.id ?? null,
    });
  }
}

/** Marks those of `pendingOffers` that are past `expires_at` as expired, and returns the rest. */
export function markExpiredOffers(context: TransactionContext, pendingOffers: Offer[]): Offer[] {
  const openOffers: Offer[] = [];
  for (const offer of pendingOffers) {
    if (isOfferOpen(offer, context.nowMs)) openOffers.push(offer);
    else updateDocument(context, collections.offers.doc(offer.id), { state: 'expired' });
  }
  return openOffers;
}
