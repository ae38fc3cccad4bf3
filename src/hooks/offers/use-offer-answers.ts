import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { isAnswerResult, type AnswerResult, type OfferAnswer } from '@/services/offer-answers';

import { useNewItems } from '../use-new-items';

/** The driver's latest accept or decline of `offerId` on this phone. */
export function useOfferAnswer(offerId: string): OfferAnswer | undefined {
  return useStore(useRuntime().offerAnswers.store, (answers) => answers.find(({ offer_id }) => offer_id === offerId));
}

/** The answers whose outcome is known, and which the driver has yet to see. */
export function useUnseenResults(): AnswerResult[] {
  const answers = useStore(useRuntime().offerAnswers.store);
  return useMemo(() => answers.filter(isAnswerResult).filter(({ is_seen }) => !is_seen), [answers]);
}

/** Reports each result as it becomes known. */
export function useNewResults(listener: (results: [AnswerResult, ...AnswerResult[]]) => void): void {
  useNewItems(useUnseenResults(), ({ offer_id, valid_until }) => `${offer_id}/${valid_until}`, listener);
}

export function useResultDismissal(): (offerId: string) => void {
  return useRuntime().offerAnswers.markResultSeen;
}
