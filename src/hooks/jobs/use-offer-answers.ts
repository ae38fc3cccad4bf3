import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import type { AnswerOutcome, PendingAnswer } from '@/services/offer-answers';

/** The accept or decline of `offerId` whose outcome is not known yet. */
export function usePendingAnswer(offerId: string): PendingAnswer | undefined {
  const { store } = useRuntime().offerAnswers;
  return useStore(store, (state) => state.pendingAnswers.find((answer) => answer.offer_id === offerId));
}

export function useAnswerOutcomeListener(listener: (offerId: string, outcome: AnswerOutcome) => void): void {
  const { offerAnswers } = useRuntime();
  const handleOutcome = useEffectEvent(listener);
  useEffect(() => offerAnswers.onOutcome((offerId, outcome) => handleOutcome(offerId, outcome)), [offerAnswers]);
}
