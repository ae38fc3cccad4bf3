import { OfferSchema } from '@landau/domain';
import { collection, query, where } from 'firebase/firestore';

import { createCollectionQuery, createDocumentQuery } from '../live-query';

export function createPendingOffersQuery(driverId: string) {
  return createCollectionQuery(`pending-offers/${driverId}`, OfferSchema, (firestore) =>
    query(collection(firestore, 'offers'), where('driver_id', '==', driverId), where('state', '==', 'pending')),
  );
}

export function createOfferQuery(offerId: string) {
  return createDocumentQuery(`offers/${offerId}`, OfferSchema);
}
