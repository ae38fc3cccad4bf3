import { useRuntime } from '@/context/runtime-context';

export function useTrackingActions() {
  const { store, trackJourney, refreshTracking, requestPermission } = useRuntime().trip;
  return {
    trackJourney,
    refreshTracking,
    requestPermission,
    /** For use after an `await`, when the rendered permission is out of date. */
    getPermission: () => store.getState().permission,
  };
}
