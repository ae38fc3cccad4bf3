import { OfferSchema } from '@landau/domain';

import { createCollectionQuery, createDocumentQuery } from '../live-query';

export function createPendingOffersQuery(driverId: string) {
  return createCollectionQuery('offers', OfferSchema, {
    filters: [
      ['driver_id', '==', driverId],
      ['state', '==', 'pending'],
    ],
  });
}

export function createClosedOffersQuery(driverId: string, minClosedAtMs: number) {
  return createCollectionQuery('offers', OfferSchema, {
    filters: [
      ['driver_id', '==', driverId],
      ['closed_at', '>=', new Date(minClosedAtMs)],
    ],
  });
}

export function createOfferQuery(offerId: string) {
  return createDocumentQuery(`offers/${offerId}`, OfferSchema);
}
