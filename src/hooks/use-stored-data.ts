import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime-context';
import type { ScreenData } from '@/services/offline-cache';

/** Stores and returns `serverData`. While that is undefined, it returns what was last stored under `name`. */
export function useStoredData<Name extends keyof ScreenData>(
  name: Name,
  serverData: ScreenData[Name],
): ScreenData[Name] {
  const store = useRuntime().offlineCache.screenDataStore;

  useEffect(() => {
    if (serverData === undefined || serverData === store.getState()[name]) return;
    store.updateState((screenData) => ({ ...screenData, [name]: serverData })).catch(console.error);
  }, [store, name, serverData]);

  return useStore(store, (screenData) => serverData ?? screenData[name]);
}
