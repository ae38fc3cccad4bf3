import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';

export function useIsOffline(): boolean {
  return useStore(useRuntime().connection.store, (state) => state.status === 'offline');
}
