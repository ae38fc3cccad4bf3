import {
  getJourneySummary,
  getOfferExpiry,
  isOfferOpen,
  listTermChanges,
  mergeFieldChanges,
  type Journey,
} from '@landau/domain';

import { collections } from '../database/collections';
import { updateDocument, type TransactionContext } from '../database/transactions';
import { closeOffer, issueOffers, readPendingOffers } from './offer-store';

/** An offer's terms never change, so an edit of them replaces each open offer. Coordinates are updated in place. */
export async function updateOpenOffers(context: TransactionContext, previous: Journey, edited: Journey): Promise<void> {
  const { nowMs } = context;
  const pendingOffers = await readPendingOffers(context, 'journey_id', edited.id);
  const openOffers = pendingOffers.filter((offer) => isOfferOpen(offer, nowMs));
  const termChanges = listTermChanges(previous, edited);

  if (termChanges.length === 0) {
    const fields = { journey_summary: getJourneySummary(edited) };
    for (const { id } of openOffers) updateDocument(context, collections.offers.doc(id), fields);
    return;
  }

  const recipients = openOffers.map(({ driver_id, expires_at, changes }) => ({
    driver_id,
    expires_at: getOfferExpiry(edited.pickup_time, nowMs, expires_at - nowMs),
    changes: mergeFieldChanges([...changes, ...termChanges]),
  }));
  const replacements = issueOffers(context, edited, recipients);
  openOffers.forEach((offer, index) => {
    closeOffer(context, offer, {
      state: 'withdrawn',
      withdrawal_reason: 'replaced',
      replaced_by: replacements[index]?.id,
    });
  });
}
