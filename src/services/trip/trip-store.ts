import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermission, LocationScope } from '../location-service';
import type { UserContext } from '../user-context';
import { EMPTY_STAGE_STATE, type StageChange, type StageState } from './stage-state';

export type TrackingStatus = LocationScope | 'off' | 'failed';

export interface TripState {
  /** False until `stages` has been read from storage. */
  isLoaded: boolean;
  stages: StageState;
  /** The last change that met a version conflict, until the driver's next tap. */
  conflictingChange?: StageChange;
  unsentPointCount: number;
  oldestPointTimeMs?: number;
  trackingStatus: TrackingStatus;
  /** Null until it has been read. */
  permission: LocationPermission | null;
}

/** What the parts of one trip engine share. */
export type TripContext = UserContext & { store: StoreApi<TripState> };

export function createTripStore(): StoreApi<TripState> {
  return createStore<TripState>(() => ({
    isLoaded: false,
    stages: EMPTY_STAGE_STATE,
    unsentPointCount: 0,
    trackingStatus: 'off',
    permission: null,
  }));
}
