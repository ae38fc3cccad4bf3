import { Timestamp } from 'firebase-admin/firestore';

import { collections } from '../database/collections';
import { listValidDocuments, runTransactionPerItem, type TransactionContext } from '../database/transactions';
import { enqueueOwnerPush } from '../notifications/push-outbox';
import { markExpiredOffers, readPendingOffers } from './offer-store';

async function expireJourneyOffers(context: TransactionContext, journeyId: string): Promise<void> {
  const pendingOffers = await readPendingOffers(context, 'journey_id', journeyId);
  const openOffers = markExpiredOffers(context, pendingOffers);

  const [firstOffer] = pendingOffers;
  if (firstOffer && openOffers.length === 0) {
    enqueueOwnerPush(context, 'needs_driver', { ...firstOffer.journey_summary, id: journeyId });
  }
}

export async function expireOffers(): Promise<void> {
  const dueOffers = await collections.offers
    .where('state', '==', 'pending')
    .where('expires_at', '<=', Timestamp.now())
    .get();
  const journeyIds = new Set(listValidDocuments(dueOffers).map((offer) => offer.journey_id));
  await runTransactionPerItem(journeyIds, expireJourneyOffers);
}
