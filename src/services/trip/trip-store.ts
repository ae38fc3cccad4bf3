import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallFunction } from '@/api-client/callables';

import type { LocationPermission, LocationScope, LocationService } from '../location-service';
import type { ServerClock } from '../server-clock';
import type { KeyValueStorage } from '../storage';
import { EMPTY_STAGE_STATE, type StageState } from './stage-state';

export type TrackingStatus = LocationScope | 'off' | 'failed';

export interface TripState {
  /** False until `stages` has been read from storage. */
  isLoaded: boolean;
  stages: StageState;
  unsentPointCount: number;
  trackingStatus: TrackingStatus;
  /** Null until it has been read. */
  permission: LocationPermission | null;
}

export interface TripDependencies {
  userId: string;
  storage: KeyValueStorage;
  clock: ServerClock;
  location: LocationService;
  call: CallFunction;
}

/** What the parts of one trip engine share. */
export interface TripContext extends TripDependencies {
  store: StoreApi<TripState>;
  /** Aborted when the engine is stopped. Another engine may own the user's storage keys from then on. */
  signal: AbortSignal;
}

export function createTripStore(): StoreApi<TripState> {
  return createStore<TripState>(() => ({
    isLoaded: false,
    stages: EMPTY_STAGE_STATE,
    unsentPointCount: 0,
    trackingStatus: 'off',
    permission: null,
  }));
}
