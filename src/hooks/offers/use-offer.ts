import type { Offer } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import { createOfferQuery } from '@/api-client/queries/offers';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from '../use-live-query';

/** One offer in any state, or null when it is not this driver's. The list's copy stands in while it loads. */
export function useOffer(offerId: string): LiveResult<Offer | null> {
  const pendingOffers = useLiveQuery(useRuntime().queries.offers).data;
  const { data, error } = useLiveQuery(createOfferQuery(offerId));

  if (error === 'denied' || data === null) return { data: null };
  return { data: data ?? pendingOffers?.find((offer) => offer.id === offerId), error };
}
