import {
  findScheduleConflicts,
  getOfferUnavailableReason,
  type Offer,
  type OfferUnavailableReason,
} from '@landau/domain';
import { useState } from 'react';

import { useRuntime } from '@/context/runtime-context';
import type { AnswerOutcome } from '@/services/offer-answers';

import { useLocalJourneys } from '../trip/use-local-journeys';
import { useClockValue } from '../use-clock-value';
import { useIsOffline } from '../use-is-offline';
import { useSchedule } from './use-assigned-journeys';
import { useAnswerOutcomeListener, usePendingAnswer } from './use-offer-answers';

export type OfferStatus =
  | { type: 'open' | 'still_open' | 'sending' | 'checking' | 'accepted' }
  /** `reason` is null when the server has refused an answer and the listener has yet to say why. */
  | { type: 'unavailable'; reason: OfferUnavailableReason | null };

/** The state and the actions of Offer detail. */
export function useOfferDecision(offer: Offer) {
  const { offerAnswers } = useRuntime();
  const isOffline = useIsOffline();
  const schedule = useSchedule();
  const localJourneys = useLocalJourneys().data ?? [];
  const pendingAnswer = usePendingAnswer(offer.id);
  const unavailableReason = useClockValue((nowMs) => getOfferUnavailableReason(offer, nowMs));
  const [outcomeType, setOutcomeType] = useState<AnswerOutcome['type']>();
  const [requestedSheet, setRequestedSheet] = useState<'decline' | 'conflict' | null>(null);
  const assignedJourney = schedule.find((journey) => journey.id === offer.journey_id);

  useAnswerOutcomeListener((offerId, outcome) => {
    if (offerId !== offer.id) return;
    setOutcomeType(outcome.type);
    if (outcome.type === 'conflict') setRequestedSheet('conflict');
  });

  function getStatus(): OfferStatus {
    if (assignedJourney || outcomeType === 'accepted') return { type: 'accepted' };
    if (pendingAnswer) return { type: pendingAnswer.phase };
    if (outcomeType === 'declined') return { type: 'unavailable', reason: 'declined' };
    if (outcomeType === 'unavailable' || unavailableReason) return { type: 'unavailable', reason: unavailableReason };
    return { type: outcomeType === 'open' ? 'still_open' : 'open' };
  }

  const status = getStatus();
  const isOpen = status.type === 'open' || status.type === 'still_open';
  // The server also counts a journey whose completion is still queued on this phone.
  const comparedJourneys = outcomeType === 'conflict' ? localJourneys : schedule;
  const conflicts = findScheduleConflicts({ ...offer.journey_summary, id: offer.journey_id }, comparedJourneys);

  /** Confirms only the conflicts that the driver can see, so the server refuses when it knows of another. */
  function confirmAccept(): void {
    setRequestedSheet(null);
    offerAnswers.acceptOffer(
      offer.id,
      conflicts.map((journey) => journey.id),
    );
  }

  return {
    /** Once the journey is the driver's, its terms can be newer than those of this offer. */
    summary: assignedJourney ?? offer.journey_summary,
    status,
    isOpen,
    isOffline,
    schedule,
    conflicts,
    pendingAction: pendingAnswer?.action,
    activeSheet: isOpen ? requestedSheet : null,
    closeSheet: () => setRequestedSheet(null),
    requestAccept: () => (conflicts.length > 0 ? setRequestedSheet('conflict') : confirmAccept()),
    confirmAccept,
    requestDecline: () => setRequestedSheet('decline'),
    confirmDecline(reason: string | null) {
      setRequestedSheet(null);
      offerAnswers.declineOffer(offer.id, reason);
    },
  };
}
