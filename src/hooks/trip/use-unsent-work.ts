import { getJourneyChanges } from '@/services/trip/stage-state';

import { useTripState } from './use-trip-state';

/** Counts the stage changes and location points that the server has yet to confirm. */
export function useUnsentWork(): { stageCount: number; pointCount: number } {
  return {
    stageCount: useTripState((state) => state.stages.pendingChanges.length),
    pointCount: useTripState((state) => state.unsentPointCount),
  };
}

export function useUnsentStageCount(journeyId: string): number {
  return useTripState((state) => getJourneyChanges(state.stages.pendingChanges, journeyId).length);
}
