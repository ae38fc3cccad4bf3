import { getEarliestStartTime, getStartRefusalReason, type Journey } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { translate } from '@/locales/translate';
import { hasOtherRunningTrip } from '@/services/trip/stage-state';

import { useClockValue } from '../use-clock-value';
import { useTripState } from './use-trip-state';

/** Returns why the driver cannot start `journey` now, or null if they can. */
export function useStartRefusalText(journey: Journey): string | null {
  const { formatTimePhrase } = useFormatter();
  const hasActiveTrip = useTripState(({ stages }) => hasOtherRunningTrip(stages, journey.id));
  const reason = useClockValue((nowMs) => getStartRefusalReason(journey, hasActiveTrip, nowMs));

  if (journey.status === 'cancelled') return translate('trip.cancelled');
  if (reason !== 'start_window_not_open') return reason && translate(`common.refusals.${reason}`);
  return translate('jobs.assigned.canStart', { timePhrase: formatTimePhrase(getEarliestStartTime(journey)) });
}
