import {
  getOfferEntry,
  getOfferUnavailableReason,
  getScheduleAdvice,
  type Offer,
  type OfferUnavailableReason,
} from '@landau/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/context/runtime-context';
import type { AnswerInput, OfferAnswer } from '@/services/offer-answers';

import { useDriverSchedule } from '../jobs/use-driver-schedule';
import { useStorageRequest } from '../trip/use-storage-request';
import { useClockValue } from '../use-clock-value';
import { useOfferAnswer } from './use-offer-answers';

export type OfferStatus =
  | { type: 'unanswered' | 'sending' | 'checking' | 'open' | 'invalid' | 'accepted' }
  /** `reason` is null when the server has refused an answer and the listener has yet to say why. */
  | { type: 'unavailable'; reason: OfferUnavailableReason | null };

function getOfferStatus(answer: OfferAnswer | undefined, reason: OfferUnavailableReason | null): OfferStatus {
  const phase = answer?.phase;
  if (phase === 'sending' || phase === 'checking') return { type: phase };
  if (reason !== null || phase === 'unavailable') return { type: 'unavailable', reason };
  if (phase === 'declined') return { type: 'unavailable', reason: 'declined' };
  return { type: phase === undefined || phase === 'conflict' ? 'unanswered' : phase };
}

/** The state and the actions of Offer detail. */
export function useOfferDecision(offer: Offer) {
  const { offerAnswers } = useRuntime();
  const isFocused = useIsFocused();
  const schedule = useDriverSchedule();
  const answer = useOfferAnswer(offer.id);
  const unavailableReason = useClockValue((nowMs) => getOfferUnavailableReason(offer, nowMs));
  const [requestedSheet, setRequestedSheet] = useState<'decline' | 'conflict' | null>(null);
  const submission = useStorageRequest((input: AnswerInput) => offerAnswers.answerOffer(offer, input));

  const ownJourney = schedule.journeys.find(({ id }) => id === offer.journey_id);
  const status: OfferStatus = ownJourney ? { type: 'accepted' } : getOfferStatus(answer, unavailableReason);
  const canAnswer = status.type === 'unanswered' || status.type === 'open' || status.type === 'invalid';
  const entry = getOfferEntry(offer);
  const advice = getScheduleAdvice(entry, schedule.journeys, schedule.parameters);

  // The server can find a conflict that the app cannot, such as a journey whose completion is still queued.
  // A sheet covers whichever screen is open, so the refusal waits until this one is focused.
  const refusedIds = isFocused && !answer?.is_seen ? (answer?.conflict_ids ?? []) : [];
  const conflictIds = [...new Set([...advice.conflicts.map(({ id }) => id), ...refusedIds])];
  if (requestedSheet === 'conflict' && conflictIds.length === 0) setRequestedSheet(null);

  // A refusal describes the schedule of its time, so it lapses when that changes.
  const discardOutdatedRefusal = useEffectEvent(() => {
    if (refusedIds.length > 0 && advice.conflicts.length === 0) offerAnswers.markResultSeen(offer.id);
  });
  // A restarted listener delivers equal journeys as new objects.
  const scheduleKey = schedule.journeys.map(({ id, version }) => `${id}/${version}`).join();
  useEffect(() => discardOutdatedRefusal(), [scheduleKey]);

  function submitAnswer(input: AnswerInput): void {
    setRequestedSheet(null);
    submission.mutate(input);
  }
  /** Confirms only the conflicts that the driver can see, so the server refuses when it knows of another. */
  const confirmAccept = () => submitAnswer({ action: 'accept', confirmed_conflict_ids: conflictIds });

  return {
    /** Once the journey is the driver's, its terms can be newer than those of this offer. */
    summary: ownJourney ?? offer.journey_summary,
    answer,
    status,
    canAnswer,
    errorText: submission.errorText,
    entry,
    schedule,
    advice,
    conflictIds,
    activeSheet: canAnswer ? (refusedIds.length > 0 ? 'conflict' : requestedSheet) : null,
    closeSheet() {
      setRequestedSheet(null);
      offerAnswers.markResultSeen(offer.id);
    },
    requestAccept: () => (conflictIds.length > 0 ? setRequestedSheet('conflict') : confirmAccept()),
    confirmAccept,
    requestDecline: () => setRequestedSheet('decline'),
    confirmDecline: (reason: string | null) => submitAnswer({ action: 'decline', reason }),
  };
}

export type OfferDecision = ReturnType<typeof useOfferDecision>;
