import { createProfileQuery, operatorQuery } from '@/api-client/queries/account';
import { createOfferAnswers, type OfferAnswers } from '@/services/offer-answers';
import { createPendingWrites, type PendingWrites } from '@/services/pending-writes';
import type { Unsubscribe } from '@/services/platform';
import { createMessageOutbox, type MessageOutbox } from '@/services/trip/message-outbox';
import { createTripEngine, type TripEngine } from '@/services/trip/trip-engine';

import { startConnectionTriggers } from './connection-triggers';
import type { CoreServices } from './create-services';
import { createOfflineCache } from './offline-cache';
import { createPushRegistration, type PushRegistration } from './push-registration';
import { createReminderScheduler } from './reminder-scheduler';
import { startRemovalAcknowledgements } from './removal-acknowledgements';
import { createServerConnection, type ServerConnection } from './server-connection';
import { notifyOnStageQueuePause } from './trip-pause-notification';
import { startTripTriggers } from './trip-triggers';

/** Everything that runs for one signed-in user. */
export interface UserRuntime extends ServerConnection {
  userId: string;
  pendingWrites: PendingWrites;
  offerAnswers: OfferAnswers;
  trip: TripEngine;
  messageOutbox: MessageOutbox;
  pushRegistration: PushRegistration;
  /**
   * Loads the stored state, and resolves to whether the user is authorised.
   * It uses the network only when the profile or the operator's settings are not stored.
   */
  load(): Promise<boolean>;
  start(): void;
  /** Cancels every listener and timer. Stored data stays. */
  stop(): void;
  /** Stops, and removes what must not outlast the session. The user is still signed in to Firebase while it runs. */
  close(): Promise<void>;
}

export function createUserRuntime(
  services: CoreServices,
  userId: string,
  onAuthorisationLost: () => void,
): UserRuntime {
  const { api, clock, storage, location } = services;
  const serverConnection = createServerConnection(services, userId, onAuthorisationLost);
  const { call, listeners, connection } = serverConnection;
  const offlineCache = createOfflineCache({ userId, storage, listeners, connection });
  const pendingWrites = createPendingWrites(api, storage, userId);
  const offerAnswers = createOfferAnswers({ userId, call, clock, storage });
  const pushRegistration = createPushRegistration(services, serverConnection, userId);
  const trip = createTripEngine({ userId, call, clock, storage, location });
  // This also applies to a headless launch, which never calls `start`.
  notifyOnStageQueuePause(services, trip);
  const messageOutbox = createMessageOutbox({ userId, call, clock, storage });
  const reminders = createReminderScheduler(services, {
    userId,
    listeners,
    connection,
    pendingWrites,
    pushRegistration,
    trip,
  });
  const profileQuery = createProfileQuery(userId);
  const subscriptions: Unsubscribe[] = [];

  async function fetchAccount(): Promise<boolean> {
    const profile = await profileQuery.fetchFromServer(api.getFirestore());
    if (!profile?.authorised) return false;
    const operator = await operatorQuery.fetchFromServer(api.getFirestore());
    if (!operator) throw new Error(`fetchAccount: ${operatorQuery.key} does not exist`);

    listeners.setData(profileQuery, profile);
    listeners.setData(operatorQuery, operator);
    await offlineCache.save();
    return true;
  }

  function stop(): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    offerAnswers.stop();
    trip.stop();
    connection.stop();
    listeners.stopAll();
  }

  return {
    ...serverConnection,
    userId,
    pendingWrites,
    offerAnswers,
    trip,
    messageOutbox,
    pushRegistration,
    async load() {
      await Promise.all([clock.loadOffset(), offlineCache.load(), pendingWrites.load(), offerAnswers.load()]);
      // Each of these repeats a failed read before its next write, so the session can open without them.
      await Promise.all([trip.load(), messageOutbox.load()]).catch(console.error);
      const isAccountStored = listeners.getData(profileQuery)?.authorised && listeners.getData(operatorQuery);
      return isAccountStored ? true : fetchAccount();
    },
    start() {
      offlineCache.startSaving();
      listeners.retain(profileQuery, (profile) => {
        if (!profile?.authorised) onAuthorisationLost();
      });
      subscriptions.push(
        startConnectionTriggers(services, connection),
        startTripTriggers(services, { userId, listeners, connection, trip, messageOutbox }),
        startRemovalAcknowledgements({ userId, listeners, offerAnswers, pendingWrites }),
        pushRegistration.start(),
        reminders.start(),
        connection.store.subscribe(({ status }) => {
          if (status === 'online') pendingWrites.flush();
        }),
      );
      offerAnswers.resume();
    },
    stop,
    async close() {
      stop();
      await trip.close();
      await Promise.all([offlineCache.clear(), pushRegistration.clear(), reminders.clear()]);
    },
  };
}
