import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import type { TripState } from '@/services/trip/trip-store';

/** `select` must return a primitive or an object that the state holds. */
export function useTripState<Value>(select: (state: TripState) => Value): Value {
  return useStore(useRuntime().trip.store, select);
}
