import { SECOND_MS } from '@landau/domain';

import { getJourneyChanges } from '@/services/trip/stage-state';

import { useIsUploadBehind } from './use-is-upload-behind';
import { useOutgoingMessages } from './use-message-outbox';
import { useTripState } from './use-trip-state';

/** Longer than a point waits for its batch on a good connection. */
const MAX_POINT_DELAY_MS = 20 * SECOND_MS;

export function useIsPointUploadBehind(): boolean {
  const oldestTimeMs = useTripState((state) => state.oldestPointTimeMs);
  return useIsUploadBehind(oldestTimeMs, MAX_POINT_DELAY_MS);
}

/** Leaves out the points of a running trip that only wait for their batch. */
export function useUnsentPointCount(): number {
  const isBehind = useIsPointUploadBehind();
  return useTripState((state) => (isBehind || !state.stages.activeTrip ? state.unsentPointCount : 0));
}

/** Counts the stage changes, location points and messages that the server has yet to confirm. */
export function useUnsentWork(): { stageCount: number; pointCount: number; messageCount: number } {
  const messages = useOutgoingMessages();
  return {
    stageCount: useTripState((state) => state.stages.pendingChanges.length),
    pointCount: useUnsentPointCount(),
    messageCount: messages.filter((message) => message.status !== 'sent').length,
  };
}

export function useUnsentStageCount(journeyId: string): number {
  return useTripState((state) => getJourneyChanges(state.stages.pendingChanges, journeyId).length);
}
