import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import type { ConnectionState } from '@/services/connection-monitor';

import { useExclusiveMutation } from './use-exclusive-mutation';

export function useIsOffline(): boolean {
  return useStore(useRuntime().connection.store, (state) => state.status === 'offline');
}

export function useConnectionState(): ConnectionState {
  return useStore(useRuntime().connection.store);
}

/** Pull to refresh and "Try again". A check that succeeds proves that the listeners are up to date. */
export function useConnectionCheck() {
  return useExclusiveMutation(useRuntime().connection.restartCheck);
}
