import { isActiveStatus, isLateToStart, MINUTE_MS, type Journey, type ScheduleParameters } from '@landau/domain';
import { useMemo } from 'react';

import { useOperator } from '../use-account';
import { useClockValue } from '../use-clock-value';
import { useOwnJourneys } from './use-assigned-journeys';

/** The inputs of the schedule rules for the signed-in driver. */
export interface DriverSchedule {
  /** Unfinished and recently completed journeys. */
  journeys: Journey[];
  /** False while a journey may be missing, when finding no conflict proves nothing. */
  isComplete: boolean;
  parameters: ScheduleParameters;
}

/**
 * The rules depend on the time only while a journey is running or late, so `nowMs` is otherwise 0 and no row renders
 * again. It is rounded up, so that the app finds each conflict that the server does.
 */
export function useScheduleParameters(journeys: readonly Journey[]): ScheduleParameters {
  const minutesPer10Km = useOperator().drive_minutes_per_10_km;
  const nowMs = useClockValue((timeMs) => {
    const isTimeRelevant = journeys.some((journey) => isActiveStatus(journey.status) || isLateToStart(journey, timeMs));
    return isTimeRelevant ? Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS : 0;
  });
  return useMemo(() => ({ nowMs, minutesPer10Km }), [nowMs, minutesPer10Km]);
}

export function useDriverSchedule(): DriverSchedule {
  const { data, error } = useOwnJourneys();
  const journeys = useMemo(() => (data ?? []).filter(({ status }) => status !== 'cancelled'), [data]);
  const parameters = useScheduleParameters(journeys);
  const isComplete = data !== undefined && error === undefined;
  return useMemo(() => ({ journeys, isComplete, parameters }), [journeys, isComplete, parameters]);
}
