import {
  DAY_MS,
  getOfferUnavailableReason,
  isOfferOpen,
  type Offer,
  type OfferUnavailableReason,
} from '@landau/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LiveResult } from '@/api-client/listener-registry';
import { createClosedOffersQuery } from '@/api-client/queries/offers';
import { useRuntime } from '@/context/runtime-context';
import { isAnswerResult, isOfferClosedByAnswer } from '@/services/offer-answers';

import { useClockValue } from '../use-clock-value';
import { useLiveQuery } from '../use-live-query';

/** `cutoffMs` selects the same open offers as the current time would, but changes only when one of them expires. */
function usePendingOffers() {
  const result = useLiveQuery(useRuntime().queries.offers);
  const cutoffMs = useClockValue((nowMs) =>
    (result.data ?? []).reduce(
      (latestMs, offer) => (isOfferOpen(offer, nowMs) ? latestMs : Math.max(latestMs, offer.expires_at)),
      0,
    ),
  );
  return { ...result, cutoffMs };
}

/** The offers that the driver can answer, and those whose answer is still being checked. */
export function useOpenOffers(): LiveResult<Offer[]> {
  const { data: offers, error, cutoffMs } = usePendingOffers();
  const answers = useStore(useRuntime().offerAnswers.store);

  const data = useMemo(
    () =>
      offers?.filter((offer) => {
        const answer = answers.find(({ offer_id }) => offer_id === offer.id);
        if (answer && !isAnswerResult(answer)) return true;
        return isOfferOpen(offer, cutoffMs) && !isOfferClosedByAnswer(answer);
      }),
    [offers, cutoffMs, answers],
  );
  return { data, error };
}

export interface ClosedOffer {
  offer: Offer;
  reason: OfferUnavailableReason;
  closedAtMs: number;
}

/** The offers that closed in the day before the mount or since, latest first. */
export function useClosedOffers(): LiveResult<ClosedOffer[]> {
  const { userId, clock } = useRuntime();
  const [query] = useState(() => createClosedOffersQuery(userId, clock.getTime() - DAY_MS));
  const { data: closedOffers, error } = useLiveQuery(query);
  // The server marks an expired offer up to a minute late.
  const { data: pendingOffers = [], cutoffMs } = usePendingOffers();
  if (!closedOffers) return { error };

  const offersById = new Map([...pendingOffers, ...closedOffers].map((offer) => [offer.id, offer]));
  const data = [...offersById.values()].flatMap((offer) => {
    const reason = getOfferUnavailableReason(offer, cutoffMs);
    return reason ? { offer, reason, closedAtMs: offer.closed_at ?? offer.expires_at } : [];
  });
  return { data: data.sort((first, second) => second.closedAtMs - first.closedAtMs), error };
}
