import { Mutex } from 'async-mutex';

import type { FixListener } from '../location-service';
import type { TrackingStatus, TripContext } from './trip-store';

/**
 * Returns a function that reads the location permission, then starts or stops location updates to match it and the
 * active trip. The function never rejects: it reports a failure as `trackingStatus`.
 */
export function createTracker({ location, store, signal }: TripContext, onFixes: FixListener): () => Promise<void> {
  const mutex = new Mutex();

  async function applyTracking(): Promise<TrackingStatus> {
    // Stopping comes first, so that it does not depend on reading the permission.
    const hasActiveTrip = !signal.aborted && store.getState().stages.activeTrip !== null;
    if (!hasActiveTrip) await location.stopUpdates();
    const permission = await location.getPermission();
    store.setState({ permission });
    if (!hasActiveTrip) return 'off';

    if (permission.foreground !== 'granted') {
      await location.stopUpdates();
      return 'off';
    }
    if (permission.background === 'granted') {
      await location.startBackgroundUpdates();
      return 'background';
    }
    await location.startForegroundUpdates(onFixes);
    return 'foreground';
  }

  return function reconcileTracking() {
    return mutex.runExclusive(async () => {
      try {
        store.setState({ trackingStatus: await applyTracking() });
      } catch (error) {
        console.error(error);
        store.setState({ trackingStatus: 'failed' });
      }
    });
  };
}
