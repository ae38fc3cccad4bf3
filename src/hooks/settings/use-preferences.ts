import type { Preferences } from '@landau/domain';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import type { PushStatus } from '@/services/notifications/push-registration';

/** Returns a function that applies `changes` at once, and writes them when there is a connection. */
export function usePreferenceUpdate(): (changes: Partial<Preferences>) => void {
  return useRuntime().pendingWrites.updatePreferences;
}

export function usePushStatus(): PushStatus {
  return useStore(useRuntime().pushRegistration.store, (state) => state.status);
}
