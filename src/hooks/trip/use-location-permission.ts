import type { LocationPermission } from '@/services/location-service';

import { useTripState } from './use-trip-state';

/** Null for a moment after launch. It is read again after each prompt and each return to the foreground. */
export function useLocationPermission(): LocationPermission | null {
  return useTripState((state) => state.permission);
}
