import { SECOND_MS } from '@landau/domain';

import { translate } from '@/locales/translate';
import type { TripEngine } from '@/services/trip/trip-engine';

import type { CoreServices } from './create-services';

/** A local notification must be scheduled in the future. */
const NOTIFICATION_DELAY_MS = 5 * SECOND_MS;

/** A paused stage queue waits for the driver, who cannot see its banner while the app is in the background. */
export function notifyOnStageQueuePause(
  { push, lifecycle, device }: Pick<CoreServices, 'push' | 'lifecycle' | 'device'>,
  trip: TripEngine,
): void {
  trip.store.subscribe(({ stages }, previousState) => {
    const [change] = stages.pendingChanges;
    const hasJustPaused = stages.isPaused && previousState.isLoaded && !previousState.stages.isPaused;
    if (!change || !hasJustPaused || lifecycle.isInForeground()) return;

    push
      .schedule(device.getTime() + NOTIFICATION_DELAY_MS, {
        id: change.request_id,
        title: translate('common.refusals.version_conflict'),
        body: translate('trip.conflict.notificationBody'),
        target: { type: 'journey', journey_id: change.journey_id },
      })
      .catch(console.error);
  });
}
