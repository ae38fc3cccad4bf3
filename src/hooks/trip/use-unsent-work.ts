import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import { getJourneyChanges } from '@/services/trip/stage-state';

import { useTripState } from './use-trip-state';

/** Counts the stage changes, location points and messages that the server has yet to confirm. */
export function useUnsentWork(): { stageCount: number; pointCount: number; messageCount: number } {
  const messages = useStore(useRuntime().messageOutbox.store);
  return {
    stageCount: useTripState((state) => state.stages.pendingChanges.length),
    pointCount: useTripState((state) => state.unsentPointCount),
    messageCount: messages.filter((message) => message.status !== 'sent').length,
  };
}

export function useUnsentStageCount(journeyId: string): number {
  return useTripState((state) => getJourneyChanges(state.stages.pendingChanges, journeyId).length);
}
