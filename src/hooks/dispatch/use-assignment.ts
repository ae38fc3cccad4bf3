import type { Journey } from '@landau/domain';

import { useRuntime } from '@/context/runtime-context';
import { translate } from '@/locales/translate';

import { useDriverNames } from './use-drivers';
import { useJourneyAction } from './use-journey-action';

/** Assigns or reassigns `journey` to `driverId`. The variables are the ids of the conflicts that the owner confirmed. */
export function useAssignment(journey: Journey, driverId: string | null, confirmation: string) {
  const { callFunction } = useRuntime();
  const getDriverName = useDriverNames();

  return useJourneyAction(journey, async (conflictIds: string[]) => {
    const request = { journey_id: journey.id, version: journey.version, confirmed_conflict_ids: conflictIds };
    const name = getDriverName(driverId ?? journey.driver_id);
    const { version } =
      journey.driver_id === null && driverId !== null
        ? await callFunction('assignJourney', { ...request, driver_id: driverId })
        : await callFunction('reassignJourney', { ...request, driver_id: driverId, confirmation });

    if (driverId === null) return translate('dispatch.reassign.nobody.done', { name });
    if (driverId !== journey.driver_id) return translate('dispatch.assign.done', { name });
    // A request can arrive after the owner chose to undo the start. The server then turns it down and keeps the version.
    return translate(`dispatch.reassign.${version === journey.version ? 'declineRequest' : 'undoStart'}.done`, {
      name,
    });
  });
}
