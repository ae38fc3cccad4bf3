import type { Journey } from '@landau/domain';
import { useMemo } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import { useRuntime } from '@/context/runtime-context';
import { applyStageChanges } from '@/services/trip/stage-state';

import { useLiveQuery } from '../use-live-query';
import { useTripState } from './use-trip-state';

/** The server's assigned list with this phone's stage changes applied, so it can include completed journeys. */
export function useLocalJourneys(): LiveResult<Journey[]> {
  const { data: journeys, error } = useLiveQuery(useRuntime().queries.assignedJourneys);
  const stages = useTripState((state) => state.stages);
  const data = useMemo(() => journeys?.map((journey) => applyStageChanges(stages, journey)), [journeys, stages]);
  return { data, error };
}
