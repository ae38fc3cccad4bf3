import { createAssignedJourneysQuery } from '@/api-client/queries/journeys';
import type { Unsubscribe } from '@/services/platform';

import type { CoreServices } from './create-services';
import type { UserRuntime } from './user-runtime';

type TripRuntime = Pick<UserRuntime, 'userId' | 'listeners' | 'connection' | 'trip' | 'messageOutbox'>;

/** Passes the user's journeys, reconnections and returns to the foreground on to the trip engine. */
export function startTripTriggers(
  { lifecycle }: CoreServices,
  { userId, listeners, connection, trip, messageOutbox }: TripRuntime,
): Unsubscribe {
  function resumeTrip(): void {
    trip.refreshTracking().catch(console.error);
    void trip.flush();
  }

  const subscriptions = [
    listeners.retain(createAssignedJourneysQuery(userId), (journeys) => {
      trip.syncJourneys(journeys).catch(console.error);
      messageOutbox
        .removeMessages((message) => !journeys.some((journey) => journey.id === message.journey_id))
        .catch(console.error);
    }),
    connection.store.subscribe(({ status }, previousState) => {
      if (status === 'online' && previousState.status !== 'online') void trip.flush();
    }),
    lifecycle.onForegroundChange((isInForeground) => {
      if (isInForeground) resumeTrip();
    }),
  ];
  resumeTrip();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
