import { findScheduleConflicts, getScheduleAdvice, groupByKey, type Journey, type Profile } from '@landau/domain';
import { useMemo } from 'react';

import { useFormatter } from '@/context/formatter-context';
import { buildDriverChoiceRows } from '@/utils/dispatch/driver-rows';
import { formatDriverVerdict } from '@/utils/text/driver-availability';

import { useScheduleParameters } from '../jobs/use-driver-schedule';
import { useDriverSearch } from './use-drivers';
import { useOpenJourneys } from './use-open-journeys';

/** The drivers to whom `journey` can go, free ones first. `rows` is undefined until their journeys have loaded. */
export function useDriverChoices(journey: Journey) {
  const formatter = useFormatter();
  const { matchingDrivers, error: driversError, searchText, setSearchText } = useDriverSearch();
  const { data: openJourneys, error: journeysError } = useOpenJourneys();
  const parameters = useScheduleParameters(openJourneys ?? []);
  // As on the server, a running trip is judged as not started, since a reassignment undoes its start.
  const candidate = useMemo((): Journey => ({ ...journey, status: 'assigned' }), [journey]);

  const schedules = useMemo(() => groupByKey(openJourneys ?? [], (other) => other.driver_id), [openJourneys]);
  const busyDriverIds = useMemo(() => {
    const busySchedules = [...schedules].filter(
      ([driverId, schedule]) => driverId !== null && findScheduleConflicts(candidate, schedule, parameters).length > 0,
    );
    return new Set(busySchedules.map(([driverId]) => driverId));
  }, [schedules, candidate, parameters]);

  const isLoading = !openJourneys && !journeysError;
  const rows = useMemo(() => {
    if (isLoading || !matchingDrivers) return undefined;
    const drivers = matchingDrivers.filter(({ id, authorised }) => authorised && id !== candidate.driver_id);
    const defaultAvailability = journeysError ? 'unchecked' : 'free';
    return buildDriverChoiceRows(drivers, (driverId) => (busyDriverIds.has(driverId) ? 'busy' : defaultAvailability));
  }, [isLoading, matchingDrivers, candidate, journeysError, busyDriverIds]);

  /** Only the mounted rows call this, since formatting a verdict costs more than finding a conflict. */
  function getVerdictText(driverId: string): string {
    const advice = getScheduleAdvice(candidate, schedules.get(driverId) ?? [], parameters);
    return formatDriverVerdict(candidate, advice, parameters, formatter);
  }

  function isNameShared({ id, display_name }: Profile): boolean {
    return !!matchingDrivers?.some(
      (other) => other.display_name === display_name && other.id !== id && other.authorised,
    );
  }

  return { rows, error: driversError ?? journeysError, searchText, setSearchText, getVerdictText, isNameShared };
}
