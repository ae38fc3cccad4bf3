import { SECOND_MS } from '@landau/domain';

import { useClockValue } from '../use-clock-value';

const RESOLUTION_MS = 15 * SECOND_MS;

/** The server's time, rounded down so that alerts and position ages are not computed again every second. */
export function useDispatchTime(): number {
  return useClockValue((nowMs) => nowMs - (nowMs % RESOLUTION_MS));
}
