import { waitForAccount } from '@/services/account';
import type { CoreServices } from '@/services/user-context';

import { startTriggers } from './triggers';
import { createUserServices, type UserServices } from './user-services';

/** Everything that runs for one signed-in user. */
export interface UserRuntime extends UserServices {
  /**
   * Loads the stored state, starts the services, and resolves to whether the user is authorised.
   * It waits for the network only when the profile or the operator's settings are not stored.
   */
  startServices(): Promise<boolean>;
  /** Cancels every listener and timer. Stored data stays, and location updates continue. */
  stopServices(): void;
  /** Stops the services, and removes what must not outlast the session. Call it before signing out of Firebase. */
  clearUserData(): Promise<void>;
}

export function createUserRuntime(
  coreServices: CoreServices,
  userId: string,
  onAuthorisationLost: () => void,
): UserRuntime {
  const abortController = new AbortController();
  const services = createUserServices(coreServices, { userId, signal: abortController.signal, onAuthorisationLost });
  const { clock, listeners, queries, connection, offlineCache, trip, offerAnswers } = services;
  const stores = [
    offerAnswers.store,
    services.pendingWrites.store,
    services.messageOutbox.store,
    services.readMessageIdsStore,
    services.jobSortStore,
  ];

  return {
    ...services,
    async startServices() {
      const reads = [clock.loadOffset(), offlineCache.loadEntries(), trip.loadQueues()];
      // A store or a queue repeats a failed read before its next write, so the session can open without it.
      await Promise.all(
        [...reads, ...stores.map((store) => store.loadState())].map((read) => read.catch(console.error)),
      );

      offlineCache.startListeners();
      // Not one of the triggers, because the first snapshot can arrive before the account.
      listeners.retainListener(queries.assignedJourneys, (journeys) =>
        trip.syncJourneys(journeys).catch(console.error),
      );
      connection.checkConnection();
      if (!(await waitForAccount(services))) return false;

      listeners.retainListener(queries.profile, (profile) => {
        if (!profile?.authorised) onAuthorisationLost();
      });
      startTriggers(services);
      return true;
    },
    stopServices: () => abortController.abort(),
    async clearUserData() {
      await offerAnswers.removeSeenAnswers().catch(console.error);
      abortController.abort();
      await trip.stopTracking();
      await Promise.all([
        offlineCache.removeEntries(),
        services.pushRegistration.clearRegistration(),
        services.reminders.cancelReminders(),
      ]);
    },
  };
}
