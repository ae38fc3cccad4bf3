import { isOfferOpen, type Offer } from '@landau/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { LiveResult } from '@/api-client/listener-registry';
import { createPendingOffersQuery } from '@/api-client/queries/offers';
import { useRuntime } from '@/context/runtime-context';

import { useClockValue } from '../use-clock-value';
import { useLiveQuery } from '../use-live-query';

function getLatestPassedExpiry(offers: Offer[], nowMs: number): number {
  return offers.reduce(
    (latestMs, offer) => (isOfferOpen(offer, nowMs) ? latestMs : Math.max(latestMs, offer.expires_at)),
    0,
  );
}

/** The offers that the driver can answer, and those whose answer is still being checked. */
export function useOpenOffers(): LiveResult<Offer[]> {
  const { userId, offerAnswers } = useRuntime();
  const { data: offers, error } = useLiveQuery(createPendingOffersQuery(userId));
  const { pendingAnswers } = useStore(offerAnswers.store);
  // This selects the same offers as the current time would, but changes only when one of them expires.
  const cutoffMs = useClockValue((nowMs) => getLatestPassedExpiry(offers ?? [], nowMs));

  const data = useMemo(
    () =>
      offers?.filter(
        (offer) => isOfferOpen(offer, cutoffMs) || pendingAnswers.some(({ offer_id }) => offer_id === offer.id),
      ),
    [offers, cutoffMs, pendingAnswers],
  );
  return { data, error };
}
