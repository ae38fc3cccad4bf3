import { AppState } from 'react-native';

import type { LifecycleService } from '@/services/platform';

// iOS reports `inactive` while a system dialog or Control Centre covers the app, which keeps running in the foreground.
function isForegroundState(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export const lifecycleService: LifecycleService = {
  isInForeground: () => isForegroundState(AppState.currentState),
  onForegroundChange(listener) {
    let isInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = !isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
